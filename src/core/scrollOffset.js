/** Returns the offset nearest to `offset` that shows `top` to `bottom`, or `top` if both do not fit. */
export function getNearestScrollOffset({offset, viewportHeight, top, bottom}) {
  return Math.min(top, Math.max(offset, bottom - viewportHeight));
}
