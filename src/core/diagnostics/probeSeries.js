import {runWithChildSignal} from '../cancellation';
import {runAtIntervals} from '../runAtIntervals';

export const PROBE_TIMEOUT_MS = 2000;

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

  async function sendProbe(index, probeSignal) {
    const {status, rttMs} = await net.probeTcp({
      host: address,
      port,
      timeoutMs: PROBE_TIMEOUT_MS,
      signal: probeSignal,
    });
    const sample = {
      t: index * intervalMs,
      rttMs: answeredStatuses.includes(status) ? rttMs : null,
    };
    onSample?.(sample);
    return sample;
  }

  return runWithChildSignal(signal, childSignal =>
    runAtIntervals(
      {count: probeCount, intervalMs, signal: childSignal},
      index => sendProbe(index, childSignal),
    ),
  );
}
