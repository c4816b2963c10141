import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';

import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../hooks/useServices';

/**
 * Formats a nullable `timestamp` as relative time. A tab stays mounted for days,
 * so the text is recomputed on focus and on each change of app state.
 */
export function useRelativeTime(timestamp) {
  const navigation = useNavigation();
  const {appState} = useServices();
  const {formatRelativeTime} = useFormatters();

  const subscribe = useCallback(
    listener => {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeAppStateListener = appState.subscribe(listener);
      return () => {
        removeFocusListener();
        removeAppStateListener();
      };
    },
    [appState, navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => timestamp && formatRelativeTime(timestamp),
  );
}
