import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useServices} from '../../hooks/useServices';
import {checkForUpdate} from '../../store/appUpdateSlice';
import {selectConnection} from '../../store/connectionSlice';
import {refreshEntitlement} from '../../store/entitlementThunks';

/**
 * Once `isEnabled`, refreshes the entitlement and the update notice: at launch, on
 * return to the foreground and on reconnection, which also retries a failed
 * acknowledgement. An approval or refund that the store reports applies at once.
 */
export function useAppStoreRefresh(isEnabled) {
  const {billing} = useServices();
  const dispatch = useDispatch();
  const isAppActive = useIsAppActive();
  const isOffline = useSelector(
    state => selectConnection(state).type === 'none',
  );

  useEffect(() => {
    if (isEnabled && isAppActive) {
      dispatch(refreshEntitlement());
      dispatch(checkForUpdate());
    }
  }, [dispatch, isEnabled, isAppActive, isOffline]);

  useEffect(() => {
    if (isEnabled) {
      return billing.subscribe(() => dispatch(refreshEntitlement()));
    }
  }, [billing, dispatch, isEnabled]);
}
