import * as v from 'valibot';

import {EMPTY_SPEED_HISTORY} from '../core/diagnostics/speedHistory';
import {defineRecord, timestampSchema} from './records';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Runs, newest first, share a record with the counters so that one write stores both. */
export const speedHistoryRecord = defineRecord({
  key: 'speedHistory',
  schema: v.object({
    runs: v.array(
      v.object({
        id: v.string(),
        at: timestampSchema,
        mbps: v.pipe(v.number(), v.minValue(0)),
        bytes: countSchema,
        durationMs: countSchema,
        viaAd: v.boolean(),
      }),
    ),
    dailyCounters: v.array(
      v.object({
        date: v.pipe(v.string(), v.isoDate()),
        speedTests: countSchema,
        adsWatched: countSchema,
      }),
    ),
    hasUnusedReward: v.boolean(),
  }),
  defaultValue: EMPTY_SPEED_HISTORY,
});
