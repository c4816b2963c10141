import {CodedError} from '../../core/errors';

// The socket libraries report only a message: Android's exception text, or
// strerror on iOS. Neither is localised. The first match wins.
const MESSAGE_PATTERNS = {
  dnsFailure: /Unable to resolve host|nodename nor servname/,
  refused: /ECONNREFUSED|Connection refused/,
  unreachable:
    /E(HOST|NET)(UNREACH|DOWN)|EACCES|EPERM|EADDRNOTAVAIL| unreachable| is down|No route to host|Permission denied|not permitted|assign requested address/,
  timeout: /ETIMEDOUT| timed out|after \d+ms$/,
};

/** Returns the `CodedError` for the `message` of a failed socket call. */
export function createSocketError(message) {
  const code = Object.keys(MESSAGE_PATTERNS).find(key =>
    MESSAGE_PATTERNS[key].test(message),
  );
  return new CodedError(code ?? 'networkError', message);
}

export function createSizeError(maxBytes) {
  return new CodedError(
    'responseTooLarge',
    `The response exceeds maxBytes=${maxBytes}`,
  );
}
