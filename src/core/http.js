import * as v from 'valibot';

import {CodedError} from './errors';

export const HTTP_TIMEOUT_MS = 10000;

const WEB_PAGE_PATTERN = /^\s*(HTTP\/1|<!doctype|<html)/i;

/** Throws `rateLimited` for 429 and `httpError` for any other status but 200. */
export function assertHttpSuccess({statusCode}) {
  if (statusCode !== 200) {
    const code = statusCode === 429 ? 'rateLimited' : 'httpError';
    throw new CodedError(code, `Expected statusCode 200, got ${statusCode}`, {
      statusCode,
    });
  }
}

export function assertBodyNotEmpty(body) {
  if (body.trim() === '') {
    throw new CodedError('emptyResponse', 'The response body is empty');
  }
}

/** Throws `invalidResponse` for a web page, whose "404 Not Found" says nothing about the query. */
export function assertNotWebPage(body) {
  if (WEB_PAGE_PATTERN.test(body)) {
    throw new CodedError('invalidResponse', 'The response body is a web page');
  }
}

/** Parses a JSON `body` against `schema`. A captive portal's page is an `invalidResponse`. */
export function parseJsonBody(body, schema) {
  assertBodyNotEmpty(body);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), body);
  if (!result.success) {
    throw new CodedError(
      'invalidResponse',
      'The response body is not JSON that matches schema',
    );
  }
  return result.output;
}
