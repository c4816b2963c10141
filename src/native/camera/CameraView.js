import {useEffect, useRef, useState} from 'react';
import {Camera} from 'react-native-vision-camera';

import {useQrCodeOutput} from './useQrCodeOutput';

export function CameraView({
  style,
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}) {
  const cameraRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const qrCodeOutput = useQrCodeOutput({onCodeScanned, onError});

  // The `torchMode` prop calls `onError` if the camera has no torch or, on Android,
  // is not yet running. Neither case prevents scanning.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      isActive={isActive}
      outputs={[qrCodeOutput]}
      // The default source reads the motion sensors.
      orientationSource="interface"
      // Android's default SurfaceView does not follow the stack's transitions.
      implementationMode="compatible"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
