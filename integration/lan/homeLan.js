const {setMaxListeners} = require('node:events');
const {createServer} = require('node:net');

const {startAvahi, startMinidlna, startNmbd} = require('../support/daemons');
const {createTestNetwork} = require('../support/testNetwork');

// A scan has more than ten requests on one AbortSignal, which Node reports as a leak.
setMaxListeners(100);

const MINIDLNA_PORT = 8200;
const STALE_LEASE_IP = '192.168.1.77';

/**
 * Ten devices. `name` is the name that a scan should report. With `allowedPorts`,
 * a firewall drops TCP connections to every other port.
 */
const DEVICES = {
  router: {ip: '192.168.1.1', name: 'router'},
  nas: {
    ip: '192.168.1.10',
    name: 'Attic NAS',
    mac: '00:11:32:7a:4c:10',
    openPorts: [445],
    startDaemon: host =>
      startAvahi(host, {
        hostName: 'nas',
        isWorkstation: true,
        service: {name: 'Attic NAS', serviceType: '_smb._tcp', port: 445},
      }),
  },
  printer: {
    ip: '192.168.1.23',
    name: 'Study Printer',
    allowedPorts: [],
    startDaemon: host =>
      startAvahi(host, {
        hostName: 'BRN001BA95E2C71',
        service: {
          name: 'Study Printer',
          serviceType: '_ipp._tcp',
          port: 631,
          txt: {usb_MFG: 'Brother'},
        },
      }),
  },
  iphone: {
    ip: '192.168.1.58',
    name: 'iphone',
    dnsName: 'iphone.lan',
    openPorts: [62078],
  },
  mediaServer: {
    ip: '192.168.1.64',
    name: 'Film Library',
    allowedPorts: [MINIDLNA_PORT],
    startDaemon: host => startMinidlna(host, {friendlyName: 'Film Library'}),
  },
  tablet: {
    ip: '192.168.1.119',
    name: 'kitchen-tablet',
    dnsName: 'kitchen-tablet.lan',
  },
  console: {ip: '192.168.1.163', name: 'ps5', dnsName: 'ps5.lan'},
  unnamed: {ip: '192.168.1.187', name: null},
  firewalledServer: {
    ip: '192.168.1.200',
    name: null,
    openPorts: [80],
    allowedPorts: [80],
  },
  desktop: {
    ip: '192.168.1.250',
    name: 'GAMING-PC',
    allowedPorts: [],
    startDaemon: host => startNmbd(host, {netbiosName: 'GAMING-PC'}),
  },
};

function dropTcpConnections(host, allowedPorts) {
  const acceptRules = allowedPorts.map(port => `tcp dport ${port} accept;`);
  return host.applyNftables(`table inet firewall {
    chain input {
      type filter hook input priority 0; ${acceptRules.join(' ')} meta l4proto tcp drop;
    };
  }`);
}

async function addDevice(
  network,
  {openPorts = [], allowedPorts, startDaemon, ...device},
) {
  const host = await network.addLanHost(device);
  for (const port of openPorts) {
    const server = createServer(socket => socket.on('error', () => {}));
    await host.listenTcp(server, {address: device.ip, port});
  }
  if (allowedPorts) {
    await dropTcpConnections(host, allowedPorts);
  }
  await startDaemon?.(host);
}

/** Resolves a test network with `DEVICES`, whose router also names one address that no device has. */
async function createHomeLan() {
  const network = await createTestNetwork();
  const {router, ...clients} = DEVICES;
  await network.routerDns.addOptions([
    `--host-record=router.lan,${router.ip}`,
    `--host-record=old-laptop.lan,${STALE_LEASE_IP}`,
  ]);
  await Promise.all(
    Object.values(clients).map(device => addDevice(network, device)),
  );
  return network;
}

module.exports = {DEVICES, addDevice, createHomeLan};
