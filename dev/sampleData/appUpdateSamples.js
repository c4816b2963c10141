import {appUpdateRecord} from '../../src/storage/appUpdate';
import {NEWER_RELEASE} from '../fakeAppUpdate';

export const appUpdateSamples = {
  updateAvailable: ({keyValueStore}) =>
    appUpdateRecord.write(keyValueStore, {
      checkedAt: new Date().toISOString(),
      release: NEWER_RELEASE,
    }),
};
