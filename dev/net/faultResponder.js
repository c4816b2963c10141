import {Buffer} from 'buffer';

import {CodedError} from '../../src/core/errors';

const SIGN_IN_PAGE =
  '<!doctype html><title>Sign in to Wi-Fi</title><form></form>';

const HTTP_FAULTS = {
  captivePortal: {
    statusCode: 200,
    headers: {'content-type': 'text/html'},
    body: SIGN_IN_PAGE,
  },
  emptyBody: {statusCode: 200, headers: {}, body: ''},
  http403: {statusCode: 403, headers: {}, body: ''},
  http404: {statusCode: 404, headers: {}, body: ''},
  http429: {statusCode: 429, headers: {'retry-after': '60'}, body: ''},
  http503: {statusCode: 503, headers: {}, body: ''},
};

function failTransport(request, {outcome, waitForTimeout}) {
  if (outcome === 'timeout') {
    return waitForTimeout();
  }
  if (outcome === 'refused') {
    throw new CodedError('refused', 'Simulated connection refusal');
  }
}

function failRead(request, context) {
  if (context.outcome === 'oversized') {
    throw new CodedError(
      'responseTooLarge',
      `Simulated response above maxBytes=${request.maxBytes}`,
    );
  }
  return failTransport(request, context);
}

/** Faults that apply to every host. */
export const faultResponder = {
  outcomes: ['timeout', 'refused', 'oversized', ...Object.keys(HTTP_FAULTS)],
  probeTcp: failTransport,
  getCertificateChain: failTransport,
  requestTcp: failRead,
  answerDatagram: (datagram, {outcome, waitForTimeout}) =>
    outcome === 'timeout' ? waitForTimeout() : undefined,
  requestHttp(request, context) {
    const fault = HTTP_FAULTS[context.outcome];
    return fault ? {url: request.url, ...fault} : failRead(request, context);
  },
  downloadBytes(request, context) {
    const fault = HTTP_FAULTS[context.outcome];
    return fault
      ? {statusCode: fault.statusCode, byteCount: Buffer.byteLength(fault.body)}
      : failTransport(request, context);
  },
};
