const {setMaxListeners} = require('node:events');
const http = require('node:http');

const {
  AD_DOMAINS,
  DNS_TIMING_DOMAINS,
  REACHABILITY_TARGET,
} = require('../../src/config');
const {
  diagnoseSlowNetwork,
} = require('../../src/core/diagnostics/slowNetworkDiagnosis');
const {runOnTestNetwork} = require('../support/testNetwork');

// Node otherwise runs two lookups at a time, where the phone gives each a thread.
process.env.UV_THREADPOOL_SIZE = '256';
// Concurrent queries share one abort signal, which Node takes for a leak.
setMaxListeners(200);

const PROVIDER_ADDRESS = '198.51.100.1';
const SITE_ADDRESSES = ['203.0.113.80', '2001:db8:3::80'];
const RELAY_PORT = 5300;

/** dnsmasq options that give an address to each name that the tools look up. */
const HOST_RECORD_OPTIONS = [
  ...DNS_TIMING_DOMAINS,
  ...AD_DOMAINS.map(({domain}) => domain),
].map(name => `--host-record=${name},${SITE_ADDRESSES[0]}`);

/** Resolves `run(network)` on a healthy dual-stack network that serves the public target. */
function runOnHealthyNetwork(run) {
  return runOnTestNetwork(async network => {
    const {host, ipv4Addresses, ipv6Addresses} = REACHABILITY_TARGET;
    const sendTrace = (request, response) =>
      response.end(`ip=${request.socket.remoteAddress}\n`);
    await network.serveHttps(
      {hostName: host, addresses: SITE_ADDRESSES},
      sendTrace,
    );
    await network.serveHttps(
      {
        hostName: 'one.one.one.one',
        addresses: [...ipv4Addresses, ...ipv6Addresses],
      },
      sendTrace,
    );
    await network.router.listenTcp(http.createServer(), {
      address: network.wifi.gateway,
      port: 80,
    });
    await network.providerDns.addOptions(HOST_RECORD_OPTIONS);
    return run(network);
  });
}

/** Relays queries at `address` to the provider's dnsmasq, and holds each reply for `delayMs`. */
async function startDelayingRelay({internet}, {address, port = 53, delayMs}) {
  const socket = await internet.bindUdp({address, port});
  const clientsByQueryId = new Map();
  const timers = [];
  socket.on('close', () => timers.forEach(clearTimeout));
  socket.on('message', (data, sender) => {
    const queryId = data.readUInt16BE(0);
    if (sender.address === PROVIDER_ADDRESS) {
      const client = clientsByQueryId.get(queryId);
      timers.push(
        setTimeout(
          () => socket.send(data, client.port, client.address),
          delayMs,
        ),
      );
    } else {
      clientsByQueryId.set(queryId, sender);
      socket.send(data, 53, PROVIDER_ADDRESS);
    }
  });
}

async function delayRouterDns(network, delayMs) {
  await startDelayingRelay(network, {
    address: PROVIDER_ADDRESS,
    port: RELAY_PORT,
    delayMs,
  });
  await network.routerDns.addOptions([
    `--server=/com/${PROVIDER_ADDRESS}#${RELAY_PORT}`,
  ]);
}

/** Adds an nftables `rule` to the router's `input` or `forward` hook. */
function addRouterRule({router}, hook, rule) {
  return router.applyNftables(`table inet firewall {
    chain ${hook} {
      type filter hook ${hook} priority filter
      ${rule}
    }
  }`);
}

function breakIpv6(network) {
  return addRouterRule(network, 'forward', 'meta nfproto ipv6 drop');
}

function removeIpv6({phone}) {
  return phone.runShell(`
    ip -6 route delete default
    ip -6 address flush dev wlan0 scope global`);
}

function runDiagnosis({net, wifi}) {
  return diagnoseSlowNetwork(net, {
    connection: {type: 'wifi', wifi},
    hasLanAccess: true,
  });
}

module.exports = {
  HOST_RECORD_OPTIONS,
  addRouterRule,
  breakIpv6,
  delayRouterDns,
  removeIpv6,
  runDiagnosis,
  runOnHealthyNetwork,
  startDelayingRelay,
};
