import {useState} from 'react';

import {useIsAppActive} from './useIsAppActive';

/** Like `useState`, but `false` while the app is inactive, so the app switcher shows no password. */
export function usePasswordVisibility(isInitiallyVisible = false) {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const isAppActive = useIsAppActive();
  return [isVisible && isAppActive, setIsVisible];
}
