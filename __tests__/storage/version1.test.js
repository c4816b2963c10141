// version1Records.json is what phones hold. When a schema changes, migrate; never edit that file.
import {createFakeKeyValueStore} from '../../dev/fakeStorage';
import {appUpdateRecord} from '../../src/storage/appUpdate';
import {entitlementRecord} from '../../src/storage/entitlement';
import {healthRunsRecord} from '../../src/storage/healthRuns';
import {lanNetworkCollection} from '../../src/storage/lanNetworks';
import {scanCollection, scanSummaryCollection} from '../../src/storage/scans';
import {settingsRecord} from '../../src/storage/settings';
import {speedHistoryRecord} from '../../src/storage/speedHistory';
import {wakeTargetsRecord} from '../../src/storage/wakeTargets';
import {wifiEntryCollection} from '../../src/storage/wifiEntries';
import storedRecords from '../fixtures/version1Records.json';

const keyValueStore = createFakeKeyValueStore({
  initialItems: Object.fromEntries(
    Object.entries(storedRecords).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]),
  ),
});

test.each([
  ['appUpdate', appUpdateRecord],
  ['entitlement', entitlementRecord],
  ['healthRuns', healthRunsRecord],
  ['settings', settingsRecord],
  ['speedHistory', speedHistoryRecord],
  ['wakeTargets', wakeTargetsRecord],
])('the version 1 %s record is read whole', async (key, record) => {
  const {value} = await record.read(keyValueStore);

  expect(value).toEqual(storedRecords[key].data);
});

test.each([
  ['lanNetwork', lanNetworkCollection],
  ['scan', scanCollection],
  ['scanSummary', scanSummaryCollection],
  ['wifiEntry', wifiEntryCollection],
])('the version 1 %s collection is read whole', async (name, collection) => {
  const keys = Object.keys(storedRecords).filter(key =>
    key.startsWith(`${name}:`),
  );

  const {values} = await collection.readAll(keyValueStore);

  expect(values).toEqual(keys.map(key => storedRecords[key].data));
});
