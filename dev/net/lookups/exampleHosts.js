const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns `expired` for `expired.example` and its subdomains, and `undefined` outside `.example`. */
export function getExampleName(host) {
  return /([^.]+)\.example$/.exec(host)?.[1];
}

/** Simulated records are dated relative to the present, so they never go stale. */
export function getDateAfterDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS);
}
