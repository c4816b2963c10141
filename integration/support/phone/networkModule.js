const dns = require('node:dns/promises');
const {once} = require('node:events');
const net = require('node:net');
const tls = require('node:tls');

const FAILURE_CODES = {
  ABORT_ERR: 'timeout',
  connect: 'socketError',
  getaddrinfo: 'dnsFailure',
};

function listChain(certificate) {
  return certificate
    ? [
        certificate.raw.toString('base64'),
        ...listChain(certificate.issuerCertificate),
      ]
    : [];
}

/** PorchlightNetwork, our own native module. */
const networkModule = {
  async resolveHost(host) {
    const results = await dns.lookup(host, {all: true}).catch(() => []);
    return results.map(result => result.address);
  },

  async getCertificateChain(host, port, timeoutMs) {
    const socket = tls.connect({
      host,
      port,
      servername: net.isIP(host) ? undefined : host,
      autoSelectFamily: false,
      rejectUnauthorized: false,
      checkServerIdentity: () => undefined,
    });
    try {
      await once(socket, 'secureConnect', {
        signal: AbortSignal.timeout(timeoutMs),
      });
      return {
        certificates: listChain(socket.getPeerX509Certificate()),
        protocol: socket.getProtocol(),
        trusted: socket.authorized,
      };
    } catch (error) {
      throw Object.assign(new Error(error.message), {
        code: FAILURE_CODES[error.syscall ?? error.code] ?? 'tlsFailure',
      });
    } finally {
      socket.destroy();
    }
  },
};

module.exports = {networkModule};
