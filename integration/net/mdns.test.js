const assert = require('node:assert/strict');
const {test} = require('node:test');

const {startAvahi} = require('../support/daemons');
const {runOnTestNetwork} = require('../support/testNetwork');

const PRINTER = {
  hostName: 'printer',
  service: {
    name: 'Study Printer',
    serviceType: '_ipp._tcp',
    port: 631,
    txt: {rp: 'ipp/print'},
  },
};

test('browseMdns reports a service that Avahi publishes', () =>
  runOnTestNetwork(async ({net, addLanHost}) => {
    await startAvahi(await addLanHost({ip: '192.168.1.50'}), PRINTER);
    const services = [];

    await net.browseMdns({
      serviceType: '_ipp._tcp',
      onService: service => services.push(service),
      timeoutMs: 3000,
    });

    assert.deepEqual(services, [
      {
        name: 'Study Printer',
        host: 'printer.local',
        port: 631,
        addresses: ['192.168.1.50'],
        txt: {rp: 'ipp/print'},
      },
    ]);
  }));
