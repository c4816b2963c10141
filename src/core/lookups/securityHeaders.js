import {CodedError} from '../errors';
import {assertHttpSuccess, HTTP_TIMEOUT_MS} from '../http';
import {HEADER_RULES} from './headers/headerRules';
import {requireValidInput, validateUrlInput} from './lookupInput';

// A page behind a login still carries the site's own headers.
const RESTRICTED_STATUS_CODES = [401, 403];

/** Returns an absolute `url` unchanged, and reads any other as typed text. */
function getAbsoluteUrl(url) {
  return /^https?:\/\//.test(url)
    ? url
    : requireValidInput(validateUrlInput, url).url;
}

/** Refuses to score an error page, whose headers often come from a proxy. */
function assertScorable(response) {
  const {statusCode} = response;
  if (statusCode === 404) {
    throw new CodedError('pageNotFound', 'url returned statusCode 404');
  }
  if (statusCode >= 400 && !RESTRICTED_STATUS_CODES.includes(statusCode)) {
    assertHttpSuccess(response);
  }
}

/**
 * Scores the response that `url` leads to. Resolves `{score, presentCount,
 * finalUrl, statusCode, isRestricted, headers}`. Each of the six `headers` is
 * `{id, name, value, recommendedValue, grade, finding}`.
 */
export async function checkSecurityHeaders(net, {url, signal}) {
  const response = await net.requestHttp({
    url: getAbsoluteUrl(url),
    // Some sites add their policies only to a response for a browser.
    headers: {Accept: 'text/html,*/*;q=0.8'},
    headersOnly: true,
    timeoutMs: HTTP_TIMEOUT_MS,
    signal,
  });
  assertScorable(response);

  const headers = HEADER_RULES.map(({evaluate, ...header}) => {
    const value = response.headers[header.name.toLowerCase()]?.trim() ?? null;
    return {...header, value, ...evaluate(value?.toLowerCase(), response)};
  });
  const presentCount = headers.filter(({grade}) => grade !== 'absent').length;
  return {
    score: Math.round((100 * presentCount) / headers.length),
    presentCount,
    finalUrl: response.url,
    statusCode: response.statusCode,
    isRestricted: RESTRICTED_STATUS_CODES.includes(response.statusCode),
    headers,
  };
}
