// Android reports a download's progress at most this often.
const MAX_REPORT_INTERVAL_MS = 100;

const RAMP_UP_FRACTION = 0.2;
const FIT_INTERVAL_COUNT = 40;
const MAX_STABLE_DEVIATION = 0.15;

/** Returns the byte count at each of the ascending `timesMs`. */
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

/** Returns the least-squares slope of evenly spaced `values`, per index. */
function fitSlope(values) {
  const middleIndex = (values.length - 1) / 2;
  let covariance = 0;
  let variance = 0;
  values.forEach((value, index) => {
    covariance += (index - middleIndex) * (value - values[0]);
    variance += (index - middleIndex) ** 2;
  });
  return covariance / variance;
}

/**
 * After a lost packet TCP holds data back and then delivers it at once. A fitted
 * slope tolerates such a burst; the difference between two end points does not.
 */
function getStreamMbps(reports, startMs, endMs) {
  // Bytes since the last report are not counted yet, so neither is their time.
  // Silence beyond one report interval is a stall, and does count.
  const silentMs = Math.max(0, endMs - reports.at(-1).timeMs);
  const durationMs =
    endMs - startMs - Math.min(silentMs, MAX_REPORT_INTERVAL_MS);
  if (durationMs <= 0) {
    return 0;
  }
  const intervalMs = durationMs / FIT_INTERVAL_COUNT;
  const timesMs = Array.from(
    {length: FIT_INTERVAL_COUNT + 1},
    (_, index) => startMs + index * intervalMs,
  );
  const bytesPerMs =
    fitSlope(interpolateByteCounts(reports, timesMs)) / intervalMs;
  return (bytesPerMs * 8) / 1000;
}

function getTotalMbps(streams, startMs, endMs) {
  return streams.reduce(
    (sum, reports) => sum + getStreamMbps(reports, startMs, endMs),
    0,
  );
}

/**
 * Returns `{mbps, isStable}` at `nowMs`, without the ramp-up. Each of `streams` lists
 * cumulative `{timeMs, byteCount}` reports, of which the first is zero in both fields.
 * The estimate is stable when both halves of the measured period agree.
 */
export function estimateThroughput(streams, nowMs) {
  const firstByteMs = Math.min(
    ...streams.map(reports => reports[1]?.timeMs ?? nowMs),
  );
  const transferMs = nowMs - firstByteMs;
  const startMs = firstByteMs + transferMs * RAMP_UP_FRACTION;
  const middleMs = (startMs + nowMs) / 2;

  const mbps = getTotalMbps(streams, startMs, nowMs);
  const deviationMbps = Math.abs(
    getTotalMbps(streams, startMs, middleMs) -
      getTotalMbps(streams, middleMs, nowMs),
  );
  return {
    mbps,
    isStable: deviationMbps < mbps * MAX_STABLE_DEVIATION,
  };
}
