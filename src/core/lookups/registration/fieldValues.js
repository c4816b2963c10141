// Cleans the values that RDAP and WHOIS replies have in common.
import moment from 'moment';

const ZONED_TIME_PATTERN =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/;

// Each pattern captures three parts in the order of its `format`.
const DATE_LAYOUTS = [
  {pattern: /\b(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)/, format: 'YYYY M D'},
  {pattern: /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4})\b/, format: 'D M YYYY'},
  {pattern: /^(\d{4})(\d\d)(\d\d)\b/, format: 'YYYY M D'},
  {pattern: /\b(\d{4})-([a-z]{3})-(\d\d)\b/i, format: 'YYYY MMM D'},
  {
    pattern: /\b(\d\d?)(?:st|nd|rd|th)?[- ]([a-z]{3})[a-z]*[- ](\d{4})\b/i,
    format: 'D MMM YYYY',
  },
  {
    pattern: /\b([a-z]{3})[a-z]* +(\d\d?),? (?:[\d:]{8} )?(\d{4})\b/i,
    format: 'MMM D YYYY',
  },
];

const REDACTION_PATTERN =
  /redacted|not disclosed|not shown|withheld|data protected|^(hidden|n\/a|-+)$|^visit /i;
const LEADING_HOST_PATTERN =
  /^(?:[\w-]+\.)+[a-z][a-z\d-]+(?=\.?(?:$|[\s,([]))/i;

/**
 * Returns `text` as ISO 8601, or `null`. The time is kept only if its zone is
 * stated, so that no reader moves a registry's date to another day.
 */
export function parseRegistryDate(text) {
  const timeText = text.replace(/ \(UTC\+(\d)\)$/, '+0$1:00');
  if (ZONED_TIME_PATTERN.test(timeText)) {
    const time = moment.parseZone(timeText, moment.ISO_8601, 'en');
    return time.isValid() ? time.format() : null;
  }
  const layout = DATE_LAYOUTS.find(({pattern}) => pattern.test(text));
  if (!layout) {
    return null;
  }
  const dateText = layout.pattern.exec(text).slice(1).join(' ');
  const date = moment.utc(dateText, layout.format, 'en');
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/** Returns the first of `values` that is neither empty nor a privacy placeholder. */
export function findDisclosedValue(values) {
  return values.find(value => value && !REDACTION_PATTERN.test(value)) ?? null;
}

/** Returns the lower-case host name that `text` starts with, if any. */
export function readLeadingHost(text) {
  return LEADING_HOST_PATTERN.exec(text)?.[0].toLowerCase();
}

/** Drops the addresses that follow a name, and the repeats that they cause. */
export function normalizeNameServers(values) {
  return [...new Set(values.flatMap(value => readLeadingHost(value) ?? []))];
}
