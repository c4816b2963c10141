import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useServices} from '../../hooks/useServices';

/** Keeps the screen bright and awake while `isEnabled` and this screen is in the foreground. */
export function useBrightnessBoost(isEnabled) {
  const {brightness, wakeLock} = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const shouldBoost = isEnabled && isFocused && isAppActive;

  useEffect(() => {
    if (shouldBoost) {
      brightness.setBoosted(true);
      const releaseWakeLock = wakeLock.acquire();
      return () => {
        brightness.setBoosted(false);
        releaseWakeLock();
      };
    }
  }, [brightness, wakeLock, shouldBoost]);
}
