import {CodedError} from '../../core/errors';
import {parseHostInput} from '../../core/hostInput';
import {coversHost} from '../../core/lookups/tls/hostMatch';
import {getCertificateChain} from './networkModule';

const HTTPS_PORT = 443;
const HANDSHAKE_TIMEOUT_MS = 3000;

async function hasValidCertificate({host, port}) {
  const {certificates, trusted} = await getCertificateChain({
    host,
    port: port ?? HTTPS_PORT,
    timeoutMs: HANDSHAKE_TIMEOUT_MS,
  });
  // Loaded on demand, to keep the X.509 parser out of the launch.
  const {parseCertificate} = require('../../core/lookups/tls/certificate');
  return trusted && coversHost(parseCertificate(certificates[0]), host);
}

/**
 * Resolves the error for a request to `url` that got no response. XHR gives no
 * cause for a download, and only localised text on iOS, so a handshake finds it.
 */
export async function findHttpFailure(url) {
  const message = `No response from url=${url}`;
  try {
    const isValid = await hasValidCertificate(parseHostInput(url));
    return new CodedError(isValid ? 'networkError' : 'tlsFailure', message);
  } catch (error) {
    return error instanceof CodedError
      ? error
      : new CodedError('networkError', message);
  }
}
