import {runAtIntervals} from '../runAtIntervals';
import {getMedian} from '../statistics';

// Keeps a series below the 20 queries a second that AdGuard Home allows by default.
const LOOKUP_INTERVAL_MS = 100;

/** Returns a name under `domain` that no cache holds, so a resolver has to ask upstream. */
export function createUncachedName(domain) {
  return `x${Math.random().toString(36).slice(2, 12)}.${domain}`;
}

/**
 * Times `lookUpName(name)`, which resolves whether it was answered, for each of `names`
 * on a fixed schedule. Resolves `{medianMs, answeredCount, sentCount}`. The median
 * covers answered lookups only, and is `null` without any.
 */
export async function timeLookups({names, signal}, lookUpName) {
  const results = await runAtIntervals(
    {count: names.length, intervalMs: LOOKUP_INTERVAL_MS, signal},
    async index => {
      const startMs = performance.now();
      const isAnswered = await lookUpName(names[index]);
      return {isAnswered, durationMs: performance.now() - startMs};
    },
  );
  const durationsMs = results
    .filter(({isAnswered}) => isAnswered)
    .map(({durationMs}) => durationMs);
  return {
    medianMs: getMedian(durationsMs),
    answeredCount: durationsMs.length,
    sentCount: names.length,
  };
}
