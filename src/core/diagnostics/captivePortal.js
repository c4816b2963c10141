import {assertNotAborted} from '../cancellation';
import {requestTrace} from '../trace';

const TRACE_TIMEOUT_MS = 3000;

// Each means that a server other than Cloudflare's answered.
const INTERCEPTION_CODES = [
  'tlsFailure',
  'invalidResponse',
  'responseTooLarge',
];

/**
 * A captive portal accepts connects and answers DNS itself, so its timings look
 * excellent. Rejects behind one. Otherwise resolves the phone's public address,
 * or `null` after any other failure, which the caller's measurements explain.
 */
export async function checkForCaptivePortal(net, {signal}) {
  try {
    const {address} = await requestTrace(net, {
      timeoutMs: TRACE_TIMEOUT_MS,
      signal,
    });
    return address.toString();
  } catch (error) {
    assertNotAborted(signal);
    if (INTERCEPTION_CODES.includes(error.code)) {
      throw error;
    }
    return null;
  }
}
