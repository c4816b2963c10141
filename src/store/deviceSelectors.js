// Apart from devicesSlice.js, so that launch evaluates no address or matching code.
import {createSelector} from '@reduxjs/toolkit';

import {isPresent} from '../core/devices/knownDevices';
import {filterNetworksByAddress} from '../core/devices/networkIdentity';
import {mergeScan} from '../core/devices/scanMerge';
import {getScanRange} from '../core/lan/subnet';
import {selectConnection} from './connectionSlice';
import {selectNetworks, selectUnsavedScan} from './devicesSlice';

/** Selects the network that the phone is on, including any unsaved scan, or `undefined`. */
export const selectCurrentNetwork = createSelector(
  [selectNetworks, selectUnsavedScan, state => selectConnection(state).wifi],
  (networks, unsavedScan, wifi) => {
    if (!wifi) {
      return undefined;
    }
    const candidates = unsavedScan
      ? [mergeScan(networks, unsavedScan), ...networks]
      : networks;
    const address = {subnet: getScanRange(wifi).cidr, gateway: wifi.gateway};
    return filterNetworksByAddress(candidates, address)[0];
  },
);

/**
 * Selects `{network, device}`; `device` is `undefined` when there is none. A running
 * scan changes a device's id on recognising it, and `ip` then still finds it.
 */
export function selectDeviceEntry(state, {deviceId, ip}) {
  const currentNetwork = selectCurrentNetwork(state);
  for (const network of [currentNetwork, ...selectNetworks(state)]) {
    const device = network?.devices.find(({id}) => id === deviceId);
    if (device) {
      return {network, device};
    }
  }
  return {
    network: currentNetwork,
    device: currentNetwork?.devices.find(
      device => device.ip === ip && isPresent(device),
    ),
  };
}
