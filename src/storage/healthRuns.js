import * as v from 'valibot';

import {HEALTH_TARGETS} from '../config';
import {defineRecord, timestampSchema} from './records';

export const MAX_HEALTH_RUN_COUNT = 10;

const targetSchema = v.picklist(HEALTH_TARGETS.map(({id}) => id));

/** The stored runs, newest first. */
export const healthRunsRecord = defineRecord({
  key: 'healthRuns',
  schema: v.array(
    v.object({
      id: v.string(),
      target: targetSchema,
      startedAt: timestampSchema,
      isCellular: v.boolean(),
      samples: v.array(
        v.object({t: v.number(), rttMs: v.nullable(v.number())}),
      ),
      avgMs: v.nullable(v.number()),
      jitterMs: v.nullable(v.number()),
      lossPct: v.number(),
      // `null` unless `target` failed and the other targets were checked.
      otherFailedTargets: v.nullable(v.array(targetSchema)),
    }),
  ),
  defaultValue: [],
});
