import {runCancellable, runWithChildSignal} from '../cancellation';

export const PROBE_TIMEOUT_MS = 2000;

/** Calls `run(t)` at each offset in `offsetsMs`, whether or not earlier calls have settled. */
function runAtOffsets(offsetsMs, signal, run) {
  return runCancellable({signal}, (resolve, reject) => {
    const timers = [];
    const results = offsetsMs.map(async t => {
      await new Promise(onElapsed => timers.push(setTimeout(onElapsed, t)));
      return run(t);
    });
    Promise.all(results).then(resolve, reject);
    return () => timers.forEach(timer => clearTimeout(timer));
  });
}

/**
 * Times `probeCount` TCP connects to `address`, one every `intervalMs`, and
 * resolves the raw samples `[{t, rttMs}]` in sending order. `t` is the offset
 * from the first probe; `rttMs` is `null` for an unanswered probe.
 *
 * A refusal is a full round trip, so it counts as an answer unless
 * `requiresOpenPort` is set. `onSample` fires as each probe settles, which can be
 * out of order.
 */
export function runProbeSeries(
  net,
  {
    address,
    port,
    probeCount,
    intervalMs,
    requiresOpenPort = false,
    onSample,
    signal,
  },
) {
  const answeredStatuses = requiresOpenPort ? ['open'] : ['open', 'refused'];
  const offsetsMs = Array.from(
    {length: probeCount},
    (_, index) => index * intervalMs,
  );
  return runWithChildSignal(signal, childSignal =>
    runAtOffsets(offsetsMs, childSignal, async t => {
      const {status, rttMs} = await net.probeTcp({
        host: address,
        port,
        timeoutMs: PROBE_TIMEOUT_MS,
        signal: childSignal,
      });
      const sample = {
        t,
        rttMs: answeredStatuses.includes(status) ? rttMs : null,
      };
      onSample?.(sample);
      return sample;
    }),
  );
}
