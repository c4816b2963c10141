import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createFakeAppState} from '../../dev/fakeDevice';

const WIFI_DETAILS = {ipAddress: '192.168.1.24', subnet: '255.255.255.0'};
const EXPECTED_WIFI = {
  ssid: null,
  ip: '192.168.1.24',
  subnetMask: '255.255.255.0',
  gateway: '192.168.1.1',
};

const getCurrentState = jest.fn();
const getGatewayIPAddress = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
NativeModules.RNNetworkInfo = {getGatewayIPAddress};
const {createConnection} = require('../../src/native/connection');

let appState;
let connection;

function setNativeState(defaultType, wifiDetails = {}) {
  getCurrentState.mockImplementation(async (type = defaultType) => ({
    type,
    isConnected: defaultType !== 'none',
    details: type === 'wifi' ? wifiDetails : {},
  }));
}

async function emitNativeState(defaultType, wifiDetails) {
  setNativeState(defaultType, wifiDetails);
  DeviceEventEmitter.emit(
    'netInfo.networkStatusDidChange',
    await getCurrentState(),
  );
  await jest.advanceTimersByTimeAsync(0);
}

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = connection.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {listener, unsubscribe};
}

beforeEach(async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
  setNativeState('wifi', WIFI_DETAILS);
  getGatewayIPAddress.mockResolvedValue('192.168.1.1');
  appState = createFakeAppState();
  connection = createConnection({appState});
  await connection.getState();
});

describe('getState', () => {
  test('resolves the Wi-Fi address, mask and gateway', async () => {
    expect(await connection.getState()).toEqual({
      type: 'wifi',
      wifi: EXPECTED_WIFI,
    });
  });

  test.each([
    ['iOS', {ipAddress: '0.0.0.0', subnet: '0.0.0.0'}],
    ['Android', {}],
  ])('has no Wi-Fi details on cellular on %s', async (_, wifiDetails) => {
    await emitNativeState('cellular', wifiDetails);

    expect(await connection.getState()).toEqual({type: 'cellular', wifi: null});
  });

  test('keeps the Wi-Fi details behind a VPN', async () => {
    await emitNativeState('vpn', WIFI_DETAILS);

    expect(await connection.getState()).toEqual({
      type: 'other',
      wifi: EXPECTED_WIFI,
    });
  });

  test('includes the SSID when the system reports it', async () => {
    setNativeState('wifi', {...WIFI_DETAILS, ssid: 'Home'});

    expect((await connection.getState()).wifi.ssid).toBe('Home');
  });

  test.each(['0.0.0.0', null])('reads gateway %p as missing', async gateway => {
    getGatewayIPAddress.mockResolvedValue(gateway);

    expect((await connection.getState()).wifi.gateway).toBeNull();
  });

  test('settles when the gateway lookup does not', async () => {
    getGatewayIPAddress.mockReturnValue(new Promise(() => {}));

    const statePromise = connection.getState();
    await jest.runAllTimersAsync();

    expect((await statePromise).wifi).toEqual({
      ...EXPECTED_WIFI,
      gateway: null,
    });
  });

  test('resolves when the Wi-Fi lookup rejects', async () => {
    getCurrentState.mockRejectedValue(new Error('SecurityException'));

    expect(await connection.getState()).toEqual({type: 'wifi', wifi: null});
  });
});

describe('subscribe', () => {
  test('reports the current state', async () => {
    const {listener} = await subscribeListener();

    expect(listener.mock.calls).toEqual([
      [{type: 'wifi', wifi: EXPECTED_WIFI}],
    ]);
  });

  test('reports a change', async () => {
    const {listener} = await subscribeListener();

    await emitNativeState('none');

    expect(listener).toHaveBeenLastCalledWith({type: 'none', wifi: null});
  });

  test('reports a change made while the app was suspended', async () => {
    const {listener} = await subscribeListener();
    appState.setOutcome('background');
    setNativeState('cellular');

    appState.setOutcome('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenLastCalledWith({type: 'cellular', wifi: null});
  });

  test('reports a change without an event before getState resolves', async () => {
    await emitNativeState('cellular');
    const {listener} = await subscribeListener();
    setNativeState('cellular', WIFI_DETAILS);

    await connection.getState();

    expect(listener).toHaveBeenLastCalledWith({
      type: 'cellular',
      wifi: EXPECTED_WIFI,
    });
  });

  test('drops a state that resolves after a newer one', async () => {
    getGatewayIPAddress.mockReturnValue(new Promise(() => {}));
    const {listener} = await subscribeListener();

    await emitNativeState('none');
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[{type: 'none', wifi: null}]]);
  });

  test('drops a state that resolves after unsubscribing', async () => {
    getGatewayIPAddress.mockReturnValue(new Promise(() => {}));
    const {listener, unsubscribe} = await subscribeListener();

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(listener).not.toHaveBeenCalled();
  });

  test('sends no reachability request', async () => {
    await subscribeListener();

    await jest.advanceTimersByTimeAsync(120000);

    expect(global.fetch).not.toHaveBeenCalled();
  });
});
