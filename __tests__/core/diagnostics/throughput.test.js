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

test('a stream with one report is estimated at its mean rate', () => {
  const reports = [
    {timeMs: 0, byteCount: 0},
    {timeMs: 7000, byteCount: 7e6},
  ];

  expect(estimateThroughput([reports], 9800).mbps).toBeCloseTo(STREAM_MBPS);
});

test('a stalled stream adds nothing to the estimate', () => {
  const {mbps} = estimateThroughput(
    [buildReports(5000), buildReports(500)],
    5000,
  );

  expect(mbps).toBeCloseTo(STREAM_MBPS);
});

test('the estimate excludes a ramp-up that fills half of the test', () => {
  const reports = buildReports(4000, timeMs =>
    timeMs < 2000 ? timeMs ** 2 / 4 : (timeMs - 1000) * 1000,
  );

  expect(estimateThroughput([reports], 4000).mbps).toBeCloseTo(STREAM_MBPS);
});

test.each([
  [300, 800],
  [800, 1400],
  [2400, Infinity],
])(
  'data that TCP buffers from %d to %d ms does not change the estimate',
  (startMs, endMs) => {
    const reports = buildReports(
      3000,
      timeMs => (timeMs > startMs && timeMs < endMs ? startMs : timeMs) * 1000,
    );

    expect(estimateThroughput([reports], 3000).mbps).toBeCloseTo(STREAM_MBPS);
  },
);

test('a link that is idle half of the time is estimated at its mean rate', () => {
  const reports = buildReports(
    9000,
    timeMs =>
      (Math.floor(timeMs / 600) * 300 + Math.min(timeMs % 600, 300)) * 1000,
  );

  expect(estimateThroughput([reports], 9000).mbps).toBeCloseTo(
    STREAM_MBPS / 2,
    1,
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

test('a pause after most of the data has arrived does not lower the estimate', () => {
  const reports = buildReports(
    2600,
    timeMs => (Math.min(timeMs, 1500) + Math.max(0, timeMs - 2500)) * 1000,
  );

  expect(estimateThroughput([reports], 2600).mbps).toBeCloseTo(STREAM_MBPS);
});
