import {useCallback} from 'react';
import {useObjectOutput} from 'react-native-vision-camera';

// A new array would rebuild the output and reconfigure the camera.
const OBJECT_TYPES = ['qr'];

/** Returns a camera output that decodes QR codes with the system's decoder. */
export function useQrCodeOutput({onCodeScanned}) {
  const onObjectsScanned = useCallback(
    objects => {
      const code = objects.find(object => object.value);
      if (code) {
        onCodeScanned(code.value);
      }
    },
    [onCodeScanned],
  );
  return useObjectOutput({types: OBJECT_TYPES, onObjectsScanned});
}
