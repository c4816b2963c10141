import {createFakeNet} from '../../../dev/fakeNet';
import {runHealthTest} from '../../../src/core/diagnostics/healthTest';
import {settleOnFakeTimers} from '../../support/fakeClock';

const host = 'www.netflix.com';
let net;

function runTest(options) {
  return settleOnFakeTimers(() => runHealthTest(net, {host, ...options}));
}

function getRequests(method) {
  return net.requests.filter(request => request.method === method);
}

beforeEach(() => {
  net = createFakeNet();
});

test('runHealthTest sends a probe each second even when every probe times out', async () => {
  net.setOutcome('timeout');
  const sendTimesMs = [];
  const {probeTcp} = net;
  net.probeTcp = request => {
    sendTimesMs.push(performance.now());
    return probeTcp(request);
  };

  await runTest();

  expect(sendTimesMs).toEqual(
    Array.from({length: 30}, (_, index) => index * 1000),
  );
});

test('runHealthTest resolves the host once', async () => {
  await runTest();

  expect(getRequests('resolveHost')).toHaveLength(1);
});

test.each([
  [['2001:db8::1', '192.0.2.1'], '192.0.2.1'],
  [['2001:db8::1'], '2001:db8::1'],
])('runHealthTest, given %j, probes %s', async (addresses, expectedAddress) => {
  net.resolveHost = async () => addresses;

  await runTest({probeCount: 1});

  expect(getRequests('probeTcp')).toMatchObject([
    {host: expectedAddress, port: 443, timeoutMs: 2000},
  ]);
});

test('runHealthTest rejects with dnsFailure when the host has no address', async () => {
  net.resolveHost = async () => [];

  await expect(runTest()).rejects.toMatchObject({code: 'dnsFailure'});
});

test('runHealthTest does not time the refusals of a firewall', async () => {
  net.setOutcome('refused');

  expect(await runTest()).toMatchObject({avgMs: null, lossPct: 100});
});

test('runHealthTest sends no probe after its signal aborts', async () => {
  const controller = new AbortController();

  const result = runTest({
    signal: controller.signal,
    onSample: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({code: 'aborted'});
  expect(getRequests('probeTcp')).toHaveLength(1);
});
