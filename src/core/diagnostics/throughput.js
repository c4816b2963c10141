// Android reports a download's progress at most this often.
const MAX_REPORT_INTERVAL_MS = 100;

const RAMP_UP_FRACTION = 1 / 3;
const MAX_RAMP_UP_MS = 2000;
const MIN_STABLE_TRANSFER_MS = 2000;
const MAX_STABLE_DEVIATION = 0.06;

function interpolateByteCount(reports, timeMs) {
  const nextIndex = reports.findIndex(report => report.timeMs > timeMs);
  if (nextIndex === -1) {
    return reports.at(-1).byteCount;
  }
  const previous = reports[nextIndex - 1];
  const next = reports[nextIndex];
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.byteCount + fraction * (next.byteCount - previous.byteCount);
}

/**
 * Bytes that arrived after a stream's last report are not counted yet, so neither
 * is that time. Silence beyond one report interval is a stall, and does count.
 */
function getStreamMbps(reports, startMs, endMs) {
  const unreportedMs = Math.max(0, endMs - reports.at(-1).timeMs);
  const durationMs =
    endMs - startMs - Math.min(unreportedMs, MAX_REPORT_INTERVAL_MS);
  const byteCount =
    interpolateByteCount(reports, endMs) -
    interpolateByteCount(reports, startMs);
  return durationMs > 0 ? (byteCount * 8) / (durationMs * 1000) : 0;
}

function getTotalMbps(streams, startMs, endMs) {
  return streams.reduce(
    (sum, reports) => sum + getStreamMbps(reports, startMs, endMs),
    0,
  );
}

/**
 * Returns `{mbps, isStable}` at `nowMs`, without the ramp-up. Each of `streams` is a
 * list of cumulative `{timeMs, byteCount}` reports that starts with two zeros.
 * The estimate is stable when both halves of the measured period agree.
 */
export function estimateThroughput(streams, nowMs) {
  const firstByteMs = Math.min(
    ...streams.map(reports => reports[1]?.timeMs ?? nowMs),
  );
  const transferMs = nowMs - firstByteMs;
  const startMs =
    firstByteMs + Math.min(transferMs * RAMP_UP_FRACTION, MAX_RAMP_UP_MS);
  const middleMs = (startMs + nowMs) / 2;

  const mbps = getTotalMbps(streams, startMs, nowMs);
  const deviationMbps = Math.abs(
    getTotalMbps(streams, startMs, middleMs) -
      getTotalMbps(streams, middleMs, nowMs),
  );
  return {
    mbps,
    isStable:
      transferMs >= MIN_STABLE_TRANSFER_MS &&
      deviationMbps < mbps * MAX_STABLE_DEVIATION,
  };
}
