import {normalizeTypedText} from '../textInput';
import {hasFlag} from './bitFlags';

const MAX_INPUT_LENGTH = 64;
const MULTICAST_BIT = 0x01;
const LOCALLY_ADMINISTERED_BIT = 0x02;
const ZERO_MAC = '00:00:00:00:00:00';

// Includes the dashes that word processors and Japanese keyboards substitute for "-".
const SEPARATOR_PATTERN = /\s*[:\-\u2010-\u2015\u2212\u30fc]\s*/g;

/** Returns six hex pairs separated by ":" or "-" as lower-case colon pairs, or `null`. */
export function parseMacInput(text) {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const mac = normalizedText.replace(SEPARATOR_PATTERN, ':').toLowerCase();
  return /^[0-9a-f]{2}(:[0-9a-f]{2}){5}$/.test(mac) ? mac : null;
}

function getFirstOctet(mac) {
  return parseInt(mac.slice(0, 2), 16);
}

/** Reads a MAC that a device announced, with or without separators. Returns `null` unless it can identify an interface. */
export function parseAnnouncedMac(text = '') {
  const mac = parseMacInput(
    /^[0-9a-f]{12}$/i.test(text) ? text.match(/../g).join(':') : text,
  );
  const isUnicast =
    mac && mac !== ZERO_MAC && !hasFlag(getFirstOctet(mac), MULTICAST_BIT);
  return isUnicast ? mac : null;
}

export function isRandomizedMac(mac) {
  return hasFlag(getFirstOctet(mac), LOCALLY_ADMINISTERED_BIT);
}
