import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createFakeConnection} from '../../../dev/fakeConnection';
import {createNativeNet} from '../../support/nativeNet';

const {TcpSockets} = NativeModules;
const REQUEST = {host: '192.168.1.50', port: 445, timeoutMs: 800};
const ANDROID_PREFIX =
  'failed to connect to /192.168.1.50 (port 445) from /:: (port 40000) after 800ms';

let connection;
let net;
beforeEach(() => {
  connection = createFakeConnection();
  net = createNativeNet(connection);
});

function emitSocketEvent(eventName, fields) {
  const [id] = TcpSockets.connect.mock.lastCall;
  DeviceEventEmitter.emit(eventName, {
    id,
    connection: {},
    connectDuration: 3.5,
    ...fields,
  });
}

describe('probeTcp', () => {
  test('reports the native connect time even if the event is delayed', async () => {
    const probe = net.probeTcp(REQUEST);

    jest.advanceTimersByTime(300);
    emitSocketEvent('connect');

    expect(await probe).toEqual({status: 'open', rttMs: 3.5});
  });

  test.each([
    [
      `${ANDROID_PREFIX}: isConnected failed: ECONNREFUSED (Connection refused)`,
      'refused',
      3.5,
    ],
    [
      `${ANDROID_PREFIX}: isConnected failed: EHOSTUNREACH (No route to host)`,
      'unreachable',
      null,
    ],
    [ANDROID_PREFIX, 'timeout', null],
    ['Host unreachable', 'unreachable', null],
    ['Interface wifi unreachable', 'unreachable', null],
    ['Connection refused', 'refused', 3.5],
    ['Host is down', 'unreachable', null],
    ['Network is unreachable', 'unreachable', null],
    ['Attempt to connect to host timed out', 'timeout', null],
    ['Socket disconnected before connect could be reported', 'open', 3.5],
  ])('reads "%s" as %s', async (error, status, rttMs) => {
    const probe = net.probeTcp(REQUEST);

    emitSocketEvent('error', {error});

    expect(await probe).toEqual({status, rttMs});
  });

  test.each([
    [
      'Unable to resolve host "a.example": No address associated with hostname',
      'dnsFailure',
    ],
    ['nodename nor servname provided, or not known', 'dnsFailure'],
    ['Too many open files', 'networkError'],
  ])('rejects "%s" with %s', async (error, code) => {
    const probe = net.probeTcp(REQUEST);

    emitSocketEvent('error', {error});

    await expect(probe).rejects.toMatchObject({code});
  });

  test('times out when the native module stays silent', async () => {
    const probe = net.probeTcp(REQUEST);

    jest.advanceTimersByTime(REQUEST.timeoutMs);

    expect(await probe).toEqual({status: 'timeout', rttMs: null});
  });

  test('destroys the socket when signal aborts', async () => {
    const controller = new AbortController();
    const probe = net.probeTcp({...REQUEST, signal: controller.signal});

    controller.abort();

    await expect(probe).rejects.toMatchObject({code: 'aborted'});
    expect(TcpSockets.destroy).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['wifi', '192.168.1.50', 'wifi'],
    ['wifi', '192.168.2.50', undefined],
    ['wifi', 'site.example', undefined],
    ['wifi', '2001:db8::1', undefined],
    ['otherWifi', '192.168.0.50', 'wifi'],
    ['cellular', '192.168.1.50', undefined],
  ])('on %s, binds %s to interface %s', (outcome, host, expectedInterface) => {
    connection.setOutcome(outcome);

    net.probeTcp({...REQUEST, host});

    const options = TcpSockets.connect.mock.lastCall.at(-1);
    expect(options.interface).toBe(expectedInterface);
  });
});

describe('requestTcp', () => {
  function startRequest() {
    return net.requestTcp({...REQUEST, data: 'query', maxBytes: 6});
  }

  function emitReply(chunks) {
    emitSocketEvent('connect');
    chunks.forEach(chunk => emitSocketEvent('data', {data: btoa(chunk)}));
  }

  test('writes data once connected', () => {
    startRequest();

    emitSocketEvent('connect');

    expect(TcpSockets.write.mock.lastCall[1]).toBe(btoa('query'));
  });

  test.each(['end', 'close'])(
    'resolves every chunk on "%s"',
    async eventName => {
      const request = startRequest();

      emitReply(['abc', 'def']);
      emitSocketEvent(eventName);

      expect(String(await request)).toBe('abcdef');
    },
  );

  test('rejects as soon as the reply exceeds maxBytes', async () => {
    const request = startRequest();

    emitReply(['abc', 'defg']);

    await expect(request).rejects.toMatchObject({code: 'responseTooLarge'});
  });

  test('rejects a reply truncated by a reset', async () => {
    const request = startRequest();

    emitReply(['abc']);
    emitSocketEvent('error', {error: 'Connection reset by peer'});
    emitSocketEvent('close');

    await expect(request).rejects.toMatchObject({code: 'networkError'});
  });

  test('writes nothing when the connect arrives after the timeout', async () => {
    const request = startRequest();
    jest.advanceTimersByTime(REQUEST.timeoutMs);
    await expect(request).rejects.toMatchObject({code: 'timeout'});

    emitSocketEvent('connect');

    expect(TcpSockets.write).not.toHaveBeenCalled();
  });
});
