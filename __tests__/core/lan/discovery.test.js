import {HOME_WIFI} from '../../../dev/fakeConnection';
import {createFakeNet} from '../../../dev/fakeNet';
import {
  buildDnsReply,
  buildNodeStatusReply,
  buildSearchReply,
} from '../../../dev/net/lan/lanPackets';
import {CodedError} from '../../../src/core/errors';
import {installFakeClock} from '../../support/fakeClock';
import {
  findDevice,
  injectReply,
  listRequests,
  scanHomeSubnet,
} from '../../support/lanSteps';

const UNUSED_IP = '192.168.1.230';
const UNNAMED_IP = '192.168.1.187';

function throwNetworkError() {
  throw new CodedError('networkError', 'Simulated failure');
}

const FAULTS = [
  ['throws', throwNetworkError],
  ['rejects', async () => throwNetworkError()],
  ['never settles', () => new Promise(() => {})],
];

function buildLeaseReply(lastOctets) {
  return buildDnsReply(
    {},
    lastOctets.map(octet => ({
      type: 'PTR',
      name: `${octet}.1.168.192.in-addr.arpa`,
      data: 'leased.lan',
    })),
  );
}

let net;
beforeEach(() => {
  installFakeClock();
  net = createFakeNet();
});

/** Returns `net` with `send(datagram, socket)` instead of each socket's own. */
function replaceSend(send) {
  return {
    ...net,
    async openUdpSocket(options) {
      const socket = await net.openUdpSocket(options);
      return {...socket, send: datagram => send(datagram, socket)};
    },
  };
}

describe.each(FAULTS)('when a call %s', (_, fail) => {
  test.each(['openUdpSocket', 'browseMdns', 'requestTcp'])(
    'the scan finds every device without %s',
    async method => {
      expect(await scanHomeSubnet({...net, [method]: fail})).toHaveLength(12);
    },
  );

  test('the scan finds every device without UDP sends', async () => {
    expect(await scanHomeSubnet(replaceSend(fail))).toHaveLength(12);
  });
});

test('the discovery protocols find devices when every TCP probe fails', async () => {
  const devices = await scanHomeSubnet({...net, probeTcp: throwNetworkError});

  expect(devices).toHaveLength(9);
});

test('the result is the same when every broadcast and multicast send fails', async () => {
  const unicastNet = replaceSend((datagram, socket) =>
    /^2|\.255$/.test(datagram.host)
      ? throwNetworkError()
      : socket.send(datagram),
  );

  expect(await scanHomeSubnet(unicastNet)).toEqual(await scanHomeSubnet(net));
});

test('each protocol uses one UDP socket', async () => {
  const openUdpSocket = jest.fn(net.openUdpSocket);

  await scanHomeSubnet({...net, openUdpSocket});

  expect(openUdpSocket).toHaveBeenCalledTimes(4);
});

test('no protocol sends more than 32 datagrams at once', async () => {
  const batchSizes = {};
  const countingNet = replaceSend(({port}) => {
    const key = `${port} ${Date.now()}`;
    batchSizes[key] = (batchSizes[key] ?? 0) + 1;
  });

  await scanHomeSubnet(countingNet);

  expect(Math.max(...Object.values(batchSizes))).toBe(32);
});

test('the second pass recovers from lost datagrams', async () => {
  const lossyNet = replaceSend(
    (datagram, socket) => Date.now() > 1000 && socket.send(datagram),
  );

  expect(await scanHomeSubnet(lossyNet)).toEqual(await scanHomeSubnet(net));
});

test('a reverse DNS name alone does not list a device', async () => {
  const data = buildLeaseReply([230]);

  const devices = await scanHomeSubnet(
    injectReply(net, {host: HOME_WIFI.gateway, port: 53, data}),
  );

  expect(findDevice(devices, UNUSED_IP)).toBeUndefined();
});

test('a firewalled device with a reverse DNS name is found on a server port', async () => {
  const data = buildLeaseReply([200]);

  const devices = await scanHomeSubnet(
    injectReply(net, {host: HOME_WIFI.gateway, port: 53, data}),
  );

  expect(findDevice(devices, '192.168.1.200').name).toBe('leased');
});

test('a firewalled device with a reverse DNS name is found when the sweep ends before the name arrives', async () => {
  const gateway = '192.168.1.193';
  const lossyNet = replaceSend(() => Date.now() < 1000 && throwNetworkError());

  const devices = await scanHomeSubnet(
    injectReply(lossyNet, {
      host: gateway,
      port: 53,
      data: buildLeaseReply([200]),
    }),
    {ip: '192.168.1.194', subnetMask: '255.255.255.240', gateway},
  );

  expect(findDevice(devices, '192.168.1.200').name).toBe('leased');
});

test('an mDNS service without an A record belongs to its sender', async () => {
  const data = buildDnsReply({}, [
    {
      type: 'SRV',
      name: '書斎のプリンター._ipp._tcp.local',
      data: {port: 631, target: 'printer.local'},
    },
  ]);

  const devices = await scanHomeSubnet(
    injectReply(net, {host: UNUSED_IP, port: 5353, data}),
  );

  expect(findDevice(devices, UNUSED_IP).name).toBe('書斎のプリンター');
});

test('a DHCP name outranks the temporary mDNS host name of Android', async () => {
  const host = '192.168.1.112';
  const data = buildDnsReply({}, [
    {type: 'PTR', name: '112.1.168.192.in-addr.arpa', data: 'Android-2.local'},
  ]);

  const devices = await scanHomeSubnet(
    injectReply(net, {host, port: 5353, data}),
  );

  expect(findDevice(devices, host)).toMatchObject({
    name: 'PS5-482',
    otherNames: ['Android-2'],
  });
});

test('stale leases add at most 18 probes on the server ports', async () => {
  const data = buildLeaseReply(
    Array.from({length: 40}, (_, index) => 210 + index),
  );

  await scanHomeSubnet(
    injectReply(net, {host: HOME_WIFI.gateway, port: 53, data}),
  );

  const probes = listRequests(net, 'probeTcp').filter(({port}) =>
    [80, 443, 22].includes(port),
  );
  expect(probes).toHaveLength(18);
});

test('a reverse DNS reply from a host other than the gateway is ignored', async () => {
  const data = buildLeaseReply([187]);

  const devices = await scanHomeSubnet(
    injectReply(net, {host: '192.168.1.31', port: 53, data}),
  );

  expect(findDevice(devices, UNNAMED_IP).name).toBeNull();
});

test.each([137, 1900, 5353])(
  'a malformed reply on port %i lists no device',
  async port => {
    const data = Buffer.alloc(80, 0xff);

    const devices = await scanHomeSubnet(
      injectReply(net, {host: UNUSED_IP, port, data}),
    );

    expect(findDevice(devices, UNUSED_IP)).toBeUndefined();
  },
);

test('an oversized reply lists no device', async () => {
  const data = Buffer.concat([
    buildNodeStatusReply({netbiosName: 'LARGE'}),
    Buffer.alloc(9000),
  ]);

  const devices = await scanHomeSubnet(
    injectReply(net, {host: UNUSED_IP, port: 137, data}),
  );

  expect(findDevice(devices, UNUSED_IP)).toBeUndefined();
});

test('a description is not fetched from an address that did not announce it', async () => {
  const data = buildSearchReply({ip: UNNAMED_IP, upnp: {UDN: 'uuid:ab-12'}});

  await scanHomeSubnet(injectReply(net, {host: UNUSED_IP, port: 1900, data}));

  expect(listRequests(net, 'requestTcp').map(({host}) => host)).not.toContain(
    UNNAMED_IP,
  );
});

test('each description is fetched once, with a size limit', async () => {
  await scanHomeSubnet(net);

  expect(listRequests(net, 'requestTcp')).toMatchObject([
    {host: '192.168.1.1', maxBytes: 65536},
    {host: '192.168.1.57', maxBytes: 65536},
  ]);
});
