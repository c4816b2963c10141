import {compareByLastSeenDescending} from './deviceIdentity';
import {isPresent} from './knownDevices';

const MAX_ABSENT_DEVICE_COUNT = 256;
const MAX_NETWORK_COUNT = 20;

function hasUserData(device) {
  return device.alias !== null || device.typedMac !== null;
}

/**
 * Returns the scan to delete when one is added to `previousScans`, newest first, or
 * `undefined`. A history above `limit` after a lapse of Premium keeps its length.
 */
export function findExpiredScan(previousScans, limit) {
  return previousScans.length >= limit ? previousScans.at(-1) : undefined;
}

/** Drops the longest-absent devices of `network`, but none with an alias or a typed MAC. */
export function pruneDevices(network) {
  const expiredDevices = new Set(
    network.devices
      .filter(device => !isPresent(device) && !hasUserData(device))
      .sort(compareByLastSeenDescending)
      .slice(MAX_ABSENT_DEVICE_COUNT),
  );
  return {
    ...network,
    devices: network.devices.filter(device => !expiredDevices.has(device)),
  };
}

/** Returns the oldest of `networks`, newest first, that hold no user data and none of `scans`. */
export function findExpiredNetworks(networks, scans) {
  return networks
    .slice(MAX_NETWORK_COUNT)
    .filter(
      network =>
        !network.devices.some(hasUserData) &&
        !scans.some(scan => scan.networkId === network.id),
    );
}
