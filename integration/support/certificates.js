const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

const {SANDBOX_DIRECTORY, createTemporaryDirectory} = require('./sandbox');

// enterSandbox.sh creates the test CA and makes Node trust it.
const CA_CERTIFICATE_PATH = path.join(SANDBOX_DIRECTORY, 'ca.pem');
const CA_KEY_PATH = path.join(SANDBOX_DIRECTORY, 'ca.key');

const KEY_ARGUMENTS = {
  ec: ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:prime256v1'],
  rsa: ['-newkey', 'rsa:2048'],
};

/**
 * Returns the PEM `{key, cert}` of a server certificate for `hostNames`, which
 * may include addresses. With `validDayCount` 0 it expires as it is issued.
 */
function issueCertificate({
  hostNames,
  keyType = 'ec',
  validDayCount = 30,
  isSelfSigned = false,
}) {
  const directory = createTemporaryDirectory('certificate');
  const keyPath = path.join(directory, 'key.pem');
  const runOpenssl = (commandArguments, input) =>
    execFileSync('openssl', commandArguments, {
      input,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  const alternativeNames = hostNames.map(
    name => `${net.isIP(name) ? 'IP' : 'DNS'}:${name}`,
  );
  const signingRequest = runOpenssl([
    ...['req', ...KEY_ARGUMENTS[keyType], '-noenc', '-keyout', keyPath],
    ...['-subj', `/CN=${hostNames[0]}`],
    ...['-addext', `subjectAltName=${alternativeNames.join(',')}`],
  ]);
  const signerArguments = isSelfSigned
    ? ['-key', keyPath]
    : ['-CA', CA_CERTIFICATE_PATH, '-CAkey', CA_KEY_PATH];
  const cert = runOpenssl(
    [
      ...['x509', '-req', '-copy_extensions', 'copy'],
      ...['-days', String(validDayCount), ...signerArguments],
    ],
    signingRequest,
  );
  return {key: fs.readFileSync(keyPath, 'utf8'), cert};
}

module.exports = {CA_CERTIFICATE_PATH, issueCertificate};
