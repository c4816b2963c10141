import * as v from 'valibot';

import {deviceSnapshotSchema, lanNetworkCollection} from './lanNetworks';
import {defineCollection, timestampSchema} from './records';

const summarySchema = v.object({
  id: v.string(),
  networkId: v.string(),
  startedAt: timestampSchema,
  subnet: v.string(),
  gateway: v.nullable(v.string()),
  ssid: v.nullable(v.string()),
  deviceCount: v.number(),
  newCount: v.number(),
});

export const scanCollection = defineCollection({
  name: 'scan',
  schema: v.object({
    ...summarySchema.entries,
    devices: v.array(deviceSnapshotSchema),
  }),
});

/** Each scan without its devices, so that Home and History parse no device list. */
export const scanSummaryCollection = defineCollection({
  name: 'scanSummary',
  schema: summarySchema,
});

/** Writes `session`, its summary and its `network` in one transaction. */
export async function writeScan(keyValueStore, {session, network}) {
  await keyValueStore.setMany({
    ...(await scanCollection.prepareWrite(keyValueStore, session)),
    ...(await scanSummaryCollection.prepareWrite(keyValueStore, session)),
    ...(await lanNetworkCollection.prepareWrite(keyValueStore, network)),
  });
}

/** Removes the scan at `scanId` and its summary in one transaction. */
export function removeScan(keyValueStore, scanId) {
  return keyValueStore.removeMany([
    scanCollection.keyPrefix + scanId,
    scanSummaryCollection.keyPrefix + scanId,
  ]);
}
