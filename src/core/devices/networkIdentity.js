import {matchDevices} from './deviceIdentity';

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

// Every network has a router and this phone, so neither is evidence.
function measureOverlap(network, scan) {
  const foundDevices = scan.devices.filter(device => !device.role);
  const knownDevices = network.devices.filter(device => !device.role);
  const matchCount = matchDevices(foundDevices, knownDevices).size;
  const maxMatchCount = Math.min(foundDevices.length, knownDevices.length);
  return {matchCount, isSimilar: matchCount >= maxMatchCount / 2};
}

/**
 * Returns the network that `scan` ran on, or `undefined` for a new one.
 * `networks` is ordered newest first, which breaks ties.
 *
 * Many homes share a subnet and gateway, and the router's UPnP identifier tells
 * them apart. Its reply can be lost, so when only one side has an identifier, at
 * least half of the devices must match.
 */
export function findScannedNetwork(networks, scan) {
  const routerId = getRouterId(scan);
  const candidates = filterNetworksByAddress(networks, scan);
  const exactMatch = candidates.find(network => network.routerId === routerId);
  if (routerId && exactMatch) {
    return exactMatch;
  }
  const [bestCandidate] = candidates
    .filter(network => !routerId || !network.routerId)
    .map(network => ({network, ...measureOverlap(network, scan)}))
    .filter(({network, isSimilar}) => isSimilar || network === exactMatch)
    .sort((first, second) => second.matchCount - first.matchCount);
  return bestCandidate?.network;
}
