import {Platform} from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import {runCancellable} from '../core/cancellation';

/**
 * iOS has no API for this permission, so the check advertises `_porchlight._tcp`
 * and browses for it. A type of our own keeps that service out of scan results.
 */
export const ACCESS_CHECK_SERVICE_NAME = 'porchlight';

// A grant is reported once the service is seen; a denial only at the timeout.
const ACCESS_CHECK_TIMEOUT_SECONDS = 2;

function waitUntilActive(appState) {
  return runCancellable({}, resolve => {
    const resolveIfActive = state => state === 'active' && resolve();
    resolveIfActive(appState.getState());
    return appState.subscribe(resolveIfActive);
  });
}

async function checkAccess() {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({
      type: ACCESS_CHECK_SERVICE_NAME,
      timeout: ACCESS_CHECK_TIMEOUT_SECONDS,
    });
  } catch {
    return 'unknown';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

export function createLocalNetworkPermission({appState}) {
  // The permission changes only in the system prompt or in Settings, and both deactivate the app.
  let stateChangeCount = 0;
  let isGranted = false;
  appState.subscribe(() => {
    stateChangeCount += 1;
    isGranted = false;
  });

  async function requestLocalNetwork() {
    if (isGranted) {
      return 'granted';
    }
    await waitUntilActive(appState);
    const initialStateChangeCount = stateChangeCount;
    const status = await checkAccess();
    isGranted = status === 'granted';
    // iOS reports a denial while its prompt is still open. Android waits for the answer.
    const wasPrompted =
      Platform.OS === 'ios' && stateChangeCount !== initialStateChangeCount;
    return wasPrompted && !isGranted ? requestLocalNetwork() : status;
  }

  return {requestLocalNetwork};
}
