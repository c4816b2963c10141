import {assertNotAborted} from '../cancellation';

const LOOKUP_TIMEOUT_MS = 4000;

/**
 * Resolves the system resolver's addresses for `host`: `[]` when it has none,
 * and `null` when the lookup times out or fails.
 */
export async function lookUpAddresses(net, {host, signal}) {
  try {
    return await net.resolveHost({host, timeoutMs: LOOKUP_TIMEOUT_MS, signal});
  } catch {
    assertNotAborted(signal);
    return null;
  }
}
