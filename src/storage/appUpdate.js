import * as v from 'valibot';

import {defineRecord, timestampSchema} from './records';

export const appUpdateRecord = defineRecord({
  key: 'appUpdate',
  schema: v.object({
    checkedAt: v.nullable(timestampSchema),
    // The store's last response, which can be the installed version.
    release: v.nullable(v.object({version: v.string(), url: v.string()})),
  }),
  defaultValue: {checkedAt: null, release: null},
});
