const MAX_TEXT_LENGTH = 255;
export const MAX_NAME_LENGTH = 64;

// Control characters, and direction marks that would reorder the text around a name.
const UNPRINTABLE_CHARACTERS =
  /[\p{Cc}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
// Some resolvers answer "bogon" for every private address.
const PLACEHOLDER_NAME =
  /^(bogon|localhost|unknown|none|\(none\)|null|_gateway|\*)$/i;
const TRAILING_IDENTIFIER = /[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}$/i;

/** Returns text from a device as one printable line, or `null` if it is empty, oversized or not a string. */
export function cleanAnnouncedText(text) {
  if (typeof text !== 'string' || text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const line = text.replace(UNPRINTABLE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  return line.trim() || null;
}

/**
 * Returns a readable name for the device at `ip`, or `null`. The address is removed,
 * as in "Hue Bridge (192.168.1.5)", so that the name survives a DHCP change.
 */
export function cleanDeviceName(text, ip) {
  const name = (cleanAnnouncedText(text) ?? '')
    .replace(`(${ip})`, '')
    .replace(ip, '')
    .replace(TRAILING_IDENTIFIER, '')
    .replace(/^[\s-]+|[\s-]+$/g, '');
  if (name === '' || PLACEHOLDER_NAME.test(name)) {
    return null;
  }
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns the first label of `hostName`, or `null` for a name generated from `ip`, such as "ip-192-168-1-5". */
export function getHostLabel(hostName, ip) {
  const numbers = (hostName.match(/\d+/g) ?? []).map(Number);
  const isGenerated = [numbers, [...numbers].reverse()].some(sequence =>
    sequence.join('.').includes(ip),
  );
  return isGenerated ? null : hostName.split('.')[0];
}
