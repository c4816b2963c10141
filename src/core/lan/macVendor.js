import {isRandomizedMac, parseAnnouncedMac} from './macAddress';

// Hex digits in the IEEE's MA-S, MA-M and MA-L assignments, most specific first.
const PREFIX_LENGTHS = [9, 7, 6];

/**
 * The table maps a first octet to a string of `;Vendor,suffix,suffix,` entries,
 * where a suffix is the rest of an assigned prefix. Searching it needs no parsing.
 */
function findVendor(prefix) {
  // Required here so that the table is evaluated at the first lookup, not at launch.
  const ouiTable = require('../../data/ouiTable.json');
  const entries = ouiTable[prefix.slice(0, 2)] ?? '';
  const suffixIndex = entries.indexOf(`,${prefix.slice(2)},`);
  if (suffixIndex === -1) {
    return null;
  }
  const vendorIndex = entries.lastIndexOf(';', suffixIndex) + 1;
  return entries.slice(vendorIndex, entries.indexOf(',', vendorIndex));
}

/** Returns the short name of the maker of `mac`, or `null` for an unassigned, randomised or zero MAC. */
export function getMacVendor(mac) {
  const unicastMac = mac && parseAnnouncedMac(mac);
  if (!unicastMac || isRandomizedMac(unicastMac)) {
    return null;
  }
  const digits = unicastMac.replace(/:/g, '');
  const vendors = PREFIX_LENGTHS.map(length =>
    findVendor(digits.slice(0, length)),
  );
  return vendors.find(Boolean) ?? null;
}
