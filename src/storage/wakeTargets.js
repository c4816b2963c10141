import * as v from 'valibot';

import {defineRecord} from './records';

/** Most recently woken first. */
export const wakeTargetsRecord = defineRecord({
  key: 'wakeTargets',
  schema: v.array(
    v.object({
      mac: v.string(),
      name: v.nullable(v.string()),
      // `null` stands for the broadcast address of the current Wi-Fi network.
      broadcastAddress: v.nullable(v.string()),
    }),
  ),
  defaultValue: [],
});
