const PAYLOAD_TYPES = {WPA: 'WPA', WEP: 'WEP', OPEN: 'nopass'};

// The capacity of the largest QR code.
const MAX_PAYLOAD_LENGTH = 7089;

// `\s` also matches a byte order mark.
const PREFIX_PATTERN = /^\s*WIFI:/i;
const FIELD_PATTERN = /(?:\\[\s\S]?|[^\\;])+/g;
const KEY_VALUE_PATTERN = /^\s*([a-z0-9]+):([\s\S]*)$/i;
const QUOTED_HEX_PATTERN = /^"([0-9a-f]+)"$/i;
const TRAILING_CONTROL_PATTERN = /\p{Cc}+$/u;

function escapeValue(value) {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

function unescapeValue(escapedValue) {
  return escapedValue
    .replace(QUOTED_HEX_PATTERN, '$1')
    .replace(/\\([\s\S])/g, '$1');
}

export function buildWifiPayload({ssid, security, password, hidden}) {
  const fields = [`T:${PAYLOAD_TYPES[security]}`, `S:${escapeValue(ssid)}`];
  if (security !== 'OPEN') {
    fields.push(`P:${escapeValue(password)}`);
  }
  if (hidden) {
    fields.push('H:true');
  }
  return `WIFI:${fields.join(';')};;`;
}

/** Returns the first value of each upper-cased key in `body`. */
function parseFields(body) {
  const fields = {};
  for (const field of body.match(FIELD_PATTERN) ?? []) {
    const [, key, escapedValue] = KEY_VALUE_PATTERN.exec(field) ?? [];
    if (key) {
      fields[key.toUpperCase()] ??= unescapeValue(escapedValue);
    }
  }
  return fields;
}

function getSecurity({T: type = '', P: password, E: eapMethod}) {
  if (eapMethod || /EAP|ENTERPRISE|802\.?1X/i.test(type)) {
    return 'ENTERPRISE';
  }
  if (/WPA|SAE/i.test(type)) {
    return 'WPA';
  }
  if (/WEP/i.test(type)) {
    return 'WEP';
  }
  return password && !/nopass|none|open/i.test(type) ? 'WPA' : 'OPEN';
}

/** Returns `{ssid, security, password, hidden}`, or `null` when `text` is not a Wi-Fi code. */
export function parseWifiPayload(text) {
  if (text.length > MAX_PAYLOAD_LENGTH || !PREFIX_PATTERN.test(text)) {
    return null;
  }
  const fields = parseFields(
    text.replace(PREFIX_PATTERN, '').replace(TRAILING_CONTROL_PATTERN, ''),
  );
  if (!fields.S) {
    return null;
  }
  const security = getSecurity(fields);
  return {
    ssid: fields.S,
    security,
    password: security !== 'OPEN' && fields.P ? fields.P : null,
    hidden: /^true$/i.test(fields.H ?? ''),
  };
}
