import {useSyncExternalStore} from 'react';

import {useServices} from './useServices';

export function useIsAppActive() {
  const {appState} = useServices();
  return (
    useSyncExternalStore(appState.subscribe, appState.getState) === 'active'
  );
}
