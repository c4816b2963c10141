// DMARC policy discovery and evaluation, RFC 9989.
import {getDomain} from 'tldts';

const PRESENT_POINTS = 20;
const ENFORCING_POINTS = 10;
const MAX_PARENT_COUNT = 7;

const VERSION_PATTERN = /^[vV]\s*=\s*DMARC1\s*(;|$)/;
const POLICIES = ['none', 'quarantine', 'reject'];

function parseTags(text) {
  return Object.fromEntries(
    text
      .toLowerCase()
      .split(';')
      .map(tag => tag.split('=').map(part => part.trim())),
  );
}

async function queryDmarcRecords(queryTxt, domain) {
  const texts = await queryTxt(`_dmarc.${domain}`);
  return texts
    .filter(text => VERSION_PATTERN.test(text))
    .map(text => ({domain, text, tags: parseTags(text)}));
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

function scoreRecord({tags}, {isInherited, domainExists}) {
  const policy = getPolicy(tags, {isInherited, domainExists});
  if (policy === null) {
    return {finding: 'invalid', points: 0};
  }
  if (policy === 'none') {
    const isSubdomainPolicy = isInherited && tags.sp === 'none';
    return {
      finding: isSubdomainPolicy ? 'subdomainMonitorOnly' : 'monitorOnly',
      points: PRESENT_POINTS,
    };
  }
  const isPartial = tags.t === 'y' || parseInt(tags.pct, 10) < 100;
  return {
    finding: isPartial ? 'partial' : 'valid',
    points: PRESENT_POINTS + ENFORCING_POINTS,
  };
}

/** Scores the result of `findDmarcRecord`. */
export function evaluateDmarc({record, duplicates}, {domain, domainExists}) {
  const part = {id: 'dmarc', maxPoints: PRESENT_POINTS + ENFORCING_POINTS};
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
  return {
    ...part,
    ...scoreRecord(record, {isInherited, domainExists}),
    records: [record.text],
    sourceDomain: isInherited ? record.domain : null,
  };
}
