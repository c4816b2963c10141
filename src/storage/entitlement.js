import * as v from 'valibot';

import {defineRecord, timestampSchema} from './records';

export const ENTITLEMENT_KEY = 'entitlement';

export const entitlementRecord = defineRecord({
  key: ENTITLEMENT_KEY,
  schema: v.object({
    premium: v.boolean(),
    source: v.picklist(['store', 'restore']),
    verifiedAt: v.nullable(timestampSchema),
  }),
  defaultValue: {premium: false, source: 'store', verifiedAt: null},
});
