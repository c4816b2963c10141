import {getMean} from '../statistics';

// The kernel resends a lost SYN after 1 s, which is inside the probe timeout.
// A probe this far above the run's minimum was therefore lost, not delayed.
const MIN_RETRANSMISSION_DELAY_MS = 950;
const MAX_RETRANSMISSION_DELAY_MS = 1150;

function getAnsweredRtts(samples) {
  return samples.map(({rttMs}) => rttMs).filter(rttMs => rttMs !== null);
}

function markRetransmissionsUnanswered(rawSamples) {
  const minRttMs = Math.min(...getAnsweredRtts(rawSamples));
  return rawSamples.map(({t, rttMs}) => {
    const isRetransmitted =
      rttMs >= minRttMs + MIN_RETRANSMISSION_DELAY_MS &&
      rttMs <= minRttMs + MAX_RETRANSMISSION_DELAY_MS;
    return {t, rttMs: isRetransmitted ? null : rttMs};
  });
}

/**
 * Returns `{samples, avgMs, jitterMs, lossPct}` for raw probe samples in any order.
 * `samples` is sorted by `t`, with `rttMs: null` for retransmitted probes too.
 * `avgMs` is `null` without an answer, and `jitterMs` with fewer than two.
 */
export function summarizeSamples(rawSamples) {
  const samples = markRetransmissionsUnanswered(rawSamples).sort(
    (first, second) => first.t - second.t,
  );
  const rtts = getAnsweredRtts(samples);
  const rttChanges = rtts
    .slice(1)
    .map((rttMs, index) => Math.abs(rttMs - rtts[index]));
  const lostCount = samples.length - rtts.length;
  return {
    samples,
    avgMs: getMean(rtts),
    jitterMs: getMean(rttChanges),
    lossPct: lostCount === 0 ? 0 : (lostCount * 100) / samples.length,
  };
}
