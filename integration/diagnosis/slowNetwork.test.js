const assert = require('node:assert/strict');
const {test} = require('node:test');
const {inspect} = require('node:util');

const {
  addRouterRule,
  breakIpv6,
  delayRouterDns,
  removeIpv6,
  runDiagnosis,
  runOnHealthyNetwork,
} = require('./diagnosisNetwork');

// Other packets would shift the period, and so change how many probes are lost.
const PERIODIC_PROBE_LOSS = {isPeriodic: true, match: 'tcp flags syn'};

const CASES = [
  {name: 'a healthy network', expectedCause: 'none'},
  {
    name: '10% loss on the Wi-Fi link',
    injectFault: ({wifiLink}) => wifiLink.setLoss(10, PERIODIC_PROBE_LOSS),
    expectedCause: 'wifi',
  },
  {
    name: '10% loss on the uplink',
    injectFault: ({uplink}) => uplink.setLoss(10, PERIODIC_PROBE_LOSS),
    expectedCause: 'uplink',
  },
  {
    name: '160 ms of delay on the Wi-Fi link',
    injectFault: ({wifiLink}) => wifiLink.addDelay(160),
    expectedCause: 'wifi',
  },
  {
    name: '400 ms of delay on the uplink',
    injectFault: ({uplink}) => uplink.addDelay(400),
    expectedCause: 'uplink',
  },
  {
    name: 'a dead Wi-Fi link',
    injectFault: ({wifiLink}) => wifiLink.setLoss(100),
    expectedCause: 'routerDown',
  },
  {
    name: 'a dead uplink',
    injectFault: ({uplink}) => uplink.setLoss(100),
    expectedCause: 'internetDown',
  },
  {
    name: '400 ms of DNS delay',
    injectFault: network => delayRouterDns(network, 400),
    expectedCause: 'dnsSlow',
  },
  {
    name: 'a stopped resolver',
    injectFault: ({routerDns}) => routerDns.stop(),
    expectedCause: 'dnsDown',
  },
  {name: 'broken IPv6', injectFault: breakIpv6, expectedCause: 'ipv6'},
  {name: 'missing IPv6', injectFault: removeIpv6, expectedCause: 'none'},
  {
    name: 'a router that ignores probes',
    injectFault: network =>
      addRouterRule(network, 'input', 'tcp flags syn drop'),
    expectedCause: 'none',
  },
  {
    name: 'a router that rate-limits probes',
    injectFault: network =>
      addRouterRule(
        network,
        'input',
        'tcp flags syn limit rate over 5/second drop',
      ),
    expectedCause: 'none',
  },
  {
    name: 'a firewall that blocks public resolvers',
    injectFault: network =>
      addRouterRule(network, 'forward', 'ip daddr { 1.1.1.1, 1.0.0.1 } reject'),
    expectedCause: 'none',
  },
];

for (const {name, injectFault, expectedCause} of CASES) {
  test(`${name} gives the cause ${expectedCause}`, () =>
    runOnHealthyNetwork(async network => {
      await injectFault?.(network);

      const {cause, stages} = await runDiagnosis(network);

      assert.equal(cause, expectedCause, inspect({cause, stages}));
    }));
}
