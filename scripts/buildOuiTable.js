// Regenerates src/data/ouiTable.json from the oui-data package. See src/core/lan/macVendor.js for the format.
require('@babel/register');

const fs = require('node:fs');
const path = require('node:path');

const registrations = require('oui-data');

const {shortenVendorName} = require('../src/core/lan/vendorName');

const OUTPUT_PATH = path.join(__dirname, '../src/data/ouiTable.json');
const ANONYMOUS_REGISTRANTS = ['IEEE Registration Authority', 'Private'];

/** Hermes stores a string at two bytes a character if any character is outside ASCII. */
function convertToAscii(text) {
  return text
    .normalize('NFKD')
    .replace(/ß/g, 'ss')
    .replace(/æ/g, 'ae')
    .replace(/ø/g, 'o')
    .replace(/\s/g, ' ')
    .replace(/[^ -~]/g, '');
}

/** Returns a map from first octet to a map from vendor to the rest of each prefix. */
function groupPrefixes() {
  const groups = new Map();
  for (const prefix of Object.keys(registrations).sort()) {
    const [registrant] = registrations[prefix].split('\n');
    const vendor = shortenVendorName(convertToAscii(registrant));
    if (vendor === '' || ANONYMOUS_REGISTRANTS.includes(registrant)) {
      continue;
    }
    const firstOctet = prefix.slice(0, 2).toLowerCase();
    const suffixesByVendor = groups.get(firstOctet) ?? new Map();
    const suffixes = suffixesByVendor.get(vendor) ?? [];
    suffixesByVendor.set(vendor, [...suffixes, prefix.slice(2).toLowerCase()]);
    groups.set(firstOctet, suffixesByVendor);
  }
  return groups;
}

function formatEntries(suffixesByVendor) {
  return [...suffixesByVendor]
    .map(([vendor, suffixes]) => `;${vendor},${suffixes.join(',')},`)
    .join('');
}

const ouiTable = Object.fromEntries(
  [...groupPrefixes()].map(([firstOctet, suffixesByVendor]) => [
    firstOctet,
    formatEntries(suffixesByVendor),
  ]),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(ouiTable, null, 2)}\n`);
