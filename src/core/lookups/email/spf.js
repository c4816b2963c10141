// Sender Policy Framework, RFC 7208.
const PRESENT_POINTS = 30;
const STRICT_POINTS = 10;
const MAX_LOOKUP_COUNT = 10;

const VERSION_PATTERN = /^v=spf1( |$)/i;
const ALL_PATTERN = /^[+?~-]?all$/;
const INCLUDE_PATTERN = /^[+?~-]?include:(.+)$/;
const REDIRECT_PATTERN = /^redirect=(.+)$/;
const LOOKUP_MECHANISM_PATTERN = /^[+?~-]?(include|a|mx|ptr|exists)([:/]|$)/;
const VALID_TERM_PATTERNS = [
  ALL_PATTERN,
  /^[+?~-]?(include|exists):.+$/,
  /^[+?~-]?(a|mx|ptr)([:/].+)?$/,
  /^[+?~-]?ip4:\d{1,3}(\.\d{1,3}){3}(\/\d{1,2})?$/,
  /^[+?~-]?ip6:[\da-f:.]+(\/\d{1,3})?$/,
  /^[a-z][\w.-]*=.*$/,
];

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
  const [redirectTarget] =
    allIndex === -1 ? findTargets(terms, REDIRECT_PATTERN) : [];
  const lookupMechanisms = activeTerms.filter(term =>
    LOOKUP_MECHANISM_PATTERN.test(term),
  );
  return {
    text,
    allTerm: terms[allIndex],
    redirectTarget,
    includeTargets: findTargets(activeTerms, INCLUDE_PATTERN),
    lookupCount: lookupMechanisms.length + (redirectTarget ? 1 : 0),
    hasSyntaxError: terms.some(
      term => !VALID_TERM_PATTERNS.some(pattern => pattern.test(term)),
    ),
  };
}

async function querySpfRecords(queryTxt, name) {
  const texts = await queryTxt(name);
  return texts.filter(text => VERSION_PATTERN.test(text)).map(parseSpfRecord);
}

/** Resolves `firstRecord` and its redirects. The last keeps a `redirectTarget` only if that leads nowhere. */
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

/** Counts the lookups of `records` and their includes, until the count passes the limit. */
async function countLookups(queryTxt, records, previousCount = 0) {
  const lookupCount = records.reduce(
    (total, record) => total + record.lookupCount,
    previousCount,
  );
  if (records.length === 0 || lookupCount > MAX_LOOKUP_COUNT) {
    return lookupCount;
  }
  const includedRecords = await Promise.all(
    records
      .flatMap(record => record.includeTargets)
      .filter(target => !hasMacro(target))
      // Includes earn no points, so a failed query only leaves the count lower.
      .map(target => querySpfRecords(queryTxt, target).catch(() => [])),
  );
  return countLookups(queryTxt, includedRecords.flat(), lookupCount);
}

function isStrict({allTerm}) {
  return allTerm === '-all' || allTerm === '~all';
}

function getFinding(chain, lookupCount) {
  const finalRecord = chain.at(-1);
  if (finalRecord.redirectTarget) {
    return hasMacro(finalRecord.redirectTarget)
      ? 'macroRedirect'
      : 'brokenRedirect';
  }
  if (chain.some(record => record.hasSyntaxError)) {
    return 'syntaxError';
  }
  if (lookupCount > MAX_LOOKUP_COUNT) {
    return 'tooManyLookups';
  }
  return isStrict(finalRecord) ? 'valid' : 'permissive';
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
    finding: getFinding(chain, await countLookups(queryTxt, chain)),
    records: chain,
    points: PRESENT_POINTS + (isStrict(chain.at(-1)) ? STRICT_POINTS : 0),
    sourceDomain: chain.at(-2)?.redirectTarget,
  });
}
