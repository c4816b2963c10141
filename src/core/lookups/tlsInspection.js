import {CodedError} from '../errors';
import {parseCertificate} from './tls/certificate';
import {coversHost} from './tls/hostMatch';

const HTTPS_PORT = 443;
const HANDSHAKE_TIMEOUT_MS = 10000;
const EXPIRY_WARNING_MS = 14 * 24 * 60 * 60 * 1000;
const MIN_RSA_BIT_COUNT = 2048;
const OBSOLETE_PROTOCOL_PATTERN = /^(SSL.*|TLSv1(\.[01])?)$/;

function parseChain(certificates) {
  if (certificates.length === 0) {
    throw new CodedError('emptyResponse', 'certificates has length 0');
  }
  try {
    return certificates.map(parseCertificate);
  } catch (error) {
    throw new CodedError(
      'invalidCertificate',
      `certificates holds invalid DER: ${error.message}`,
    );
  }
}

/** Names the most specific reason that the system did not trust `chain`. */
function findTrustProblem([leaf, ...issuers], now) {
  if (leaf.isSelfIssued) {
    return 'selfSigned';
  }
  // The leaf's dates already explain the distrust, and are reported separately.
  if (now < leaf.notBefore || now > leaf.notAfter) {
    return null;
  }
  return issuers.some(issuer => now > issuer.notAfter)
    ? 'expiredIssuer'
    : 'untrusted';
}

/** A short-lived certificate gets a warning only in the last fifth of its validity period. */
function isExpiringSoon({notBefore, notAfter}, now) {
  const warningMs = Math.min(EXPIRY_WARNING_MS, (notAfter - notBefore) / 5);
  return now <= notAfter && notAfter - now < warningMs;
}

function hasWeakCryptography({key, signatureAlgorithm}) {
  return (
    (key.algorithm === 'RSA' && key.bitCount < MIN_RSA_BIT_COUNT) ||
    /(MD5|SHA-1)$/.test(signatureAlgorithm)
  );
}

/**
 * Resolves `{host, port, protocol, chain, problems, warnings}`. A browser
 * refuses a certificate with any of `problems`.
 */
export async function inspectTls(
  net,
  {host, port: typedPort, timeoutMs = HANDSHAKE_TIMEOUT_MS, signal},
) {
  const port = typedPort ?? HTTPS_PORT;
  const {certificates, protocol, trusted} = await net.getCertificateChain({
    host,
    port,
    timeoutMs,
    signal,
  });
  const chain = parseChain(certificates);
  const [leaf] = chain;
  const now = Date.now();
  return {
    host,
    port,
    protocol,
    chain,
    problems: [
      now > leaf.notAfter && 'expired',
      now < leaf.notBefore && 'notYetValid',
      !trusted && findTrustProblem(chain, now),
      !coversHost(leaf, host) && 'wrongHost',
    ].filter(Boolean),
    warnings: [
      isExpiringSoon(leaf, now) && 'expiringSoon',
      hasWeakCryptography(leaf) && 'weakCryptography',
      OBSOLETE_PROTOCOL_PATTERN.test(protocol) && 'obsoleteProtocol',
    ].filter(Boolean),
  };
}
