export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;

// The symbols exclude quotes, the backslash and the space, which some routers' forms mishandle.
export const CHARACTER_SETS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@_',
};

const LOOK_ALIKE_PATTERN = /[0Oo1Il]/g;
const BYTE_VALUE_COUNT = 256;

/** Returns `length` characters drawn uniformly from `alphabet`. */
function drawCharacters(alphabet, length) {
  // Bytes at or above this bound would favour the start of the alphabet.
  const byteBound = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
  const characters = [];
  while (characters.length < length) {
    for (const byte of crypto.getRandomValues(new Uint8Array(length))) {
      if (byte < byteBound) {
        characters.push(alphabet[byte % alphabet.length]);
      }
    }
  }
  return characters.slice(0, length);
}

/**
 * Returns a password with at least one character from each of `setNames`.
 * Redrawing until that holds keeps every such password equally likely.
 */
export function generatePassword({length, setNames, avoidsLookAlikes}) {
  if (!(length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH)) {
    throw new RangeError(`length must be from 8 to 64, got ${length}`);
  }
  if (setNames.length === 0) {
    throw new RangeError('setNames must not be empty');
  }
  const sets = setNames.map(name =>
    avoidsLookAlikes
      ? CHARACTER_SETS[name].replace(LOOK_ALIKE_PATTERN, '')
      : CHARACTER_SETS[name],
  );
  while (true) {
    const characters = drawCharacters(sets.join(''), length);
    if (
      sets.every(set => characters.some(character => set.includes(character)))
    ) {
      return characters.join('');
    }
  }
}
