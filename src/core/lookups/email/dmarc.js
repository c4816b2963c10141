// DMARC policy discovery and evaluation: the tree walk of RFC 9989, which here ends
// at the registrable domain.
import {getDomain} from 'tldts';

const POINTS_BY_POLICY = {none: 20, quarantine: 30, reject: 30};
const MAX_PARENT_COUNT = 7;

const VERSION_PATTERN = /^[vV]\s*=\s*DMARC1\s*(;|$)/;
const POLICIES = Object.keys(POINTS_BY_POLICY);

function parseDmarcRecord(text) {
  const entries = text
    .toLowerCase()
    .split(';')
    .filter(tag => tag.trim() !== '')
    .map(tag => tag.split('=').map(part => part.trim()));
  const tags = Object.fromEntries(entries);
  const hasRepeatedTag = Object.keys(tags).length < entries.length;
  const hasUnknownPolicy = [tags.p, tags.sp, tags.np].some(
    policy => policy !== undefined && !POLICIES.includes(policy),
  );
  return {text, tags, hasSyntaxError: hasRepeatedTag || hasUnknownPolicy};
}

async function queryDmarcRecords(queryTxt, domain) {
  const texts = await queryTxt(`_dmarc.${domain}`);
  return texts
    .filter(text => VERSION_PATTERN.test(text))
    .map(text => ({domain, ...parseDmarcRecord(text)}));
}

/** Returns the parents of `domain`, nearest first, ending at its registrable domain. */
function getParentDomains(domain) {
  const registrableDomain =
    getDomain(domain, {allowPrivateDomains: true}) ?? domain;
  const labels = domain.split('.');
  return labels
    .map((_, index) => labels.slice(index + 1).join('.'))
    .filter(parent => parent.length >= registrableDomain.length)
    .slice(-MAX_PARENT_COUNT);
}

/**
 * Resolves `{record, duplicates}`: the record that applies to `domain`, if any,
 * and the records that a receiver discards because they share a name.
 */
export async function findDmarcRecord(queryTxt, domain) {
  const ownRecords = await queryDmarcRecords(queryTxt, domain);
  if (ownRecords.length === 1) {
    return {record: ownRecords[0], duplicates: []};
  }
  const parentAnswers = await Promise.all(
    getParentDomains(domain).map(parent => queryDmarcRecords(queryTxt, parent)),
  );
  const candidates = parentAnswers.filter(({length}) => length === 1).flat();
  return {
    // `psd=n` marks the organisational domain; otherwise the shortest name is it.
    record: candidates.find(({tags}) => tags.psd === 'n') ?? candidates.at(-1),
    duplicates:
      [ownRecords, ...parentAnswers].find(({length}) => length > 1) ?? [],
  };
}

/** Returns the policy that a receiver applies, or `null` if it ignores the record. */
function getPolicy(tags, {isInherited, domainExists}) {
  if (!POLICIES.includes(tags.p)) {
    return tags.rua?.startsWith('mailto:') ? 'none' : null;
  }
  if (!isInherited) {
    return tags.p;
  }
  const overrides = domainExists ? [tags.sp] : [tags.np, tags.sp];
  return overrides.find(policy => POLICIES.includes(policy)) ?? tags.p;
}

function getFinding({tags, hasSyntaxError}, {policy, isInherited}) {
  if (policy === null) {
    return 'invalid';
  }
  if (hasSyntaxError) {
    return 'syntaxError';
  }
  if (policy === 'none') {
    return isInherited && tags.sp === 'none'
      ? 'subdomainMonitorOnly'
      : 'monitorOnly';
  }
  return tags.t === 'y' || parseInt(tags.pct, 10) < 100 ? 'partial' : 'valid';
}

/** Scores the result of `findDmarcRecord`. */
export function evaluateDmarc({record, duplicates}, {domain, domainExists}) {
  const part = {id: 'dmarc', maxPoints: POINTS_BY_POLICY.reject};
  if (!record) {
    return {
      ...part,
      finding: duplicates.length > 0 ? 'duplicate' : 'missing',
      points: 0,
      records: duplicates.map(({text}) => text),
      sourceDomain: null,
    };
  }
  const isInherited = record.domain !== domain;
  const policy = getPolicy(record.tags, {isInherited, domainExists});
  return {
    ...part,
    finding:
      duplicates.length > 0
        ? 'duplicate'
        : getFinding(record, {policy, isInherited}),
    points: POINTS_BY_POLICY[policy] ?? 0,
    records: [record.text],
    sourceDomain: isInherited ? record.domain : null,
  };
}
