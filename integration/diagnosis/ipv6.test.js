const assert = require('node:assert/strict');
const {test} = require('node:test');

const {REACHABILITY_TARGET} = require('../../src/config');
const {runIpv6Test} = require('../../src/core/diagnostics/ipv6Test');
const {
  breakIpv6,
  removeIpv6,
  runOnHealthyNetwork,
} = require('./diagnosisNetwork');

const CASES = [
  {name: 'a dual-stack network', expectedVerdict: 'working'},
  {
    name: 'a phone without IPv6',
    injectFault: removeIpv6,
    expectedVerdict: 'noRoute',
  },
  {
    name: 'a router that drops IPv6',
    injectFault: breakIpv6,
    expectedVerdict: 'broken',
  },
  {
    name: 'a resolver that filters AAAA records',
    injectFault: ({routerDns}) => routerDns.addOptions(['--filter-AAAA']),
    expectedVerdict: 'noDns',
  },
];

for (const {name, injectFault, expectedVerdict} of CASES) {
  test(`${name} gives the verdict ${expectedVerdict}`, () =>
    runOnHealthyNetwork(async network => {
      await injectFault?.(network);

      assert.equal((await runIpv6Test(network.net)).verdict, expectedVerdict);
    }));
}

test('a portal that answers for the target fails the test', () =>
  runOnHealthyNetwork(async ({net, routerDns, serveHttps}) => {
    await serveHttps(
      {hostName: 'portal.example', addresses: ['203.0.113.9']},
      (request, response) => response.end('Sign in'),
    );
    await routerDns.addOptions([
      `--address=/${REACHABILITY_TARGET.host}/203.0.113.9`,
      '--filter-AAAA',
    ]);

    await assert.rejects(runIpv6Test(net), {code: 'tlsFailure'});
  }));
