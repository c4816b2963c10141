const assert = require('node:assert/strict');
const {test} = require('node:test');

const {runOnTestNetwork} = require('../support/testNetwork');

const AVAHI_CONFIG = `[server]
host-name=printer
use-ipv6=no
enable-dbus=no
`;
const AVAHI_SERVICE = `<service-group>
  <name>Study Printer</name>
  <service>
    <type>_ipp._tcp</type>
    <port>631</port>
    <txt-record>rp=ipp/print</txt-record>
  </service>
</service-group>`;

function startAvahi(host) {
  host.writeFile('avahi-daemon.conf', AVAHI_CONFIG);
  host.writeFile('services/printer.service', AVAHI_SERVICE);
  // The mount is visible to this process only.
  const script = `mount --bind ${host.directory} /etc/avahi
    exec avahi-daemon --no-drop-root --no-chroot --no-rlimits`;
  return host.startDaemon('sh', ['-ec', script], {
    readyPattern: /successfully established/,
  });
}

test('browseMdns reports a service that Avahi publishes', () =>
  runOnTestNetwork(async ({net, addLanHost}) => {
    await startAvahi(await addLanHost({ip: '192.168.1.50'}));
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
