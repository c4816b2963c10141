import {HOME_WIFI} from '../../../dev/fakeConnection';
import {diagnoseSlowNetwork} from '../../../src/core/diagnostics/slowNetworkDiagnosis';
import {settleOnFakeTimers} from '../../support/fakeClock';
import {createScenarioNet} from '../../support/scenarioNet';

const CELLULAR = {type: 'cellular', wifi: null};

function runDiagnosis(net, options) {
  return settleOnFakeTimers(() =>
    diagnoseSlowNetwork(net, {
      connection: {type: 'wifi', wifi: HOME_WIFI},
      hasLanAccess: true,
      ...options,
    }),
  );
}

test.each([
  ['normal', 'none'],
  ['silentRouter', 'none'],
  ['lossyWifi', 'wifi'],
  ['lossyUplink', 'uplink'],
  ['distantUplink', 'uplink'],
  ['uplinkDown', 'internetDown'],
  ['timeout', 'routerDown'],
  ['slowDns', 'dnsSlow'],
  ['dnsDown', 'dnsDown'],
  ['ipv6Broken', 'ipv6'],
  ['http429', 'none'],
])('the %s network gives the cause %s', async (outcome, expectedCause) => {
  const {cause} = await runDiagnosis(createScenarioNet(outcome));

  expect(cause).toBe(expectedCause);
});

test.each([
  ['lossyWifi', 'wifi'],
  ['lossyUplink', 'uplink'],
])(
  'a %s network that loses none of the first probes gives the cause %s',
  async (outcome, expectedCause) => {
    const net = createScenarioNet('normal');

    const {cause} = await runDiagnosis(net, {
      onProgress: ({step}) =>
        step === 'confirmation' && net.setOutcome(outcome),
    });

    expect(cause).toBe(expectedCause);
  },
);

test('a resolver that fails only once is not reported as down', async () => {
  const net = createScenarioNet('dnsDown');

  const {cause} = await runDiagnosis(net, {
    onProgress: ({step}) => step === 'confirmation' && net.setOutcome('normal'),
  });

  expect(cause).toBe('none');
});

test('progress names each step with the stages finished before it', async () => {
  const reports = [];

  await runDiagnosis(createScenarioNet('normal'), {
    onProgress: ({step, stages}) => reports.push([step, Object.keys(stages)]),
  });

  expect(reports).toEqual([
    ['router', []],
    ['internet', ['router']],
    ['dns', ['router', 'internet']],
    ['ipv6', ['router', 'internet', 'dns']],
    ['confirmation', ['router', 'internet', 'dns', 'ipv6']],
  ]);
});

test.each([
  ['cellular', {connection: {type: 'cellular', wifi: HOME_WIFI}}],
  ['permissionDenied', {hasLanAccess: false}],
  ['noGateway', {connection: {type: 'other', wifi: null}}],
])(
  'nothing is sent to a router that is skipped as %s',
  async (reason, options) => {
    const net = createScenarioNet('normal');

    const {stages} = await runDiagnosis(net, options);

    expect(stages.router.reason).toBe(reason);
    expect(net.requests.map(({host}) => host)).not.toContain(HOME_WIFI.gateway);
  },
);

test('a network without IPv4 is measured over IPv6', async () => {
  const net = createScenarioNet('ipv6Working', ({probeTcp}) => ({
    probeTcp: async request =>
      request.host.includes(':')
        ? probeTcp(request)
        : {status: 'unreachable', rttMs: null},
  }));

  const {cause} = await runDiagnosis(net, {connection: CELLULAR});

  expect(cause).toBe('none');
});

test('a resolver that fails every name quickly is down, not fast', async () => {
  const net = createScenarioNet('normal', () => ({
    resolveHost: async () => [],
  }));

  expect((await runDiagnosis(net)).cause).toBe('dnsDown');
});

test.each(['router', 'internet', 'dns', 'ipv6', 'confirmation'])(
  'aborting during the %s step leaves no socket open',
  async abortedStep => {
    const net = createScenarioNet('slowDns');
    const controller = new AbortController();

    const diagnosis = runDiagnosis(net, {
      signal: controller.signal,
      onProgress: ({step}) =>
        step === abortedStep && setTimeout(() => controller.abort(), 10),
    });

    await expect(diagnosis).rejects.toMatchObject({code: 'aborted'});
    expect(net.getOpenSocketCount()).toBe(0);
  },
);
