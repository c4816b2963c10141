import {Buffer} from 'buffer';

export const SSDP_GROUP = '239.255.255.250';
export const SSDP_PORT = 1900;

const HTTP_PORT = 80;
const MAX_PORT = 65535;

// The path excludes spaces and control characters, because it goes into a request line.
const LOCATION_PATTERN = /^http:\/\/([\d.]+)(?::(\d+))?(\/[!-~]{0,512})?$/i;

export function buildSearchRequest() {
  const lines = [
    'M-SEARCH * HTTP/1.1',
    `HOST: ${SSDP_GROUP}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    'MX: 1',
    'ST: upnp:rootdevice',
  ];
  return Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
}

export function hasOkStatus(responseText) {
  return /^HTTP\/1\.[01] 200\b/i.test(responseText);
}

/** Returns the identifier in a USN header or UDN element, or `null`. */
export function parseUpnpId(text) {
  const match = /^uuid:([\w.-]{1,128})(::|$)/i.exec(text ?? '');
  return match ? match[1].toLowerCase() : null;
}

function getHeader(responseText, headerName) {
  // A header without its line ending was truncated.
  const pattern = new RegExp(`^${headerName}:(.*)\\r?\\n`, 'im');
  return pattern.exec(responseText)?.[1].trim();
}

function parseLocation(url = '') {
  const [, host, portText = HTTP_PORT, path = '/'] =
    LOCATION_PATTERN.exec(url) ?? [];
  const port = Number(portText);
  return host && port >= 1 && port <= MAX_PORT ? {host, port, path} : null;
}

/**
 * Returns `{upnpId, location}`, or `null` if `data` is not a search response.
 * `location` is `{host, port, path}`, or `null` unless it is an HTTP URL with an IPv4 host.
 */
export function parseSearchReply(data) {
  const text = data.toString();
  const usn = getHeader(text, 'USN');
  const url = getHeader(text, 'LOCATION');
  if (!hasOkStatus(text) || !(usn || url)) {
    return null;
  }
  return {upnpId: parseUpnpId(usn), location: parseLocation(url)};
}
