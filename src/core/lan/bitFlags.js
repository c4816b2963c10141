export function hasFlag(flags, mask) {
  // eslint-disable-next-line no-bitwise
  return (flags & mask) !== 0;
}
