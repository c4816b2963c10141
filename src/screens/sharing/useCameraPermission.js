import {useCallback, useEffect, useState} from 'react';

import {useServices} from '../../hooks/useServices';

/**
 * Asks for the camera when the screen opens. `status` is `pending`, `granted`,
 * `denied` (the system can ask again), `blocked` or `unavailable`.
 */
export function useCameraPermission() {
  const {appState, permissions} = useServices();
  const [status, setStatus] = useState('pending');

  const requestPermission = useCallback(
    () =>
      permissions
        .requestCamera()
        .then(setStatus, () => setStatus('unavailable')),
    [permissions],
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  // Detects a grant made in the system settings. Android's check cannot tell `denied` from `blocked`.
  useEffect(
    () =>
      appState.subscribe(async state => {
        if (state === 'active' && (await permissions.isCameraGranted())) {
          setStatus('granted');
        }
      }),
    [appState, permissions],
  );

  return {status, requestPermission};
}
