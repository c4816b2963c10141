import * as v from 'valibot';

import {defineCollection, timestampSchema} from './records';

const nullableTextSchema = v.nullable(v.string());

/** What a scan keeps of a device, so that it stays readable after the device is forgotten. */
export const deviceSnapshotSchema = v.object({
  id: v.string(),
  ip: v.string(),
  role: v.nullable(v.picklist(['router', 'phone'])),
  presence: v.picklist(['new', 'present', 'absent']),
  name: nullableTextSchema,
  mac: nullableTextSchema,
  vendor: nullableTextSchema,
  type: nullableTextSchema,
});

const portResultSchema = v.object({
  deviceIp: v.string(),
  port: v.number(),
  state: v.picklist(['open', 'closed', 'filtered']),
  checkedAt: timestampSchema,
});

const deviceSchema = v.object({
  ...deviceSnapshotSchema.entries,
  otherNames: v.array(v.string()),
  model: nullableTextSchema,
  alias: nullableTextSchema,
  typedMac: nullableTextSchema,
  portResults: v.array(portResultSchema),
  firstSeen: timestampSchema,
  lastSeen: timestampSchema,
});

export const lanNetworkCollection = defineCollection({
  name: 'lanNetwork',
  schema: v.object({
    id: v.string(),
    subnet: v.string(),
    gateway: nullableTextSchema,
    // The router's UPnP identifier.
    routerId: nullableTextSchema,
    // The start of the first stored scan; `null` until there is one.
    baselineAt: v.nullable(timestampSchema),
    scannedAt: timestampSchema,
    devices: v.array(deviceSchema),
  }),
});
