const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a fingerprint or an IPv6 address wrap between its groups. For display only, never for copying. */
export function insertColonBreaks(text) {
  return text.replace(/:(?=[\da-f])/gi, `:${ZERO_WIDTH_SPACE}`);
}
