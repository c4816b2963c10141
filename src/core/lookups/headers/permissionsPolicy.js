// The header is a structured dictionary (RFC 8941), such as `camera=(), usb=(self)`.
const ITEM = '(?:""|\\?[01]|-?\\d+(?:\\.\\d+)?|[a-z*][\\w!#$%&\'*+.^`|~:/-]*)';
const KEY = '[a-z*][a-z\\d_.*-]*';
const ALLOWLIST = `${ITEM}|\\( *(?:${ITEM}(?: +${ITEM})* *)?\\)`;
const MEMBER_PATTERN = new RegExp(
  `^(${KEY})(?:=(${ALLOWLIST}))?(?:; *${KEY}(?:=${ITEM})?)*$`,
);

/** Returns each feature's allowlist, or `[]` if a syntax error makes a browser drop the header. */
export function parseAllowlists(value) {
  const matches = value
    // A quoted origin may contain a comma or an asterisk; its text is not needed.
    .replace(/"[^"]*"/g, '""')
    .split(',')
    .map(member => MEMBER_PATTERN.exec(member.trim()));
  if (matches.includes(null)) {
    return [];
  }
  // The last allowlist of a repeated feature replaces the others.
  const allowlistsByFeature = new Map(
    matches.map(([, feature, allowlist]) => [feature, allowlist]),
  );
  return [...allowlistsByFeature.values()].filter(Boolean);
}
