import {NativeModules, Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {getCountry} from 'react-native-localize';

import {APPLICATION_ID, PLAY_STORE_PAGE_URL} from '../config';
import {getAppStoreRelease} from '../core/appStoreLookup';
import {decodeVersionCode} from '../core/appVersion';

async function getPlayStoreRelease() {
  const versionCode =
    await NativeModules.PorchlightAppUpdate.getAvailableVersionCode();
  if (!versionCode) {
    return null;
  }
  return {
    version: decodeVersionCode(versionCode),
    url: PLAY_STORE_PAGE_URL + APPLICATION_ID,
  };
}

/** `getLatestRelease()` resolves the store's `{version, url}`, or `null` if it offers none. */
export function createAppUpdate({net}) {
  return {
    getInstalledVersion: () => getVersion(),
    getLatestRelease: () =>
      Platform.OS === 'ios'
        ? getAppStoreRelease(net, {
            country: getCountry(),
            osVersion: Platform.Version,
          })
        : getPlayStoreRelease(),
  };
}
