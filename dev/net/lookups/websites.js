import {getExampleName} from './exampleHosts';

const COMMON_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-frame-options': 'SAMEORIGIN',
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'strict-origin-when-cross-origin',
};

const EXAMPLE_RESPONSES = {
  secure: {
    headers: {
      ...COMMON_HEADERS,
      'content-security-policy': "default-src 'self'; frame-ancestors 'self'",
      'permissions-policy': 'camera=(), microphone=()',
    },
  },
  weak: {
    headers: {
      'strict-transport-security': 'max-age=300',
      'content-security-policy': "default-src * 'unsafe-inline'",
      'x-frame-options': 'ALLOWALL',
    },
  },
  bare: {headers: {}},
  redirect: {url: 'https://www.redirect.example/welcome'},
  restricted: {statusCode: 403},
  throttled: {statusCode: 429},
  broken: {statusCode: 503},
};

export function answerPageRequest(url) {
  return {
    headers: COMMON_HEADERS,
    ...EXAMPLE_RESPONSES[getExampleName(url.hostname)],
  };
}
