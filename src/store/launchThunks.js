import {loadEntitlement} from './entitlementSlice';
import {loadSettings} from './settingsSlice';
import {cleanUpKeychain, loadVault} from './vaultThunks';

/** Loads what the first screen needs. Scans and test runs load after it is shown. */
export function loadLaunchData() {
  return async dispatch => {
    await Promise.all([
      dispatch(loadSettings()),
      dispatch(loadEntitlement()),
      dispatch(loadVault()),
    ]);
    // A failed cleanup loses nothing and runs again at the next launch.
    dispatch(cleanUpKeychain()).catch(() => {});
  };
}
