import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {createNativeNet} from '../../support/nativeNet';

const {UdpSockets} = NativeModules;
const DATAGRAM = {host: '192.168.1.50', port: 137, data: Buffer.from([0, 255])};

let net;
beforeEach(() => {
  net = createNativeNet();
  // The library logs every call in development builds.
  global.__DEV__ = false;
  Platform.OS = 'ios';
  UdpSockets.bind.mockImplementation((id, port, address, options, callback) =>
    callback(null, {address, port}),
  );
  completeSendsWith(undefined);
});

function completeSendsWith(error) {
  UdpSockets.send.mockImplementation((id, data, port, host, callback) =>
    callback(error),
  );
}

function openSocket(onMessage = jest.fn()) {
  return net.openUdpSocket({onMessage});
}

function listSocketIds(nativeMethod) {
  return nativeMethod.mock.calls.map(([id]) => id);
}

test('send passes every byte to the native module', async () => {
  const socket = await openSocket();

  await socket.send(DATAGRAM);

  expect(UdpSockets.send.mock.lastCall.slice(1, 4)).toEqual([
    'AP8=',
    137,
    '192.168.1.50',
  ]);
});

test('onMessage receives the sender and the bytes', async () => {
  const onMessage = jest.fn();
  await openSocket(onMessage);
  const [id] = UdpSockets.bind.mock.lastCall;

  DeviceEventEmitter.emit(`udp-${id}-data`, {
    data: 'AP8=',
    address: '192.168.1.50',
    port: 137,
  });

  expect(onMessage).toHaveBeenCalledWith(DATAGRAM);
});

test.each([
  ['192.168.1.255', 'wifi'],
  ['255.255.255.255', 'wifi'],
  ['239.255.255.250', 'wifi'],
  ['203.0.113.53', undefined],
])(
  'a datagram for %s leaves through interface %s',
  async (host, expectedInterface) => {
    const socket = await openSocket();

    await socket.send({...DATAGRAM, host});

    const [senderId] = UdpSockets.send.mock.lastCall;
    const [, , , options] = UdpSockets.bind.mock.calls.find(
      ([id]) => id === senderId,
    );
    expect(options.interface).toBe(expectedInterface);
  },
);

test('iOS sockets enable broadcast', async () => {
  await openSocket();

  expect(listSocketIds(UdpSockets.setBroadcast)).toEqual(
    listSocketIds(UdpSockets.createSocket),
  );
});

test('Android sockets skip setBroadcast, which blocks there', async () => {
  Platform.OS = 'android';

  await openSocket();

  expect(UdpSockets.setBroadcast).not.toHaveBeenCalled();
});

test.each([
  [
    'Android',
    {
      key: 'sendError',
      message: 'sendto failed: ENETUNREACH (Network is unreachable)',
    },
  ],
  ['iOS', 'No route to host'],
])('a failed send on %s rejects with unreachable', async (platform, error) => {
  const socket = await openSocket();
  completeSendsWith(error);

  await expect(socket.send(DATAGRAM)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a send waits for the previous one', async () => {
  const socket = await openSocket();
  UdpSockets.send.mockReset();

  socket.send(DATAGRAM);
  socket.send(DATAGRAM);
  await jest.runAllTimersAsync();

  expect(UdpSockets.send).toHaveBeenCalledTimes(1);
});

test('close rejects a send that the native module never completes', async () => {
  const socket = await openSocket();
  UdpSockets.send.mockReset();
  const send = socket.send(DATAGRAM);
  await jest.runAllTimersAsync();

  socket.close();

  await expect(send).rejects.toMatchObject({code: 'aborted'});
});

test('closing twice closes each native socket once', async () => {
  const socket = await openSocket();

  socket.close();
  socket.close();

  expect(listSocketIds(UdpSockets.close)).toEqual(
    listSocketIds(UdpSockets.createSocket),
  );
});

test('a failed bind closes every native socket', async () => {
  UdpSockets.bind.mockImplementationOnce(
    (id, port, address, options, callback) =>
      callback('Error in bind() function'),
  );

  await expect(openSocket()).rejects.toMatchObject({code: 'networkError'});

  expect(listSocketIds(UdpSockets.close)).toEqual(
    listSocketIds(UdpSockets.createSocket),
  );
});
