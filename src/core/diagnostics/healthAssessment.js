import {HEALTH_TARGETS} from '../../config';
import {assertNotAborted} from '../cancellation';
import {CodedError} from '../errors';
import {inspectTls} from '../lookups/tlsInspection';
import {runHealthTest} from './healthTest';
import {summarizeSamples} from './sampleStatistics';

const HANDSHAKE_TIMEOUT_MS = 2000;
const INTERCEPTION_PROBLEMS = ['selfSigned', 'untrusted', 'wrongHost'];

// Below this loss, a brief check of the other targets could pass by chance.
const MIN_FAILED_TARGET_LOSS_PCT = 50;
const COMPARISON_SERIES = {probeCount: 5, intervalMs: 200};
const MAX_COMPARISON_LOSS_PCT = 20;

/**
 * A captive portal accepts connections on the target's behalf, but lacks its
 * certificate. A failed handshake proves nothing and is left to the probes.
 */
async function assertNotIntercepted(net, host, signal) {
  const {problems} = await inspectTls(net, {
    host,
    timeoutMs: HANDSHAKE_TIMEOUT_MS,
    signal,
  }).catch(() => ({problems: []}));
  assertNotAborted(signal);
  if (problems.some(problem => INTERCEPTION_PROBLEMS.includes(problem))) {
    throw new CodedError(
      'tlsFailure',
      `The certificate of host=${host} has problems=${problems}`,
    );
  }
}

async function isTargetReachable(net, host, signal) {
  try {
    const {lossPct} = await runHealthTest(net, {
      host,
      ...COMPARISON_SERIES,
      signal,
    });
    return lossPct <= MAX_COMPARISON_LOSS_PCT;
  } catch {
    assertNotAborted(signal);
    return false;
  }
}

async function findFailedTargetIds(net, targets, signal) {
  const reachability = await Promise.all(
    targets.map(({host}) => isTargetReachable(net, host, signal)),
  );
  return targets.filter((_, index) => !reachability[index]).map(({id}) => id);
}

/**
 * Runs the health test against `target`, one of `HEALTH_TARGETS`, and briefly checks
 * the others if it fails. Resolves the test's summary plus `otherFailedTargets`:
 * their ids, or `null` if they were not checked.
 * `onProgress` receives `{summary, isComparing}`.
 */
export async function assessHealth(net, {target, onProgress, signal}) {
  await assertNotIntercepted(net, target.host, signal);
  const rawSamples = [];
  const summary = await runHealthTest(net, {
    host: target.host,
    onSample(sample) {
      rawSamples.push(sample);
      // Summarised from the start, because a new minimum can reclassify a sample.
      onProgress?.({summary: summarizeSamples(rawSamples), isComparing: false});
    },
    signal,
  });
  if (summary.lossPct < MIN_FAILED_TARGET_LOSS_PCT) {
    return {...summary, otherFailedTargets: null};
  }

  onProgress?.({summary, isComparing: true});
  const otherFailedTargets = await findFailedTargetIds(
    net,
    HEALTH_TARGETS.filter(({id}) => id !== target.id),
    signal,
  );
  return {...summary, otherFailedTargets};
}
