import {runProbeSeries} from '../../../src/core/diagnostics/probeSeries';

test.each([
  ['open', 4, 4],
  ['refused', 4, 4],
  ['timeout', null, null],
  ['unreachable', null, null],
])(
  'runProbeSeries maps status %s with rttMs %p to %p',
  async (status, rttMs, expectedRttMs) => {
    const net = {probeTcp: async () => ({status, rttMs})};

    const samples = await runProbeSeries(net, {
      address: '192.0.2.1',
      port: 80,
      probeCount: 1,
      intervalMs: 100,
    });

    expect(samples).toEqual([{t: 0, rttMs: expectedRttMs}]);
  },
);
