import {REACHABILITY_TARGET} from '../../../src/config';
import {runIpv6Test} from '../../../src/core/diagnostics/ipv6Test';
import {CodedError} from '../../../src/core/errors';
import {settleOnFakeTimers} from '../../support/fakeClock';
import {createScenarioNet} from '../../support/scenarioNet';

function runTest(outcome, getOverrides) {
  return settleOnFakeTimers(() =>
    runIpv6Test(createScenarioNet(outcome, getOverrides)),
  );
}

test.each([
  ['ipv6Working', 'working'],
  ['normal', 'noRoute'],
  ['ipv6WithoutDns', 'noDns'],
  ['ipv6Broken', 'broken'],
])('the %s network gives the verdict %s', async (outcome, expectedVerdict) => {
  expect((await runTest(outcome)).verdict).toBe(expectedVerdict);
});

test('an IPv4-mapped address is not an IPv6 answer', async () => {
  const {verdict} = await runTest('ipv6Working', () => ({
    resolveHost: async () => ['::ffff:203.0.113.80'],
  }));

  expect(verdict).toBe('noDns');
});

test('an IPv6 timeout without an AAAA record is not broken', async () => {
  const {verdict} = await runTest('ipv6Broken', () => ({
    resolveHost: async () => ['203.0.113.80'],
  }));

  expect(verdict).toBe('noRoute');
});

test('a local socket error counts as no route', async () => {
  const {verdict} = await runTest('ipv6Working', ({probeTcp}) => ({
    probeTcp: request =>
      request.host.includes(':')
        ? Promise.reject(new CodedError('networkError', 'EADDRNOTAVAIL'))
        : probeTcp(request),
  }));

  expect(verdict).toBe('noRoute');
});

test('IPv6 works when only the literals are blocked', async () => {
  const {verdict} = await runTest('ipv6Working', ({probeTcp}) => ({
    probeTcp: async request =>
      REACHABILITY_TARGET.ipv6Addresses.includes(request.host)
        ? {status: 'timeout', rttMs: null}
        : probeTcp(request),
  }));

  expect(verdict).toBe('working');
});

test('an HTTP error omits only the public address', async () => {
  expect(await runTest('http503')).toMatchObject({
    verdict: 'noRoute',
    publicIp: null,
  });
});
