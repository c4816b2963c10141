import {CodedError} from '../../core/errors';

const MESSAGE_PATTERNS = {
  refused: /ECONNREFUSED|Connection refused/i,
  unreachable:
    /E(HOST|NET)(UNREACH|DOWN)|unreachable|No route to host|is down/i,
  dnsFailure: /Unable to resolve host|nodename nor servname|getaddrinfo/i,
  tlsFailure: /certificate|SSL|TLS/i,
  timeout: /ETIMEDOUT|timed out|after \d+ms/i,
};

/** Returns the `CodedError` for the `message` of a native failure. */
export function createSocketError(message) {
  const code = Object.keys(MESSAGE_PATTERNS).find(key =>
    MESSAGE_PATTERNS[key].test(message),
  );
  return new CodedError(code ?? 'networkError', message);
}
