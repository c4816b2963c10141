import ipaddr from 'ipaddr.js';
import {toASCII} from 'punycode/';

import {normalizeTypedText} from './textInput';

export const MAX_INPUT_LENGTH = 2048;
const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65535;

const URL_PATTERN = /^([a-z][a-z0-9+.-]*:\/\/|\/\/)?([^/\\?#]*)([^#]*)/i;
const SCHEME_WITHOUT_COLON_PATTERN = /^https?\/\//i;
const AUTHORITY_PATTERN = /^(?:\[([^\]:]*:[^\]]*)\]|([^:]*))(?::(.*))?$/;
// A Japanese keyboard's hyphen key types U+30FC or U+2212. Beside kana, U+30FC is a letter.
const TYPED_HYPHEN_PATTERN = /([a-z\d])[\u2010\u2212\u30fc](?=[a-z\d])/gi;
const HOST_TEXT_PATTERN = /^[\p{L}\p{M}\p{N}._·・-]+$/u;
const LABEL_PATTERN = /^(?!-)[a-z0-9_-]{0,62}[a-z0-9_]$/;

function splitAuthority(authority) {
  if (ipaddr.IPv6.isValid(authority)) {
    return {hostText: authority};
  }
  const [, bracketedHost, plainHost, portText] =
    AUTHORITY_PATTERN.exec(authority);
  return {hostText: bracketedHost ?? plainHost, portText};
}

function isValidPort(portText) {
  return (
    /^\d+$/.test(portText) &&
    Number(portText) >= 1 &&
    Number(portText) <= MAX_PORT
  );
}

function validateHost(hostText) {
  if (ipaddr.IPv6.isValid(hostText)) {
    return {host: ipaddr.IPv6.parse(hostText).toString()};
  }
  if (!HOST_TEXT_PATTERN.test(hostText)) {
    return {errorCode: hostText === '' ? 'invalidName' : 'invalidCharacter'};
  }
  const host = toASCII(hostText.toLowerCase().replace(/\.$/, ''));
  const labels = host.split('.');
  if (host.length > MAX_HOST_LENGTH) {
    return {errorCode: 'tooLong'};
  }
  if (!labels.every(label => LABEL_PATTERN.test(label))) {
    return {errorCode: 'invalidName'};
  }
  if (
    /^\d+$/.test(labels.at(-1)) &&
    !ipaddr.IPv4.isValidFourPartDecimal(host)
  ) {
    return {errorCode: 'invalidIpAddress'};
  }
  return {host};
}

/**
 * Reads a typed host, `host:port` or URL. Returns `{host, port, path}`, where
 * `path` includes the query, or `{errorCode}` naming why `text` was refused.
 */
export function validateHostInput(text) {
  if (text.length > MAX_INPUT_LENGTH) {
    return {errorCode: 'tooLong'};
  }
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') {
    return {errorCode: 'empty'};
  }
  const [, scheme, authority, path] = URL_PATTERN.exec(normalizedText);
  if (/\s/.test(authority) || /[\r\n]/.test(path)) {
    return {errorCode: 'containsSpace'};
  }
  if (!scheme && authority.includes('@')) {
    return {errorCode: 'emailAddress'};
  }
  const {hostText, portText} = splitAuthority(authority.split('@').at(-1));
  if (portText === '' || SCHEME_WITHOUT_COLON_PATTERN.test(normalizedText)) {
    return {errorCode: 'invalidName'};
  }
  if (portText !== undefined && !isValidPort(portText)) {
    return {errorCode: 'invalidPort'};
  }
  const {host, errorCode} = validateHost(
    hostText.replace(TYPED_HYPHEN_PATTERN, '$1-'),
  );
  if (errorCode) {
    return {errorCode};
  }
  return {host, port: portText ? Number(portText) : null, path};
}

/** Returns `{host, port}` with a lower-case ASCII host, or `null`. */
export function parseHostInput(text) {
  const {host, port, errorCode} = validateHostInput(text);
  return errorCode ? null : {host, port};
}
