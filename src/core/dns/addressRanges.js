import ipaddr from 'ipaddr.js';

const NULL_RANGES = ['unspecified', 'loopback'];
const PRIVATE_RANGES = [
  'private',
  'uniqueLocal',
  'linkLocal',
  'carrierGradeNat',
];

/** An IPv4-mapped address counts as IPv4. */
export function isIpv6Address(address) {
  return ipaddr.process(address).kind() === 'ipv6';
}

/** Whether `address` never leaves the phone, as with `0.0.0.0`, `127.0.0.1` and `::`. */
export function isNullAddress(address) {
  return NULL_RANGES.includes(ipaddr.process(address).range());
}

export function isPrivateAddress(address) {
  return PRIVATE_RANGES.includes(ipaddr.process(address).range());
}

export function isPublicAddress(address) {
  return !isNullAddress(address) && !isPrivateAddress(address);
}
