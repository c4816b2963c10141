import {estimateThroughput} from '../../../src/core/diagnostics/throughput';

// 1,000 bytes a millisecond.
const STREAM_MBPS = 8;

function buildReports(lastTimeMs, getByteCount = timeMs => timeMs * 1000) {
  return Array.from({length: lastTimeMs / 100 + 1}, (_, index) => ({
    timeMs: index * 100,
    byteCount: getByteCount(index * 100),
  }));
}

test('the estimate is the sum of the streams', () => {
  const {mbps} = estimateThroughput(
    [buildReports(3000), buildReports(3000)],
    3000,
  );

  expect(mbps).toBeCloseTo(2 * STREAM_MBPS);
});

test('the estimate excludes the ramp-up', () => {
  const reports = buildReports(
    3000,
    timeMs => Math.max(0, timeMs - 600) * 1000,
  );

  expect(estimateThroughput([reports], 3000).mbps).toBeCloseTo(STREAM_MBPS);
});

test('the wait for the next progress event does not lower the estimate', () => {
  expect(estimateThroughput([buildReports(1000)], 1099).mbps).toBeCloseTo(
    STREAM_MBPS,
  );
});

test('a stalled stream adds nothing to the estimate', () => {
  const {mbps} = estimateThroughput(
    [buildReports(5000), buildReports(500)],
    5000,
  );

  expect(mbps).toBeCloseTo(STREAM_MBPS);
});

test('data held back across the end of the ramp-up moves the estimate by under 5%', () => {
  const reports = buildReports(
    3000,
    timeMs => (timeMs > 300 && timeMs < 800 ? 300 : timeMs) * 1000,
  );

  expect(estimateThroughput([reports], 3000).mbps).toBeLessThan(
    STREAM_MBPS * 1.05,
  );
});

test('a rate that is still rising is not stable', () => {
  const reports = buildReports(3000, timeMs => timeMs ** 2);

  expect(estimateThroughput([reports], 3000).isStable).toBe(false);
});

test('the estimate is zero before the first byte', () => {
  expect(estimateThroughput([buildReports(0)], 500)).toEqual({
    mbps: 0,
    isStable: false,
  });
});
