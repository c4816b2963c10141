import {useState} from 'react';

import {useIsAppActive} from '../../hooks/useIsAppActive';

/** Like `useState(false)`, but `false` while the app is inactive, so the app switcher shows no password. */
export function usePasswordVisibility() {
  const [isVisible, setIsVisible] = useState(false);
  const isAppActive = useIsAppActive();
  return [isVisible && isAppActive, setIsVisible];
}
