// Each validator returns `{value}`, which is `null` for blank text, or `{errorCode}` with its details.
import ipaddr from 'ipaddr.js';

import {MAX_NAME_LENGTH} from '../lan/announcedText';
import {parseMacInput} from '../lan/macAddress';
import {normalizeTypedText} from '../textInput';

const MAX_ADDRESS_INPUT_LENGTH = 64;

export function validateDeviceName(text) {
  const name = text.trim().replace(/\s+/g, ' ');
  if ([...name].length > MAX_NAME_LENGTH) {
    return {errorCode: 'nameTooLong', maxLength: MAX_NAME_LENGTH};
  }
  return {value: name || null};
}

export function validateMac(text) {
  if (text.trim() === '') {
    return {value: null};
  }
  const mac = parseMacInput(text);
  return mac ? {value: mac} : {errorCode: 'invalidMac'};
}

export function validateRequiredMac(text) {
  const result = validateMac(text);
  return result.value === null ? {errorCode: 'emptyMac'} : result;
}

export function validateBroadcastAddress(text) {
  if (text.length > MAX_ADDRESS_INPUT_LENGTH) {
    return {errorCode: 'invalidBroadcastAddress'};
  }
  // A decimal keypad has a comma instead of a full stop in German, Spanish and French.
  const address = normalizeTypedText(text).replace(/,/g, '.');
  if (address === '') {
    return {value: null};
  }
  return ipaddr.IPv4.isValidFourPartDecimal(address)
    ? {value: address}
    : {errorCode: 'invalidBroadcastAddress'};
}
