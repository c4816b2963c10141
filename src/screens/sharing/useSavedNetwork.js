import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {useServices} from '../../hooks/useServices';
import {selectWifiEntry} from '../../store/vaultSlice';

/**
 * Returns the entry at `entryId` with its `password`, or `null` while the keychain
 * is read. `password` is `null` for an open network and when it cannot be read.
 */
export function useSavedNetwork(entryId) {
  const {keychain} = useServices();
  const entry = useSelector(state => selectWifiEntry(state, entryId));
  const passwordRef = entry?.passwordRef;
  const [keychainItem, setKeychainItem] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (passwordRef) {
      keychain
        .getPassword(passwordRef)
        .catch(() => null)
        .then(
          password => isCurrent && setKeychainItem({passwordRef, password}),
        );
    }
    return () => {
      isCurrent = false;
    };
  }, [keychain, passwordRef]);

  if (entry?.security === 'OPEN') {
    return {...entry, password: null, isPasswordMissing: false};
  }
  if (!entry || keychainItem?.passwordRef !== passwordRef) {
    return null;
  }
  const {password} = keychainItem;
  return {...entry, password, isPasswordMissing: password === null};
}
