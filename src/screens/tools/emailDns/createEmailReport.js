import {formatHost} from '../lookupParts/formatHost';
import {getScoreVerdict} from '../lookupParts/scoreVerdict';

const PASSING_FINDINGS = ['valid', 'nullMx'];
const MAX_INLINE_RECORD_LENGTH = 48;

// Safe to publish unchanged: p=none only observes. An SPF or MX value depends on the mail provider.
const FIRST_DMARC_RECORD = 'v=DMARC1; p=none';

function needsFix({finding}) {
  return !PASSING_FINDINGS.includes(finding);
}

function getTone(part) {
  if (part.points === 0) {
    return 'error';
  }
  return needsFix(part) ? 'warning' : 'success';
}

function getNote(t, {finding, sourceDomain}) {
  if (finding === 'nullMx') {
    return t('lookups:emailDns.nullMx');
  }
  return (
    sourceDomain && t('lookups:emailDns.inherited', {domain: sourceDomain})
  );
}

/** A short record fits in the row; a longer one gets a block of its own below it. */
function getRecordFields(t, {id, records}) {
  const text = records.join('\n');
  return text.length > MAX_INLINE_RECORD_LENGTH
    ? {subtitle: t(`lookups:emailDns.purposes.${id}`), value: text}
    : {subtitle: text || t('lookups:emailDns.noRecord')};
}

function createCheck(t, part) {
  return {
    id: part.id,
    tone: getTone(part),
    title: part.id.toUpperCase(),
    ...getRecordFields(t, part),
    status: `${part.points}/${part.maxPoints}`,
    note: getNote(t, part),
  };
}

function createFix(t, {id, finding}, domain) {
  return {
    id,
    title: id.toUpperCase(),
    message: t(`lookups:emailDns.fixes.${id}.${finding}`, {domain}),
    example:
      id === 'dmarc' && finding === 'missing' ? FIRST_DMARC_RECORD : null,
  };
}

export function createEmailReport({domain, domainExists, score, parts}, {t}) {
  const subject = formatHost(domain);
  if (!domainExists) {
    return {
      verdict: {
        tone: 'warning',
        icon: 'search-off',
        title: t('lookups:emailDns.noDomain.title'),
        message: t('lookups:emailDns.noDomain.message', {domain: subject}),
      },
    };
  }
  const fixes = parts.filter(needsFix).map(part => createFix(t, part, domain));
  return {
    subject,
    score,
    verdict: {
      ...getScoreVerdict(t, {score, fixes}),
      message: t(`lookups:emailDns.summaries.${fixes[0]?.id ?? 'complete'}`),
    },
    checks: parts.map(part => createCheck(t, part)),
    fixes,
  };
}
