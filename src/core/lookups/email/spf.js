// Sender Policy Framework, RFC 7208.
import ipaddr from 'ipaddr.js';

const PRESENT_POINTS = 30;
const STRICT_POINTS = 10;
const MAX_LOOKUP_COUNT = 10;

const VERSION_PATTERN = /^v=spf1( |$)/i;
const ALL_PATTERN = /^[+?~-]?all$/;
const INCLUDE_PATTERN = /^[+?~-]?include:(.+)$/;
const REDIRECT_PATTERN = /^redirect=(.+)$/;
const LOOKUP_MECHANISM_PATTERN = /^[+?~-]?(include|a|mx|ptr|exists)([:/]|$)/;
const IP_MECHANISM_PATTERN = /^[+?~-]?ip([46]):([\da-f:.]+)(?:\/(\d+))?$/;
const OTHER_TERM_PATTERNS = [
  ALL_PATTERN,
  /^[+?~-]?(include|exists):.+$/,
  /^[+?~-]?(a|mx|ptr)([:/].+)?$/,
  /^[a-z][\w.-]*=.*$/,
];

function isValidTerm(term) {
  const ipMatch = IP_MECHANISM_PATTERN.exec(term);
  if (!ipMatch) {
    return OTHER_TERM_PATTERNS.some(pattern => pattern.test(term));
  }
  const [, ipVersion, address, prefixLength = 0] = ipMatch;
  return ipVersion === '4'
    ? ipaddr.IPv4.isValidFourPartDecimal(address) && Number(prefixLength) <= 32
    : ipaddr.IPv6.isValid(address) && Number(prefixLength) <= 128;
}

function findTargets(terms, pattern) {
  return terms.flatMap(term => pattern.exec(term)?.[1] ?? []);
}

/** A macro expands for each message, so its name cannot be queried in advance. */
function hasMacro(target) {
  return target.includes('%');
}

function parseSpfRecord(text) {
  const terms = text.toLowerCase().trim().split(/\s+/).slice(1);
  const allIndex = terms.findIndex(term => ALL_PATTERN.test(term));
  // A receiver stops at the first `all`, and then ignores `redirect` too.
  const activeTerms = allIndex === -1 ? terms : terms.slice(0, allIndex);
  const redirectTargets = findTargets(terms, REDIRECT_PATTERN);
  const redirectTarget = allIndex === -1 ? redirectTargets[0] : undefined;
  const lookupMechanisms = activeTerms.filter(term =>
    LOOKUP_MECHANISM_PATTERN.test(term),
  );
  return {
    text,
    allTerm: terms[allIndex],
    redirectTarget,
    includeTargets: findTargets(activeTerms, INCLUDE_PATTERN),
    lookupCount: lookupMechanisms.length + (redirectTarget ? 1 : 0),
    hasSyntaxError: redirectTargets.length > 1 || !terms.every(isValidTerm),
  };
}

async function querySpfRecords(queryTxt, name) {
  const texts = await queryTxt(name);
  return texts.filter(text => VERSION_PATTERN.test(text)).map(parseSpfRecord);
}

/** Resolves `firstRecord` and its redirects. The last keeps a `redirectTarget` only if it cannot be followed. */
async function followRedirects(queryTxt, firstRecord) {
  const chain = [firstRecord];
  let target = firstRecord.redirectTarget;
  while (target && !hasMacro(target) && chain.length <= MAX_LOOKUP_COUNT) {
    const records = await querySpfRecords(queryTxt, target);
    const isLoop = chain.some(({text}) => text === records[0]?.text);
    if (records.length !== 1 || isLoop) {
      break;
    }
    chain.push(records[0]);
    target = records[0].redirectTarget;
  }
  return chain;
}

/** Follows the includes of `records`. Resolves `tooManyLookups`, `brokenInclude` or `null`. */
async function findLookupError(queryTxt, records, previousCount = 0) {
  if (records.length === 0) {
    return null;
  }
  const lookupCount = records.reduce(
    (total, record) => total + record.lookupCount,
    previousCount,
  );
  if (lookupCount > MAX_LOOKUP_COUNT) {
    return 'tooManyLookups';
  }
  const queries = records
    .flatMap(record => record.includeTargets)
    .filter(target => !hasMacro(target))
    // Includes earn no points, so one whose query fails is skipped.
    .map(target => querySpfRecords(queryTxt, target).catch(() => null));
  const answers = (await Promise.all(queries)).filter(Boolean);
  return answers.every(answer => answer.length === 1)
    ? findLookupError(queryTxt, answers.flat(), lookupCount)
    : 'brokenInclude';
}

function isStrict({allTerm}) {
  return allTerm === '-all' || allTerm === '~all';
}

function getFinding(chain, lookupError) {
  const finalRecord = chain.at(-1);
  if (finalRecord.redirectTarget) {
    return hasMacro(finalRecord.redirectTarget)
      ? 'macroRedirect'
      : 'brokenRedirect';
  }
  if (chain.some(record => record.hasSyntaxError)) {
    return 'syntaxError';
  }
  return lookupError ?? (isStrict(finalRecord) ? 'valid' : 'permissive');
}

function createPart({finding, records, points = 0, sourceDomain = null}) {
  return {
    id: 'spf',
    finding,
    points,
    maxPoints: PRESENT_POINTS + STRICT_POINTS,
    records: records.map(record => record.text),
    sourceDomain,
  };
}

/** Scores the SPF policy of `domain`. `queryTxt(name)` resolves a name's TXT records. */
export async function checkSpf(queryTxt, domain) {
  const records = await querySpfRecords(queryTxt, domain);
  if (records.length !== 1) {
    const finding = records.length === 0 ? 'missing' : 'duplicate';
    return createPart({finding, records});
  }
  const chain = await followRedirects(queryTxt, records[0]);
  return createPart({
    finding: getFinding(chain, await findLookupError(queryTxt, chain)),
    records: chain,
    points: PRESENT_POINTS + (isStrict(chain.at(-1)) ? STRICT_POINTS : 0),
    sourceDomain: chain.at(-2)?.redirectTarget,
  });
}
