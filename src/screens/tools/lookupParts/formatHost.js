import {toUnicode} from 'punycode/';

/** Shows an international name with its ASCII form, which exposes look-alike letters. */
export function formatHost(host) {
  try {
    const unicodeHost = toUnicode(host);
    return unicodeHost === host ? host : `${unicodeHost} (${host})`;
  } catch {
    // A label can start with xn-- without being Punycode.
    return host;
  }
}
