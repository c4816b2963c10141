import NetInfo from '@react-native-community/netinfo';
import {IPv4} from 'ipaddr.js';
import {NetworkInfo} from 'react-native-network-info';

import {waitForPromise} from '../core/cancellation';

const NATIVE_CALL_TIMEOUT_MS = 2000;
const CONNECTION_TYPES = ['wifi', 'cellular', 'none'];

/** Resolves `null` if `promise` rejects or times out: every network task waits for the state. */
function waitForValue(promise) {
  return waitForPromise(promise, {timeoutMs: NATIVE_CALL_TIMEOUT_MS}).catch(
    () => null,
  );
}

/** Both libraries report a missing address as `0.0.0.0`, `null` or no field. */
function isAssignedAddress(address) {
  return address !== '0.0.0.0' && IPv4.isValidFourPartDecimal(address ?? '');
}

async function getWifiDetails() {
  const wifiState = await waitForValue(NetInfo.fetch('wifi'));
  const {ssid, ipAddress, subnet} = wifiState?.details ?? {};
  if (!isAssignedAddress(ipAddress) || !isAssignedAddress(subnet)) {
    return null;
  }
  const gateway = await waitForValue(NetworkInfo.getGatewayIPAddress());
  return {
    ssid: ssid || null,
    ip: ipAddress,
    subnetMask: subnet,
    gateway: isAssignedAddress(gateway) ? gateway : null,
  };
}

/** `type` describes the default route, which can be cellular or a VPN while Wi-Fi has an address. */
async function readState() {
  const [defaultState, wifi] = await Promise.all([
    waitForValue(NetInfo.fetch()),
    getWifiDetails(),
  ]);
  const type = defaultState?.type;
  return {type: CONNECTION_TYPES.includes(type) ? type : 'other', wifi};
}

/**
 * Also updates the subscribers: Android reports only changes of the default network,
 * so joining or leaving a Wi-Fi network without internet sends no event.
 */
async function getState() {
  await waitForValue(NetInfo.refresh());
  return readState();
}

function subscribe(listener) {
  let isSubscribed = true;
  let latestRequest = null;
  // NetInfo also calls a new listener with the current state.
  const unsubscribe = NetInfo.addEventListener(async () => {
    const request = readState();
    latestRequest = request;
    const state = await request;
    if (isSubscribed && request === latestRequest) {
      listener(state);
    }
  });
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export function createConnection({appState}) {
  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // iOS sends no event for a change of network made while the app was suspended.
  appState.subscribe(state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });
  return {getState, subscribe};
}
