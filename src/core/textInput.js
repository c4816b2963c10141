// Soft hyphen, zero-width characters and direction marks, which come along with pasted text.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/**
 * Cleans a typed or pasted address: full-width characters become ASCII and
 * outer spaces are removed. Never apply it to a Wi-Fi name or password.
 */
export function normalizeTypedText(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/。/g, '.')
    .trim();
}

/** Returns `text` in a form that matches regardless of case, accents, width and hyphens. */
export function normalizeSearchText(text) {
  return normalizeTypedText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u2010-]/g, '')
    .toLowerCase();
}
