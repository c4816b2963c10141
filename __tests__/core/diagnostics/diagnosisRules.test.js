import {
  createSkippedStage,
  findCause,
  gradeDns,
  gradeIpv6,
  gradeProbes,
  isRouterLimitingProbes,
} from '../../../src/core/diagnostics/diagnosisRules';

/** Grades 50 probes that alternate between `rttMs` and `rttMs + jitterMs`. */
function createProbeStage(stageId, {rttMs, jitterMs = 0, lostCount = 0}) {
  const samples = Array.from({length: 50}, (_, index) => ({
    t: index,
    rttMs: index < lostCount ? null : rttMs + (index % 2) * jitterMs,
  }));
  return gradeProbes(stageId, samples);
}

function createStages({router, internet, dnsMs = 30, ipv6 = 'working'}) {
  const internetStage = createProbeStage('internet', {rttMs: 20, ...internet});
  return {
    router: createProbeStage('router', {rttMs: 3, ...router}),
    internet: internetStage,
    dns: gradeDns(dnsMs, internetStage),
    ipv6: gradeIpv6(ipv6),
  };
}

test.each([
  ['a healthy network', 'none', {}],
  ['one lost probe in 50', 'none', {internet: {lostCount: 1}}],
  ['missing IPv6', 'none', {ipv6: 'noRoute'}],
  ['filtered AAAA records', 'none', {ipv6: 'noDns'}],
  ['loss beyond the router', 'uplink', {internet: {lostCount: 2}}],
  [
    'similar loss on both links',
    'wifi',
    {router: {lostCount: 2}, internet: {lostCount: 8}},
  ],
  [
    'far more loss beyond the router',
    'uplink',
    {router: {lostCount: 2}, internet: {lostCount: 20}},
  ],
  [
    'latency that starts at the router',
    'wifi',
    {router: {rttMs: 290}, internet: {rttMs: 310}},
  ],
  [
    'jitter that starts at the router',
    'wifi',
    {router: {jitterMs: 90}, internet: {jitterMs: 110}},
  ],
  [
    'lookups as slow as a satellite link',
    'uplink',
    {internet: {rttMs: 620}, dnsMs: 700},
  ],
  [
    'lookups that loss delays',
    'uplink',
    {internet: {lostCount: 10}, dnsMs: 2000},
  ],
  [
    'very slow lookups on slightly slow Wi-Fi',
    'dnsSlow',
    {router: {rttMs: 45}, internet: {rttMs: 60}, dnsMs: 900},
  ],
  ['a dead resolver', 'dnsDown', {dnsMs: null}],
  ['broken IPv6', 'ipv6', {ipv6: 'broken'}],
  [
    'a dead uplink behind lossy Wi-Fi',
    'internetDown',
    {router: {lostCount: 5}, internet: {lostCount: 50}},
  ],
])('the cause for %s is %s', (name, expectedCause, conditions) => {
  expect(findCause(createStages(conditions))).toBe(expectedCause);
});

test.each([
  ['routerSilent', 'connection'],
  ['permissionDenied', 'connection'],
  ['cellular', 'cellular'],
])(
  'the cause for loss with the router skipped as %s is %s',
  (reason, expectedCause) => {
    const stages = {
      ...createStages({internet: {lostCount: 10}}),
      router: createSkippedStage(reason),
    };

    expect(findCause(stages)).toBe(expectedCause);
  },
);

test.each([
  ['loss of router probes only', true, {router: {lostCount: 20}}],
  ['delay of router probes only', true, {router: {rttMs: 120}}],
  [
    'loss on both links',
    false,
    {router: {lostCount: 7}, internet: {lostCount: 1}},
  ],
  ['a healthy router', false, {}],
])('isRouterLimitingProbes for %s is %s', (name, expected, conditions) => {
  const {router, internet} = createStages(conditions);

  expect(isRouterLimitingProbes(router, internet)).toBe(expected);
});

test.each([
  [219, 'good'],
  [220, 'fair'],
  [370, 'poor'],
])('lookups of %d ms on a 20 ms link are %s', (dnsMs, expectedGrade) => {
  expect(createStages({dnsMs}).dns.grade).toBe(expectedGrade);
});
