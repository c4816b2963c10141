import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// Android rejects an empty user name. Items are identified by `service` alone.
const USER_NAME = 'wifi';

export const keychain = {
  async setPassword(passwordRef, password) {
    await setGenericPassword(USER_NAME, password, {
      service: passwordRef,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async getPassword(passwordRef) {
    const credentials = await getGenericPassword({service: passwordRef});
    return credentials ? credentials.password : null;
  },
  async deletePassword(passwordRef) {
    await resetGenericPassword({service: passwordRef});
  },
  listPasswordRefs: () => getAllGenericPasswordServices(),
};
