import {HEALTH_TARGETS} from '../../config';

const HIGH_LATENCY_MS = 150;

export function findHealthTarget(targetId) {
  return HEALTH_TARGETS.find(({id}) => id === targetId);
}

/** Returns `good`, `unstable` or `poor`, by the worse of loss and jitter. */
export function getHealthVerdict({lossPct, jitterMs}) {
  if (lossPct < 1 && jitterMs < 30) {
    return 'good';
  }
  return lossPct <= 5 && jitterMs <= 100 ? 'unstable' : 'poor';
}

function getFaultScope(otherFailedTargets) {
  if (otherFailedTargets.length === 0) {
    return 'oneSite';
  }
  return otherFailedTargets.length === HEALTH_TARGETS.length - 1
    ? 'connection'
    : 'severalSites';
}

/**
 * Returns what a run's advice is about: how far a failure reaches (`oneSite`,
 * `severalSites` or `connection`), `highLatency` in a good run, or else the verdict.
 */
export function getAdviceTopic(run) {
  if (run.otherFailedTargets) {
    return getFaultScope(run.otherFailedTargets);
  }
  const verdict = getHealthVerdict(run);
  return verdict === 'good' && run.avgMs >= HIGH_LATENCY_MS
    ? 'highLatency'
    : verdict;
}
