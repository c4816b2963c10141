// Each validator returns the parsed value, or `{errorCode}` as `validateHostInput` does.
import ipaddr from 'ipaddr.js';
import {getDomain} from 'tldts';

import {CodedError} from '../errors';
import {MAX_INPUT_LENGTH, validateHostInput} from '../hostInput';
import {normalizeTypedText} from '../textInput';

const DEFAULT_WEB_PORTS = [null, 80, 443];
// Matches `user@host`, `mailto:user@host?query` and `Display Name <user@host>`.
const EMAIL_ADDRESS_PATTERN = /^(?:[^<]*<)?[^\s@/?<]*@([^@>?]*)(?:>|\?.*)?$/;
const UNSAFE_PATH_CHARACTERS = /[^\w\-.~!$&'()*+,;=:@/?%]+|%(?![\da-f]{2})/gi;
// `encodeURIComponent` throws on a lone surrogate.
const WELL_FORMED_TEXT_PATTERN =
  /^(?:[^\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff])*$/;

function validateDomainInput(text) {
  const {host, errorCode} = validateHostInput(text);
  if (errorCode) {
    return {errorCode};
  }
  if (ipaddr.isValid(host)) {
    return {errorCode: 'ipAddress'};
  }
  return host.includes('.') ? {domain: host} : {errorCode: 'incompleteDomain'};
}

/** Returns the `{domain}` that a registry holds: `www.example.co.uk` gives `example.co.uk`. */
export function validateRegistrableDomainInput(text) {
  const result = validateDomainInput(text);
  if (result.errorCode) {
    return result;
  }
  const domain = getDomain(result.domain);
  return domain ? {domain} : {errorCode: 'incompleteDomain'};
}

/** Returns the part after the `@` if `text` is an email address, or `undefined`. */
function readEmailHost(text) {
  return text.length > MAX_INPUT_LENGTH
    ? undefined
    : EMAIL_ADDRESS_PATTERN.exec(normalizeTypedText(text))?.[1];
}

/** Returns the `{domain}` of a typed host or email address. */
export function validateMailDomainInput(text) {
  const emailHost = readEmailHost(text);
  return emailHost === ''
    ? {errorCode: 'incompleteDomain'}
    : validateDomainInput(emailHost ?? text);
}

/** Also drops the `www.` of a typed website, whose mail records are on the parent domain. */
export function validateMailFieldInput(text) {
  const result = validateMailDomainInput(text);
  if (result.errorCode || readEmailHost(text)) {
    return result;
  }
  return {domain: result.domain.replace(/^www\.(?=.+\.)/, '')};
}

/** Returns an HTTPS `{url}` whatever scheme was typed, since release builds block cleartext. */
export function validateUrlInput(text) {
  const {host, port, path, errorCode} = validateHostInput(text);
  if (errorCode) {
    return {errorCode};
  }
  // Words pasted after a link must not be sent to the site as part of its path.
  if (/\s/.test(path)) {
    return {errorCode: 'containsSpace'};
  }
  if (!WELL_FORMED_TEXT_PATTERN.test(path)) {
    return {errorCode: 'invalidCharacter'};
  }
  const urlHost = host.includes(':') ? `[${host}]` : host;
  const urlPort = DEFAULT_WEB_PORTS.includes(port) ? '' : `:${port}`;
  const urlPath = path
    .replace(/^[/\\]?/, '/')
    .replace(UNSAFE_PATH_CHARACTERS, encodeURIComponent);
  return {url: `https://${urlHost}${urlPort}${urlPath}`};
}

/** Returns what `validate` reads from `text`, or throws `invalidInput`. */
export function requireValidInput(validate, text) {
  const result = validate(text);
  if (result.errorCode) {
    throw new CodedError(
      'invalidInput',
      `text was refused with errorCode=${result.errorCode}`,
    );
  }
  return result;
}
