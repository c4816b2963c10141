const MIN_RAMP_UP_TIME_FRACTION = 0.2;
const MAX_RAMP_UP_BYTE_FRACTION = 0.5;
const GRID_INTERVAL_COUNT = 40;

// An estimate is stable when it has barely changed since this fraction of the test.
const EARLIER_ESTIMATE_FRACTION = 0.75;
const MAX_STABLE_DEVIATION = 0.1;

/** Returns a stream's byte count at each of the ascending `timesMs`. */
function interpolateByteCounts(reports, timesMs) {
  let index = 0;
  return timesMs.map(timeMs => {
    while (index < reports.length - 1 && reports[index + 1].timeMs <= timeMs) {
      index += 1;
    }
    const previous = reports[index];
    const next = reports[index + 1];
    if (!next) {
      return previous.byteCount;
    }
    const fraction =
      (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    return (
      previous.byteCount + fraction * (next.byteCount - previous.byteCount)
    );
  });
}

/** Returns evenly spaced `{timeMs, byteCount}` points of the sum of `streams`. */
function sampleTotals(streams, startMs, endMs) {
  const timesMs = Array.from(
    {length: GRID_INTERVAL_COUNT + 1},
    (_, index) => startMs + ((endMs - startMs) * index) / GRID_INTERVAL_COUNT,
  );
  const countsByStream = streams.map(reports =>
    interpolateByteCounts(reports, timesMs),
  );
  return timesMs.map((timeMs, index) => ({
    timeMs,
    byteCount: countsByStream.reduce((sum, counts) => sum + counts[index], 0),
  }));
}

/**
 * Returns the time up to which a stream's byte count is known. Bytes since its last
 * report are not counted yet, so neither is their time. A wait beyond the longest
 * interval between its reports is a stall, and does count.
 */
function findReportedUntilMs(reports, nowMs) {
  const maxIntervalMs = reports
    .slice(1)
    .map(({timeMs}, index) => timeMs - reports[index].timeMs)
    .reduce((first, second) => Math.max(first, second), 0);
  return Math.max(reports.at(-1).timeMs, nowMs - maxIntervalMs);
}

function getMbpsBetween(start, end) {
  const bitCount = (end.byteCount - start.byteCount) * 8;
  return bitCount > 0 ? bitCount / (end.timeMs - start.timeMs) / 1000 : 0;
}

/** The ramp-up ends when the rate first reaches its mean over the rest of the test. */
function findRampUpEndMs(streams, endMs) {
  const totals = sampleTotals(
    streams,
    endMs * MIN_RAMP_UP_TIME_FRACTION,
    endMs,
  );
  const last = totals.at(-1);
  const maxRampUpBytes = last.byteCount * MAX_RAMP_UP_BYTE_FRACTION;
  return totals.find(
    (point, index) =>
      point.byteCount >= maxRampUpBytes ||
      getMbpsBetween(point, totals[index + 1]) >= getMbpsBetween(point, last),
  ).timeMs;
}

/**
 * After a lost packet TCP buffers what follows it, so the byte count lags behind the
 * link, but never leads it. The link's rate is therefore the slope of the upper convex
 * hull of `totals`. The minimum of the maxima selects the hull's edge at the middle
 * byte; the middle of the time could fall inside a stall.
 */
function getUpperHullMbps(totals) {
  const middleBytes = (totals[0].byteCount + totals.at(-1).byteCount) / 2;
  const middleIndex = Math.max(
    1,
    totals.findIndex(({byteCount}) => byteCount > middleBytes),
  );
  const firstHalf = totals.slice(0, middleIndex);
  const secondHalf = totals.slice(middleIndex);
  return Math.min(
    ...firstHalf.map(start =>
      Math.max(...secondHalf.map(end => getMbpsBetween(start, end))),
    ),
  );
}

function getMbpsUntil(streams, endMs) {
  const startMs = findRampUpEndMs(streams, endMs);
  return getUpperHullMbps(sampleTotals(streams, startMs, endMs));
}

/**
 * Returns `{mbps, isStable}` at `nowMs`, without the ramp-up. Each of `streams` lists
 * cumulative `{timeMs, byteCount}` reports, of which the first is zero in both fields.
 */
export function estimateThroughput(streams, nowMs) {
  const endMs = Math.min(
    ...streams.map(reports => findReportedUntilMs(reports, nowMs)),
  );
  const mbps = getMbpsUntil(streams, endMs);
  const earlierMbps = getMbpsUntil(streams, endMs * EARLIER_ESTIMATE_FRACTION);
  return {
    mbps,
    isStable: Math.abs(mbps - earlierMbps) < mbps * MAX_STABLE_DEVIATION,
  };
}
