import {
  getAdviceTopic,
  getHealthVerdict,
} from '../../../src/core/diagnostics/healthVerdict';

test.each([
  [0, 29.9, 'good'],
  [0, 30, 'unstable'],
  [1, 0, 'unstable'],
  [5, 100, 'unstable'],
  [5.1, 0, 'poor'],
  [3.3, 100.1, 'poor'],
  [100, null, 'poor'],
])(
  'lossPct %d with jitterMs %d is %s',
  (lossPct, jitterMs, expectedVerdict) => {
    expect(getHealthVerdict({lossPct, jitterMs})).toBe(expectedVerdict);
  },
);

test.each([
  [149, 'good'],
  [150, 'highLatency'],
])(
  'a good run with avgMs %i has the advice topic %s',
  (avgMs, expectedTopic) => {
    const run = {avgMs, lossPct: 0, jitterMs: 1, otherFailedTargets: null};

    expect(getAdviceTopic(run)).toBe(expectedTopic);
  },
);
