import {SPEED_DOWNLOAD_URL} from '../../config';
import {assertNotAborted, runWithChildSignal, sleepFor} from '../cancellation';
import {CodedError} from '../errors';
import {assertHttpSuccess} from '../http';
import {estimateThroughput} from './throughput';

export const MAX_SPEED_TEST_BYTES = 200e6;
const MAX_DURATION_MS = 10000;
// On a slow link an estimate looks stable well before it is accurate.
const MIN_BYTES = 32e6;
// A faster link delivers MIN_BYTES before the bursts after packet loss average out.
const FAST_LINK_MBPS = 120;
const MIN_FAST_LINK_DURATION_MS = 4200;
// A test does not end early during a pause, which may turn out to be a stall.
const MIN_PAUSE_MS = 500;
const MAX_STALL_MS = 3000;
const CHECK_INTERVAL_MS = 100;
// The margin covers a timer that fires late.
const LAST_CHECK_MS = MAX_DURATION_MS - 2 * CHECK_INTERVAL_MS;

// The platform holds each response in native memory until it ends.
const REQUEST_BYTES = 10e6;
// One entry for each parallel stream. Unequal sizes keep the streams from pausing
// between requests together, and the smallest shows an HTTP error early.
const FIRST_REQUEST_BYTES = [100e3, 2.5e6, 5e6, 7.5e6];

/** Rejects unless all of `requestBytes` arrive: a captive portal's page is shorter. */
async function downloadExactly(net, {requestBytes, onProgress, signal}) {
  assertNotAborted(signal);
  const response = await net.downloadBytes({
    url: `${SPEED_DOWNLOAD_URL}?bytes=${requestBytes}`,
    timeoutMs: MAX_DURATION_MS + MAX_STALL_MS,
    onProgress,
    signal,
  });
  assertHttpSuccess(response);
  if (response.byteCount !== requestBytes) {
    throw new CodedError(
      response.byteCount === 0 ? 'emptyResponse' : 'invalidResponse',
      `Expected byteCount ${requestBytes}, got ${response.byteCount}`,
    );
  }
  onProgress(requestBytes);
}

/**
 * Starts the parallel streams. `streams` holds their reports so far; `completion`
 * resolves when another request would exceed the data limit.
 */
function startDownload(net, signal) {
  const startMs = performance.now();
  const getElapsedMs = () => performance.now() - startMs;
  const streams = FIRST_REQUEST_BYTES.map(() => [{timeMs: 0, byteCount: 0}]);
  let remainingBytes = MAX_SPEED_TEST_BYTES;

  async function runStream(reports, index) {
    let requestBytes = FIRST_REQUEST_BYTES[index];
    while (requestBytes <= remainingBytes) {
      remainingBytes -= requestBytes;
      const previousBytes = reports.at(-1).byteCount;
      const onProgress = byteCount =>
        reports.push({
          timeMs: getElapsedMs(),
          byteCount: previousBytes + byteCount,
        });
      await downloadExactly(net, {requestBytes, onProgress, signal});
      requestBytes = REQUEST_BYTES;
    }
  }

  const completion = Promise.race(streams.map(runStream));
  return {streams, getElapsedMs, completion};
}

function measureDownload({streams, getElapsedMs}) {
  const elapsedMs = getElapsedMs();
  const lastReports = streams.map(reports => reports.at(-1));
  const {mbps, isStable} = estimateThroughput(streams, elapsedMs);
  const bytes = lastReports.reduce((sum, {byteCount}) => sum + byteCount, 0);
  const hasEnoughData =
    mbps > FAST_LINK_MBPS
      ? elapsedMs >= MIN_FAST_LINK_DURATION_MS
      : bytes >= MIN_BYTES;
  const idleMs = elapsedMs - Math.max(...lastReports.map(({timeMs}) => timeMs));
  const canEndEarly = isStable && hasEnoughData && idleMs < MIN_PAUSE_MS;
  return {
    result: {mbps, bytes, durationMs: Math.round(elapsedMs)},
    isFinal: canEndEarly || elapsedMs >= LAST_CHECK_MS,
    isStalled: idleMs > MAX_STALL_MS,
  };
}

async function waitForFinalEstimate(download, {onProgress, signal}) {
  let measurement;
  do {
    await sleepFor(CHECK_INTERVAL_MS, signal);
    measurement = measureDownload(download);
    onProgress?.(measurement.result);
  } while (!measurement.isFinal);
}

/**
 * Measures the download speed and resolves `{mbps, bytes, durationMs}`, where `bytes`
 * and `durationMs` include the ramp-up. `onProgress` receives the same fields so far.
 */
export function runSpeedTest(net, {onProgress, signal} = {}) {
  return runWithChildSignal(signal, async childSignal => {
    const download = startDownload(net, childSignal);
    await Promise.race([
      download.completion,
      waitForFinalEstimate(download, {onProgress, signal: childSignal}),
    ]);
    const {result, isStalled} = measureDownload(download);
    if (isStalled) {
      throw new CodedError(
        'timeout',
        `No data arrived in the last ${MAX_STALL_MS} ms of the test`,
      );
    }
    return result;
  });
}
