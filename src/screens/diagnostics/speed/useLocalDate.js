import {useCallback, useSyncExternalStore} from 'react';

import {getLocalDate} from '../../../core/diagnostics/speedHistory';
import {useServices} from '../../../hooks/useServices';

// Polling also notices a change of time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 10000;

/** Returns today's local date, and renders again when it changes. */
export function useLocalDate() {
  const {appState} = useServices();
  const subscribe = useCallback(
    onChange => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appState.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, getLocalDate);
}
