import moment from 'moment';

const EXPIRY_WARNING_DAYS = 30;

// Matches both spellings of a status: `client hold` in RDAP and `clientHold` in WHOIS.
const MEANING_PATTERNS = {
  active: /^(ok|active|connect|connected)$/i,
  transferLocked: /transfer ?prohibited|AgentChangeLocked/i,
  updateLocked: /update ?prohibited/i,
  deleteLocked: /delete ?prohibited/i,
  suspended: /(client|server) ?hold|suspended/i,
  pendingDelete: /pending ?delete|redemption|quarantine|to be deleted/i,
};

/** Returns the `MEANING_PATTERNS` keys that any of `statuses` has. */
export function getStatusMeanings(statuses) {
  return Object.keys(MEANING_PATTERNS).filter(meaning =>
    statuses.some(status => MEANING_PATTERNS[meaning].test(status)),
  );
}

/** Returns `expiresAt` in epoch milliseconds. A date without a time lasts to the end of its day. */
export function getExpiryTime(expiresAt) {
  const expiry = moment(expiresAt);
  return (expiresAt.includes('T') ? expiry : expiry.endOf('day')).valueOf();
}

/** Returns the `outcome` of a lookup, or the more urgent state of a registered domain. */
export function getDomainVerdict({outcome, statuses, expiresAt}, now) {
  const meanings = getStatusMeanings(statuses);
  const urgentMeaning = ['pendingDelete', 'suspended'].find(meaning =>
    meanings.includes(meaning),
  );
  if (urgentMeaning || !expiresAt) {
    return urgentMeaning ?? outcome;
  }
  const daysLeft = moment(getExpiryTime(expiresAt)).diff(now, 'days', true);
  if (daysLeft < 0) {
    return 'expired';
  }
  return daysLeft < EXPIRY_WARNING_DAYS ? 'expiringSoon' : outcome;
}
