import ipaddr from 'ipaddr.js';

const MIN_SCAN_PREFIX_LENGTH = 24;
const ADDRESS_BIT_COUNT = 32;

/** A missing or non-contiguous `subnetMask` counts as /24, the usual home network. */
function getPrefixLength(subnetMask) {
  const prefixLength =
    ipaddr.IPv4.isValid(subnetMask) &&
    ipaddr.IPv4.parse(subnetMask).prefixLengthFromSubnetMask();
  return prefixLength || MIN_SCAN_PREFIX_LENGTH;
}

export function getLastOctet(ip) {
  return Number(ip.split('.')[3]);
}

/** Returns the subnet's host addresses in order, limited to the /24 around `ip`. */
export function getScanRange({ip, subnetMask}) {
  const prefixLength = Math.max(
    getPrefixLength(subnetMask),
    MIN_SCAN_PREFIX_LENGTH,
  );
  const network = ipaddr.IPv4.networkAddressFromCIDR(`${ip}/${prefixLength}`);
  const leadingOctets = network.octets.slice(0, 3).join('.');
  const addresses = Array.from(
    {length: 2 ** (ADDRESS_BIT_COUNT - prefixLength)},
    (_, index) => `${leadingOctets}.${network.octets[3] + index}`,
  );
  // In a subnet larger than /24, `ip` itself can end in .0 or .255.
  const isHostAddress = (address, index) =>
    address === ip ||
    addresses.length === 2 ||
    (index > 0 && index < addresses.length - 1);
  return {
    cidr: `${network}/${prefixLength}`,
    addresses: addresses.filter(isHostAddress),
  };
}

/** Returns the directed broadcast address of the whole subnet, whatever its size. */
export function getBroadcastAddress({ip, subnetMask}) {
  const cidr = `${ip}/${getPrefixLength(subnetMask)}`;
  return ipaddr.IPv4.broadcastAddressFromCIDR(cidr).toString();
}
