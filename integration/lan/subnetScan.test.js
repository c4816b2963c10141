const assert = require('node:assert/strict');
const {after, before, describe, test} = require('node:test');

const {browseServices} = require('../../src/core/lan/mdnsBrowse');
const {scanSubnet, searchDeeper} = require('../../src/core/lan/subnetScan');
const {waitUntil} = require('../support/waitUntil');
const {DEVICES, createHomeLan} = require('./homeLan');

const {firewalledServer, ...answeringDevices} = DEVICES;

function listIps(devices) {
  return devices.map(({ip}) => ip).sort();
}

describe('a home LAN', () => {
  let network;
  let devices;
  before(async () => {
    network = await createHomeLan();
    devices = await scanSubnet(network.net, network.wifi);
  });
  after(() => network.close());

  const findDevice = ({ip}) => devices.find(device => device.ip === ip);

  async function countOpenSockets() {
    const output = await network.phone.runCommand('ss', ['-Htuanp']);
    return output.split('\n').filter(line => line.includes('users:')).length;
  }

  test('scanSubnet lists the phone and every device that answers, and no stale lease', () => {
    const expectedDevices = [network.wifi, ...Object.values(answeringDevices)];

    assert.deepEqual(listIps(devices), listIps(expectedDevices));
  });

  for (const [label, device] of Object.entries(answeringDevices)) {
    test(`scanSubnet reports name=${device.name} for ${label}`, () => {
      assert.equal(findDevice(device).name, device.name);
    });
  }

  test('scanSubnet looks up the vendor of the MAC that Avahi publishes', () => {
    const {mac, vendor} = findDevice(DEVICES.nas);

    assert.deepEqual({mac, vendor}, {mac: DEVICES.nas.mac, vendor: 'Synology'});
  });

  test('scanSubnet reads the vendor and type of a printer', () => {
    const {vendor, type} = findDevice(DEVICES.printer);

    assert.deepEqual({vendor, type}, {vendor: 'Brother', type: 'printer'});
  });

  test('scanSubnet discards the zero MAC that Samba reports', () => {
    assert.equal(findDevice(DEVICES.desktop).mac, null);
  });

  test('scanSubnet does not report the author of MiniDLNA as a vendor', () => {
    assert.equal(findDevice(DEVICES.mediaServer).vendor, null);
  });

  test('searchDeeper adds only the server that answers on port 80', async () => {
    const addedDevices = await searchDeeper(network.net, {
      ...network.wifi,
      foundIps: listIps(devices),
    });

    assert.deepEqual(listIps(addedDevices), [firewalledServer.ip]);
  });

  test('browseServices reports the host, port and TXT record of a service', async () => {
    const services = await browseServices(network.net);

    assert.deepEqual(
      services.find(({kind}) => kind === 'printer'),
      {
        serviceType: '_ipp._tcp',
        kind: 'printer',
        name: 'Study Printer',
        host: 'BRN001BA95E2C71.local',
        port: 631,
        addresses: [DEVICES.printer.ip],
        txt: {usb_MFG: 'Brother'},
      },
    );
  });

  test('aborting scanSubnet closes every socket', async () => {
    const controller = new AbortController();
    const scan = scanSubnet(network.net, {
      ...network.wifi,
      signal: controller.signal,
    });
    await waitUntil(async () => (await countOpenSockets()) > 32);

    controller.abort();

    await assert.rejects(scan, {code: 'aborted'});
    assert.equal(await countOpenSockets(), 0);
  });

  test('scanSubnet names hosts by unicast when multicast sends fail', async context => {
    await network.phone.applyNftables(`table ip no_multicast {
      chain output { type filter hook output priority 0; ip daddr 224.0.0.0/4 drop; };
    }`);
    context.after(() =>
      network.phone.applyNftables('delete table ip no_multicast'),
    );

    const unicastDevices = await scanSubnet(network.net, network.wifi);

    const names = unicastDevices.map(({name}) => name);
    assert.ok(names.includes('BRN001BA95E2C71'), `names=${names}`);
    assert.ok(names.includes('GAMING-PC'), `names=${names}`);
  });
});
