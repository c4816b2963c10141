/** Returns `durationMs` in whole milliseconds. An answer never reads as 0 ms. */
export function formatMilliseconds(t, durationMs) {
  return t('diagnosis:milliseconds', {
    value: Math.max(1, Math.round(durationMs)),
  });
}
