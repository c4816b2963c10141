import * as v from 'valibot';

import {defineRecord} from './records';

export const APPEARANCES = ['system', 'light', 'dark'];

export const settingsRecord = defineRecord({
  key: 'settings',
  schema: v.object({
    // `null` follows the device language.
    language: v.nullable(v.string()),
    appearance: v.picklist(APPEARANCES),
    textScale: v.number(),
    qrBrightness: v.boolean(),
    lastSeenVersion: v.nullable(v.string()),
  }),
  defaultValue: {
    language: null,
    appearance: 'system',
    textScale: 1,
    qrBrightness: false,
    lastSeenVersion: null,
  },
});
