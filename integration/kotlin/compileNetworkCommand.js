const {execFileSync} = require('node:child_process');
const path = require('node:path');

const {CA_CERTIFICATE_PATH} = require('../support/certificates');

const SOURCE_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/java/com/porchlight/app',
);
const SOURCE_FILES = [
  'HostResolver.kt',
  'RecordingTrustManager.kt',
  'TlsHandshake.kt',
];
const TRUST_STORE_PASSWORD = 'changeit';

/** Compiles NetworkCommand.kt. Returns a function that runs it on `host`, trusting the test CA. */
function compileNetworkCommand(host) {
  const jarPath = path.join(host.directory, 'network.jar');
  const trustStorePath = path.join(host.directory, 'trust.p12');
  execFileSync(
    'kotlinc',
    [
      ...SOURCE_FILES.map(fileName => path.join(SOURCE_DIRECTORY, fileName)),
      path.join(__dirname, 'NetworkCommand.kt'),
      ...['-Werror', '-include-runtime', '-d', jarPath],
    ],
    {stdio: 'pipe'},
  );
  execFileSync(
    'keytool',
    [
      ...['-importcert', '-noprompt', '-file', CA_CERTIFICATE_PATH],
      ...['-keystore', trustStorePath, '-storepass', TRUST_STORE_PASSWORD],
    ],
    {stdio: 'pipe'},
  );

  return async function runNetworkCommand(...commandArguments) {
    const output = await host.runCommand('java', [
      `-Djavax.net.ssl.trustStore=${trustStorePath}`,
      `-Djavax.net.ssl.trustStorePassword=${TRUST_STORE_PASSWORD}`,
      // As Android does when it has an IPv6 route.
      '-Djava.net.preferIPv6Addresses=true',
      ...['-jar', jarPath, ...commandArguments],
    ]);
    return JSON.parse(output);
  };
}

module.exports = {compileNetworkCommand};
