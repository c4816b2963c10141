import {Buffer} from 'buffer';

export const SECURITY_TYPES = ['WPA', 'WEP', 'OPEN'];
export const MAX_SSID_BYTES = 32;

const MIN_WPA_LENGTH = 8;
const MAX_WPA_LENGTH = 63;
const WPA_HEX_KEY_PATTERN = /^[0-9a-f]{64}$/i;
const WEP_KEY_PATTERN = /^(.{5}|.{13}|[0-9a-f]{10}|[0-9a-f]{26})$/i;
const NON_PRINTABLE_ASCII_PATTERN = /[^ -~]/;
// Control characters, the no-break space, the soft hyphen, the zero-width space and direction
// marks. The joiners U+200C and U+200D are excluded, since emoji and some scripts need them.
const INVISIBLE_CHARACTER_PATTERN =
  /[\p{Cc}\u00a0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/u;

export function countSsidBytes(ssid) {
  return Buffer.byteLength(ssid);
}

function validateSsid(ssid) {
  const length = countSsidBytes(ssid);
  if (length === 0) {
    return {code: 'nameRequired'};
  }
  return length > MAX_SSID_BYTES ? {code: 'nameTooLong', length} : null;
}

/** Returns `null`, or an error `{code, length?, position?}` that holds no part of `password`. */
export function validatePassword(security, password) {
  if (security === 'OPEN') {
    return null;
  }
  if (!password) {
    return {code: 'passwordRequired'};
  }
  const invalidIndex = password.search(NON_PRINTABLE_ASCII_PATTERN);
  if (invalidIndex >= 0) {
    return {code: 'passwordCharacter', position: invalidIndex + 1};
  }
  const {length} = password;
  if (security === 'WEP') {
    return WEP_KEY_PATTERN.test(password) ? null : {code: 'wepLength', length};
  }
  if (length < MIN_WPA_LENGTH) {
    return {code: 'wpaTooShort', length};
  }
  if (length > MAX_WPA_LENGTH && !WPA_HEX_KEY_PATTERN.test(password)) {
    return {code: 'wpaTooLong', length};
  }
  return null;
}

export function validateNetwork({ssid, security, password}) {
  const ssidError = validateSsid(ssid);
  const passwordError = validatePassword(security, password);
  return {ssidError, passwordError, isValid: !ssidError && !passwordError};
}

export function hasOuterSpace(text) {
  return text !== text.trim();
}

export function hasInvisibleCharacter(text) {
  return INVISIBLE_CHARACTER_PATTERN.test(text);
}
