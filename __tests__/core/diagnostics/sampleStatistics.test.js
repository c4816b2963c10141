import {summarizeSamples} from '../../../src/core/diagnostics/sampleStatistics';

function summarizeRtts(rtts) {
  return summarizeSamples(
    rtts.map((rttMs, index) => ({t: index * 1000, rttMs})),
  );
}

test('the average ignores unanswered probes', () => {
  expect(summarizeRtts([10, null, 30]).avgMs).toBe(20);
});

test('jitter is the mean change between successive answered probes', () => {
  expect(summarizeRtts([10, 40, null, 30]).jitterMs).toBe(20);
});

test('loss is the unanswered share of the probes sent', () => {
  expect(summarizeRtts([10, null, 10, 10]).lossPct).toBe(25);
});

test('a run without an answer has no average and no jitter', () => {
  expect(summarizeRtts([null, null])).toMatchObject({
    avgMs: null,
    jitterMs: null,
    lossPct: 100,
  });
});

test.each([
  [949, 0],
  [950, 50],
  [1150, 50],
  [1151, 0],
])(
  'a probe %i ms above the minimum gives lossPct %i',
  (delayMs, expectedLossPct) => {
    expect(summarizeRtts([200, 200 + delayMs]).lossPct).toBe(expectedLossPct);
  },
);

test('a retransmitted probe does not inflate jitter', () => {
  expect(summarizeRtts([20, 1021, 22]).jitterMs).toBe(2);
});

test('a later minimum reclassifies the first probe as lost', () => {
  expect(summarizeRtts([1020, 20]).samples[0].rttMs).toBeNull();
});

test('samples that settled out of order are sorted by sending time', () => {
  const {samples} = summarizeSamples([
    {t: 1000, rttMs: 20},
    {t: 0, rttMs: null},
  ]);

  expect(samples.map(({t}) => t)).toEqual([0, 1000]);
});
