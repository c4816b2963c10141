import {HEALTH_TARGETS} from '../../config';
import {assertNotAborted, runWithChildSignal} from '../cancellation';
import {CodedError} from '../errors';
import {HEALTH_PORT, runHealthTest} from './healthTest';

const HANDSHAKE_TIMEOUT_MS = 5000;

// Below this loss, a brief check of the other targets could pass by chance.
const MIN_FAILED_TARGET_LOSS_PCT = 50;
const COMPARISON_SERIES = {probeCount: 5, intervalMs: 200};
const MAX_COMPARISON_LOSS_PCT = 20;

/**
 * A captive portal accepts connections in the target's place, but lacks its
 * certificate. A failed handshake proves nothing and is left to the probes.
 */
async function assertNotIntercepted(net, host, signal) {
  const chain = await net
    .getCertificateChain({
      host,
      port: HEALTH_PORT,
      timeoutMs: HANDSHAKE_TIMEOUT_MS,
      signal,
    })
    .catch(() => null);
  if (chain && !chain.trusted) {
    throw new CodedError(
      'tlsFailure',
      `host=${host} answered with an untrusted certificate`,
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
 * `onProgress` receives `{rawSamples, isComparing}`.
 */
export function assessHealth(net, {target, onProgress, signal}) {
  return runWithChildSignal(signal, async childSignal => {
    let rawSamples = [];
    function addSample(sample) {
      rawSamples = [...rawSamples, sample];
      onProgress?.({rawSamples, isComparing: false});
    }

    const {host} = target;
    const [summary] = await Promise.all([
      runHealthTest(net, {host, onSample: addSample, signal: childSignal}),
      assertNotIntercepted(net, host, childSignal),
    ]);
    if (summary.lossPct < MIN_FAILED_TARGET_LOSS_PCT) {
      return {...summary, otherFailedTargets: null};
    }

    onProgress?.({rawSamples, isComparing: true});
    const otherFailedTargets = await findFailedTargetIds(
      net,
      HEALTH_TARGETS.filter(({id}) => id !== target.id),
      childSignal,
    );
    return {...summary, otherFailedTargets};
  });
}
