import {NativeModules, PermissionsAndroid, Platform} from 'react-native';

import {createFakeAppState} from '../../dev/fakeDevice';

const nativePermissions = {check: jest.fn(), request: jest.fn()};
const checkLocalNetworkAccess = jest.fn();
NativeModules.RNPermissions = nativePermissions;
NativeModules.RNZeroconf = {checkLocalNetworkAccess};
const {createPermissions} = require('../../src/native/permissions');

let appState;
let permissions;

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'ios';
  checkLocalNetworkAccess.mockReset().mockResolvedValue('granted');
  appState = createFakeAppState();
  permissions = createPermissions({appState});
});

test("requestCamera resolves the system's answer for the camera", async () => {
  nativePermissions.request.mockResolvedValue('blocked');

  expect(await permissions.requestCamera()).toBe('blocked');
  expect(nativePermissions.request).toHaveBeenCalledWith(
    'ios.permission.CAMERA',
  );
});

test.each([
  ['granted', true],
  ['denied', false],
])('isCameraGranted maps %s to %p', async (status, expected) => {
  nativePermissions.check.mockResolvedValue(status);

  expect(await permissions.isCameraGranted()).toBe(expected);
});

test('returning to the foreground does not start a local network check', () => {
  appState.setOutcome('background');
  appState.setOutcome('active');

  expect(checkLocalNetworkAccess).not.toHaveBeenCalled();
});

describe('requestLocalNetwork', () => {
  test("checks with the app's own service type", async () => {
    await permissions.requestLocalNetwork();

    expect(checkLocalNetworkAccess).toHaveBeenCalledWith('_porchlight._tcp', 2);
  });

  test.each(['granted', 'denied', 'unknown'])('resolves %s', async status => {
    checkLocalNetworkAccess.mockResolvedValue(status);

    expect(await permissions.requestLocalNetwork()).toBe(status);
  });

  test('resolves unknown when the check fails', async () => {
    checkLocalNetworkAccess.mockRejectedValue(
      new Error('No service type to check with'),
    );

    expect(await permissions.requestLocalNetwork()).toBe('unknown');
  });

  test.each(['granted', 'denied'])(
    'waits for the answer %s while the iOS prompt is open',
    async answer => {
      checkLocalNetworkAccess.mockImplementation(async () => {
        appState.setOutcome('inactive');
        return 'denied';
      });
      const onSettled = jest.fn();
      permissions.requestLocalNetwork().then(onSettled);
      await jest.advanceTimersByTimeAsync(60000);
      expect(onSettled).not.toHaveBeenCalled();

      checkLocalNetworkAccess.mockResolvedValue(answer);
      appState.setOutcome('active');
      await jest.advanceTimersByTimeAsync(0);

      expect(onSettled).toHaveBeenCalledWith(answer);
    },
  );

  test('does not repeat a declined Android prompt', async () => {
    Platform.OS = 'android';
    checkLocalNetworkAccess.mockResolvedValue('denied');
    const requestPermission = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockImplementation(async () => {
        appState.setOutcome('background');
        appState.setOutcome('active');
        return 'denied';
      });

    expect(await permissions.requestLocalNetwork()).toBe('denied');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('reuses a grant while the app stays active', async () => {
    await permissions.requestLocalNetwork();
    await permissions.requestLocalNetwork();

    expect(checkLocalNetworkAccess).toHaveBeenCalledTimes(1);
  });

  test('detects a grant revoked in the system settings', async () => {
    await permissions.requestLocalNetwork();

    appState.setOutcome('background');
    checkLocalNetworkAccess.mockResolvedValue('denied');
    appState.setOutcome('active');

    expect(await permissions.requestLocalNetwork()).toBe('denied');
  });
});
