import {createFakeNet} from '../../../dev/fakeNet';
import {sleepFor} from '../../../src/core/cancellation';
import {runSpeedTest} from '../../../src/core/diagnostics/speedTest';
import {settleOnFakeTimers} from '../../support/fakeClock';

const STREAM_COUNT = 4;

/** A link that gives each stream an equal share of `mbps` until `stallAtMs`. */
function createSteadyNet({
  mbps,
  progressIntervalMs = 100,
  stallAtMs = Infinity,
}) {
  const bytesPerMs = (mbps * 1000) / 8 / STREAM_COUNT;
  return {
    async downloadBytes({url, onProgress, signal}) {
      const totalBytes = Number(new URL(url).searchParams.get('bytes'));
      let byteCount = 0;
      while (byteCount < totalBytes) {
        const chunkBytes = Math.min(
          totalBytes - byteCount,
          Math.round(bytesPerMs * progressIntervalMs),
        );
        await sleepFor(Math.round(chunkBytes / bytesPerMs), signal);
        if (performance.now() < stallAtMs) {
          byteCount += chunkBytes;
          onProgress(byteCount);
        }
      }
      return {statusCode: 200, byteCount};
    },
  };
}

function runTest(net, options) {
  return settleOnFakeTimers(() => runSpeedTest(net, options));
}

describe.each([10, 100])('with progress every %i ms', progressIntervalMs => {
  test.each([0.2, 5, 100, 500, 2000])(
    'runSpeedTest measures %d Mbps within 1%%',
    async mbps => {
      const result = await runTest(createSteadyNet({mbps, progressIntervalMs}));

      expect(Math.abs(result.mbps / mbps - 1)).toBeLessThan(0.01);
    },
  );
});

test.each([
  [100, 40],
  [2000, 200],
])('runSpeedTest at %i Mbps uses at most %i MB', async (mbps, maxMegabytes) => {
  const {bytes} = await runTest(createSteadyNet({mbps}));

  expect(bytes).toBeLessThanOrEqual(maxMegabytes * 1e6);
});

test('runSpeedTest runs a slow link until just before the 10 s limit', async () => {
  const {durationMs} = await runTest(createSteadyNet({mbps: 5}));

  expect(durationMs).toBe(9800);
});

test('runSpeedTest rejects with timeout when the link stalls midway', async () => {
  const net = createSteadyNet({mbps: 20, stallAtMs: 4000});

  await expect(runTest(net)).rejects.toMatchObject({code: 'timeout'});
});

test('runSpeedTest rejects an HTTP error that starts midway', async () => {
  const net = createFakeNet();

  const result = runTest(net, {
    onProgress: ({bytes}) => bytes > 20e6 && net.setOutcome('http429'),
  });

  await expect(result).rejects.toMatchObject({code: 'rateLimited'});
});

test.each([
  ['timeout', 'timeout'],
  ['refused', 'refused'],
  ['captivePortal', 'invalidResponse'],
  ['emptyBody', 'emptyResponse'],
  ['http403', 'httpError'],
  ['http429', 'rateLimited'],
])('runSpeedTest rejects outcome %s with code %s', async (outcome, code) => {
  const net = createFakeNet();
  net.setOutcome(outcome);

  await expect(runTest(net)).rejects.toMatchObject({code});
});

test('runSpeedTest aborts its downloads when it finishes', async () => {
  const net = createFakeNet();

  await runTest(net);

  expect(net.requests.at(-1).signal.aborted).toBe(true);
});

test('runSpeedTest rejects with aborted when its signal aborts', async () => {
  const controller = new AbortController();

  const result = runTest(createFakeNet(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({code: 'aborted'});
});
