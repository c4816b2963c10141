import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {initialWindowMetrics} from 'react-native-safe-area-context';

import {appState} from './appState';
import {createAppUpdate} from './appUpdate';
import {createBilling} from './billing';
import {CameraView} from './camera/CameraView';
import {createConnection} from './connection';
import {brightness, clipboard, printer, wakeLock} from './device';
import {createHouseAds} from './houseAds';
import {keychain} from './keychain';
import {locale} from './locale';
import {createNet} from './net/createNet';
import {createPermissions} from './permissions';
import {links, shareSheet} from './systemUi';

/** Returns the phone's implementation of every service in docs/architecture.md. */
export function createNativeServices() {
  const connection = createConnection({appState});
  const net = createNet({connection});
  return {
    ads: createHouseAds(),
    appState,
    appUpdate: createAppUpdate({net}),
    billing: createBilling(),
    brightness,
    CameraView,
    clipboard,
    connection,
    initialWindowMetrics,
    keychain,
    keyValueStore: createAsyncStorage('porchlight'),
    links,
    locale,
    net,
    permissions: createPermissions({appState}),
    printer,
    shareSheet,
    wakeLock,
  };
}
