import {Platform} from 'react-native';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import {createLocalNetworkPermission} from './localNetworkPermission';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export function createPermissions({appState}) {
  return {
    requestCamera: () => request(CAMERA_PERMISSION),
    isCameraGranted: async () =>
      (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,
    ...createLocalNetworkPermission({appState}),
  };
}
