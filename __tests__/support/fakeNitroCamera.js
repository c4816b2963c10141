import {version} from 'react-native-nitro-modules/package.json';

/**
 * Installs the native objects beneath react-native-vision-camera. Call it before
 * requiring the library. `listeners` holds the latest callback of each kind.
 */
export function installFakeNitroCamera() {
  const listeners = {};
  const createSubscriber = name => listener => {
    listeners[name] = listener;
    return {remove() {}};
  };
  const controller = {setTorchMode: jest.fn(async () => {})};
  const session = {
    configure: jest.fn(async () => [controller]),
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    addOnStartedListener: createSubscriber('onStarted'),
    addOnStoppedListener: createSubscriber('onStopped'),
    addOnErrorListener: createSubscriber('onError'),
  };
  const factories = {
    CameraFactory: {
      createCameraSession: async () => session,
      createDeviceFactory: async () => ({
        cameraDevices: [],
        addOnCameraDevicesChangedListener() {},
      }),
      createObjectOutput: () => ({
        setOnObjectsScannedCallback: createSubscriber('onObjectsScanned'),
      }),
      createOrientationManager: () => ({
        startOrientationUpdates() {},
        stopOrientationUpdates() {},
      }),
      createPreviewOutput: () => ({}),
    },
    BarcodeScannerFactory: {
      createBarcodeScannerOutput({onBarcodeScanned}) {
        listeners.onBarcodeScanned = onBarcodeScanned;
        return {};
      },
    },
  };
  global.NitroModulesProxy = {
    version,
    createHybridObject: name => factories[name],
  };
  return {controller, listeners, session};
}
