import {useCallback, useEffect, useState} from 'react';

import {useIsAppActive} from '../../../hooks/useIsAppActive';

/** Counts down to zero while `isEnabled` and the app is in the foreground. */
export function useCountdown(durationSeconds, isEnabled) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = useIsAppActive() && isEnabled && remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(
        () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
        1000,
      );
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  const reset = useCallback(
    () => setRemainingSeconds(durationSeconds),
    [durationSeconds],
  );
  return {remainingSeconds, reset};
}
