import {
  parsePolicies,
  restrictsFraming,
  restrictsScripts,
} from './contentSecurityPolicy';
import {parseAllowlists} from './permissionsPolicy';

const MIN_STRONG_MAX_AGE_SECONDS = 180 * 24 * 60 * 60;
const SAFE_REFERRER_POLICIES = [
  'no-referrer',
  'same-origin',
  'strict-origin',
  'strict-origin-when-cross-origin',
];
const REFERRER_POLICIES = [
  ...SAFE_REFERRER_POLICIES,
  'no-referrer-when-downgrade',
  'origin',
  'origin-when-cross-origin',
  'unsafe-url',
];

const VALID = {grade: 'strong', finding: 'valid'};
const MISSING = {grade: 'absent', finding: 'missing'};
const INVALID = {grade: 'absent', finding: 'invalid'};
const DISABLED = {grade: 'absent', finding: 'disabled'};

/** A header that was sent more than once arrives joined by commas. */
function splitValues(value) {
  return value.split(',').map(part => part.trim());
}

// RFC 6797: only the first header counts, and it needs exactly one max-age.
function evaluateHsts(value, {url}) {
  if (value === undefined) {
    return MISSING;
  }
  if (/^http:/i.test(url)) {
    return {grade: 'absent', finding: 'notHttps'};
  }
  const maxAgeDirectives = splitValues(value)[0]
    .split(';')
    .map(directive => directive.trim())
    .filter(directive => /^max-age\s*(=|$)/.test(directive));
  const match = /^max-age\s*=\s*("?)(\d+)\1$/.exec(maxAgeDirectives[0] ?? '');
  if (!match || maxAgeDirectives.length > 1) {
    return INVALID;
  }
  const maxAgeSeconds = Number(match[2]);
  if (maxAgeSeconds === 0) {
    return DISABLED;
  }
  return maxAgeSeconds < MIN_STRONG_MAX_AGE_SECONDS
    ? {grade: 'weak', finding: 'shortMaxAge'}
    : VALID;
}

function evaluateCsp(value, {headers}) {
  if (value === undefined) {
    return 'content-security-policy-report-only' in headers
      ? {grade: 'absent', finding: 'reportOnly'}
      : MISSING;
  }
  const policies = parsePolicies(value);
  if (policies.length === 0) {
    return INVALID;
  }
  // A browser enforces every policy, so one strict policy is enough.
  return policies.some(restrictsScripts)
    ? VALID
    : {grade: 'weak', finding: 'unsafeScripts'};
}

function evaluateFrameOptions(value, {headers}) {
  if (value === undefined) {
    const policies = parsePolicies(headers['content-security-policy'] ?? '');
    return policies.some(restrictsFraming)
      ? {grade: 'absent', finding: 'coveredByCsp'}
      : MISSING;
  }
  const options = new Set(splitValues(value));
  if (!options.has('deny') && !options.has('sameorigin')) {
    return options.has('allowall') ? DISABLED : INVALID;
  }
  // A browser blocks all framing when the values conflict.
  return options.size > 1 ? {grade: 'weak', finding: 'conflicting'} : VALID;
}

function evaluateContentTypeOptions(value) {
  if (value === undefined) {
    return MISSING;
  }
  return splitValues(value)[0] === 'nosniff' ? VALID : INVALID;
}

function evaluateReferrerPolicy(value) {
  if (value === undefined) {
    return MISSING;
  }
  const policy = splitValues(value)
    .filter(token => REFERRER_POLICIES.includes(token))
    .at(-1);
  if (!policy) {
    return INVALID;
  }
  return SAFE_REFERRER_POLICIES.includes(policy)
    ? VALID
    : {grade: 'weak', finding: 'leaksReferrer'};
}

function evaluatePermissionsPolicy(value) {
  if (value === undefined) {
    return MISSING;
  }
  const allowlists = parseAllowlists(value);
  if (allowlists.length === 0) {
    return INVALID;
  }
  return allowlists.every(allowlist => allowlist.includes('*'))
    ? {grade: 'weak', finding: 'allowsAllOrigins'}
    : VALID;
}

/**
 * `evaluate(lowerCaseValue, response)` returns `{grade, finding}`. `grade` is
 * `strong`, `weak` or `absent`, and `finding` says why.
 */
export const HEADER_RULES = [
  {
    id: 'hsts',
    name: 'Strict-Transport-Security',
    recommendedValue: 'max-age=31536000',
    evaluate: evaluateHsts,
  },
  {
    id: 'csp',
    name: 'Content-Security-Policy',
    recommendedValue: "default-src 'self'",
    evaluate: evaluateCsp,
  },
  {
    id: 'frameOptions',
    name: 'X-Frame-Options',
    recommendedValue: 'SAMEORIGIN',
    evaluate: evaluateFrameOptions,
  },
  {
    id: 'contentTypeOptions',
    name: 'X-Content-Type-Options',
    recommendedValue: 'nosniff',
    evaluate: evaluateContentTypeOptions,
  },
  {
    id: 'referrerPolicy',
    name: 'Referrer-Policy',
    recommendedValue: 'strict-origin-when-cross-origin',
    evaluate: evaluateReferrerPolicy,
  },
  {
    id: 'permissionsPolicy',
    name: 'Permissions-Policy',
    recommendedValue: 'camera=(), microphone=(), geolocation=()',
    evaluate: evaluatePermissionsPolicy,
  },
];
