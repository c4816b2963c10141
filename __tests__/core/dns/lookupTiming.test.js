import {sleepFor} from '../../../src/core/cancellation';
import {timeLookups} from '../../../src/core/dns/lookupTiming';
import {settleOnFakeTimers} from '../../support/fakeClock';

/** A `null` in `delaysMs` is a lookup that times out. */
function timeDelays(delaysMs) {
  return settleOnFakeTimers(() =>
    timeLookups({names: Object.keys(delaysMs)}, async index => {
      await sleepFor(delaysMs[index] ?? 2000);
      return delaysMs[index] !== null;
    }),
  );
}

test('one slow lookup does not move the median', async () => {
  expect((await timeDelays([9, 900, 10])).medianMs).toBe(10);
});

test('an unanswered lookup is counted but not timed', async () => {
  expect(await timeDelays([10, null, 20])).toEqual({
    medianMs: 15,
    answeredCount: 2,
    sentCount: 3,
  });
});

test('the median is null without an answer', async () => {
  expect((await timeDelays([null])).medianMs).toBeNull();
});
