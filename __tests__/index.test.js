// Starts the phone's entry point with every real adapter and library, above fake native modules.
import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry, AppState, NativeModules} from 'react-native';

import {name as appName} from '../app.json';
import {createFakeServices} from '../dev/createFakeServices';
import {installFakeNitroCamera} from './support/fakeNitroCamera';

const EVENT_METHODS = {addListener() {}, removeListeners() {}};

installFakeNitroCamera();
Object.assign(NativeModules, {
  PorchlightBilling: {...EVENT_METHODS, getPurchases: async () => []},
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async (databaseName, keys) =>
      keys.map(key => ({key, value: null})),
    setValues: async () => {},
  },
  RNCClipboard: EVENT_METHODS,
  RNCNetInfo: {
    ...EVENT_METHODS,
    configure() {},
    getCurrentState: async () => ({
      type: 'none',
      isConnected: false,
      details: {},
    }),
  },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: createFakeServices().initialWindowMetrics,
    }),
  },
  RNDeviceInfo: {...EVENT_METHODS, appVersion: '1.0.0'},
  RNKeychainManager: {getAllGenericPasswordServices: async () => []},
  RNLocalize: {getLocales: () => [{languageTag: 'de-DE'}]},
  RNPermissions: {},
  TcpSockets: EVENT_METHODS,
});

test('the phone has every service that the preview has', () => {
  const {createNativeServices} = require('../src/native/createNativeServices');

  expect(Object.keys(createNativeServices()).sort()).toEqual(
    Object.keys(createFakeServices()).sort(),
  );
});

test("the registered component opens in the phone's language", async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [registeredName, getComponent] = registerComponent.mock.lastCall;
  const RootComponent = getComponent();

  render(<RootComponent />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(registeredName).toBe(appName);
  expect(screen.getByRole('tab', {name: 'Tresor'})).toBeVisible();
});
