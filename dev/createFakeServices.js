import {createFakeAds} from './fakeAds';
import {createFakeAppUpdate} from './fakeAppUpdate';
import {createFakeBilling} from './fakeBilling';
import {createFakeCamera} from './fakeCamera';
import {createFakeConnection} from './fakeConnection';
import {
  createFakeAppState,
  createFakeBrightness,
  createFakeClipboard,
  createFakeLinks,
  createFakePermissions,
  createFakePrinter,
  createFakeShareSheet,
  createFakeWakeLock,
} from './fakeDevice';
import {createFakeNet} from './fakeNet';
import {createFakeKeychain, createFakeKeyValueStore} from './fakeStorage';

/**
 * Returns a stand-in for every service.
 *
 * @param outcomes The initial outcome by service name, such as `{connection: 'offline'}`.
 * @param getPersistence Returns `{initialItems, onChange}` for a stand-in whose data outlives a reload.
 */
export function createFakeServices({
  outcomes = {},
  languageTags = ['en-GB'],
  getPersistence = () => undefined,
} = {}) {
  const services = {
    ads: createFakeAds(),
    appState: createFakeAppState(),
    appUpdate: createFakeAppUpdate(),
    billing: createFakeBilling(getPersistence('billing')),
    brightness: createFakeBrightness(),
    CameraView: createFakeCamera(),
    clipboard: createFakeClipboard(),
    connection: createFakeConnection(),
    initialWindowMetrics: {
      frame: {x: 0, y: 0, width: 390, height: 844},
      insets: {top: 0, right: 0, bottom: 0, left: 0},
    },
    keychain: createFakeKeychain(getPersistence('keychain')),
    keyValueStore: createFakeKeyValueStore(getPersistence('keyValueStore')),
    links: createFakeLinks(),
    locale: {getLanguageTags: () => languageTags},
    net: createFakeNet(),
    permissions: createFakePermissions(),
    printer: createFakePrinter(),
    shareSheet: createFakeShareSheet(),
    wakeLock: createFakeWakeLock(),
  };
  for (const [serviceName, outcome] of Object.entries(outcomes)) {
    services[serviceName].setOutcome(outcome);
  }
  return services;
}
