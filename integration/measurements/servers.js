const {HEALTH_TARGETS, SPEED_DOWNLOAD_URL} = require('../../src/config');
const {issueCertificate} = require('../support/certificates');

const TARGETS = HEALTH_TARGETS.map((target, index) => ({
  ...target,
  address: `203.0.113.${10 + index}`,
}));

const DOWNLOAD_ADDRESS = '203.0.113.20';
const DOWNLOAD_HOST = {
  hostName: new URL(SPEED_DOWNLOAD_URL).hostname,
  addresses: [DOWNLOAD_ADDRESS],
};

async function startTargets(network, certificate) {
  for (const {host, address} of TARGETS) {
    await network.serveHttps(
      {hostName: host, addresses: [address], certificate},
      (request, response) => response.end(),
    );
  }
}

/** Drops every `period`th SYN to `address` and, counted separately, every `period`th echo request. */
function dropProbes({internet}, address, period) {
  const action = `numgen inc mod ${period} == ${period - 1} drop`;
  return internet.applyNftables(`
    table inet probes {
      chain input {
        type filter hook input priority filter
        ip daddr ${address} tcp flags syn ${action}
        ip daddr ${address} icmp type echo-request ${action}
      }
    }`);
}

async function startDownloadServer(network) {
  await network.addInternetHost(DOWNLOAD_HOST);
  await network.internet.startNodeServer(require.resolve('./downloadServer'), {
    address: DOWNLOAD_ADDRESS,
    certificate: issueCertificate({hostNames: [DOWNLOAD_HOST.hostName]}),
  });
}

module.exports = {
  DOWNLOAD_ADDRESS,
  DOWNLOAD_HOST,
  TARGETS,
  dropProbes,
  startDownloadServer,
  startTargets,
};
