import {IPv4} from 'ipaddr.js';

const LINK_SCOPED_RANGES = ['broadcast', 'multicast'];

/**
 * Returns whether packets for `host` must leave through Wi-Fi. Android otherwise
 * sends them over cellular when the Wi-Fi network has no internet access.
 */
export function isWifiDestination(host, wifi) {
  if (!wifi || !IPv4.isValidFourPartDecimal(host)) {
    return false;
  }
  const address = IPv4.parse(host);
  const prefixLength = IPv4.parse(wifi.subnetMask).prefixLengthFromSubnetMask();
  return (
    LINK_SCOPED_RANGES.includes(address.range()) ||
    address.match(IPv4.parse(wifi.ip), prefixLength)
  );
}
