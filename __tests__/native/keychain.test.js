import {NativeModules} from 'react-native';

const nativeKeychain = {
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
};
NativeModules.RNKeychainManager = nativeKeychain;
const {keychain} = require('../../src/native/keychain');

test('setPassword writes a device-only item that needs no biometrics', async () => {
  await keychain.setPassword('ref-1', ' abcd1234 ');

  expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'ref-1',
      accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'wifi',
    ' abcd1234 ',
  );
});

test('setPassword rejects when the write fails', async () => {
  const error = Object.assign(new Error('Keystore is unavailable'), {
    code: 'E_STORAGE_ACCESS_ERROR',
  });
  nativeKeychain.setGenericPasswordForOptions.mockRejectedValueOnce(error);

  await expect(keychain.setPassword('ref-1', 'abcd1234')).rejects.toBe(error);
});

describe('getPassword', () => {
  beforeEach(() => {
    nativeKeychain.getGenericPasswordForOptions.mockImplementation(
      async ({service}) =>
        service === 'ref-1' && {
          service,
          username: 'wifi',
          password: 'abcd1234',
        },
    );
  });

  test('resolves the stored password', async () => {
    expect(await keychain.getPassword('ref-1')).toBe('abcd1234');
  });

  test('resolves null for a missing item', async () => {
    expect(await keychain.getPassword('ref-2')).toBeNull();
  });
});

test('deletePassword resets only the referenced item', async () => {
  await keychain.deletePassword('ref-1');

  expect(nativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'ref-1',
  });
});

test('listPasswordRefs resolves the service of each item', async () => {
  nativeKeychain.getAllGenericPasswordServices.mockResolvedValue([
    'ref-1',
    'ref-2',
  ]);

  expect(await keychain.listPasswordRefs()).toEqual(['ref-1', 'ref-2']);
});
