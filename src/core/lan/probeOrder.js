import {getLastOctet} from './subnet';

// Most home routers lease addresses upwards from .2 or .100.
const DHCP_POOL_STARTS = [1, 100];

function getPoolDistance(octet, ownOctet) {
  const poolOffsets = DHCP_POOL_STARTS.map(start => octet - start);
  return Math.min(
    Math.abs(octet - ownOctet),
    ...poolOffsets.filter(offset => offset >= 0),
  );
}

/** Returns `knownAddresses`, then the other `addresses` by distance from `ip` or the start of a DHCP pool. */
export function sortByLikelihood(addresses, {ip, knownAddresses}) {
  const ownOctet = getLastOctet(ip);
  const sortedAddresses = addresses
    .map(address => ({
      address,
      distance: getPoolDistance(getLastOctet(address), ownOctet),
    }))
    .sort((first, second) => first.distance - second.distance)
    .map(({address}) => address);
  return [...new Set([...knownAddresses, ...sortedAddresses])];
}
