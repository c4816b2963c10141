import {matchDevices} from './deviceIdentity';

const MIN_UNMOVED_DEVICE_COUNT = 2;

/** Returns those of `networks` that have this `subnet` and `gateway`. */
export function filterNetworksByAddress(networks, {subnet, gateway}) {
  return networks.filter(
    network => network.subnet === subnet && network.gateway === gateway,
  );
}

/** Returns the UPnP identifier that the router announced during `scan`, or `null`. */
export function getRouterId(scan) {
  return scan.devices.find(device => device.role === 'router')?.upnpId ?? null;
}

/** Matches the devices of `scan` and `network` that pass `isEvidence`. */
function measureOverlap(network, scan, isEvidence) {
  const foundDevices = scan.devices.filter(isEvidence);
  const knownDevices = network.devices.filter(isEvidence);
  const matches = [...matchDevices(foundDevices, knownDevices)];
  // A network without devices, such as an isolated guest Wi-Fi, must not match every scan.
  const knownCount = Math.max(knownDevices.length, 1);
  const maxMatchCount = Math.min(foundDevices.length, knownCount);
  return {matches, isSimilar: matches.length >= maxMatchCount / 2};
}

// Every network has a router and this phone, so neither is evidence.
function isPeer(device) {
  return !device.role;
}

function isIdentifiablePeer(device) {
  return isPeer(device) && Boolean(device.name ?? device.mac);
}

function isSameNetwork(network, scan) {
  const routerId = getRouterId(scan);
  if (routerId === network.routerId) {
    return true;
  }
  if (!routerId || !network.routerId) {
    return measureOverlap(network, scan, isPeer).isSimilar;
  }
  // A family's phones also appear on other networks, but not at the same addresses.
  const {matches, isSimilar} = measureOverlap(
    network,
    scan,
    isIdentifiablePeer,
  );
  const unmovedMatches = matches.filter(
    ([found, known]) => found.ip === known.ip,
  );
  return isSimilar && unmovedMatches.length >= MIN_UNMOVED_DEVICE_COUNT;
}

/**
 * Returns the network that `scan` ran on, or `undefined` for a new one.
 * `networks` is ordered newest first, which breaks ties.
 *
 * Many homes share a subnet and gateway, and the router's UPnP identifier
 * distinguishes them. Its reply can be lost, and some routers generate a new one at
 * each boot, so without an equal identifier the devices decide.
 */
export function findScannedNetwork(networks, scan) {
  const routerId = getRouterId(scan);
  const candidates = filterNetworksByAddress(networks, scan);
  const exactMatch = candidates.find(network => network.routerId === routerId);
  if (routerId && exactMatch) {
    return exactMatch;
  }
  const countMatches = network =>
    measureOverlap(network, scan, isPeer).matches.length;
  return candidates
    .filter(network => isSameNetwork(network, scan))
    .sort((first, second) => countMatches(second) - countMatches(first))[0];
}
