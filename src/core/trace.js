import ipaddr from 'ipaddr.js';

import {TRACE_URL} from '../config';
import {CodedError} from './errors';
import {assertBodyNotEmpty, assertHttpSuccess, HTTP_TIMEOUT_MS} from './http';

const MAX_TRACE_BYTES = 64 * 1024;
const UNKNOWN_COUNTRY_CODE = 'XX';

/** Resolves the `{address, countryCode}` that Cloudflare reports for this phone. */
export async function requestTrace(net, {timeoutMs = HTTP_TIMEOUT_MS, signal}) {
  const response = await net.requestHttp({
    url: TRACE_URL,
    maxBytes: MAX_TRACE_BYTES,
    timeoutMs,
    signal,
  });
  assertHttpSuccess(response);
  assertBodyNotEmpty(response.body);
  const {ip = '', loc = ''} = Object.fromEntries(
    response.body.split('\n').map(line => line.trim().split('=')),
  );
  if (!ipaddr.isValid(ip)) {
    throw new CodedError('invalidResponse', 'The trace has no valid ip field');
  }
  const hasCountry = /^[A-Z]{2}$/.test(loc) && loc !== UNKNOWN_COUNTRY_CODE;
  return {address: ipaddr.parse(ip), countryCode: hasCountry ? loc : null};
}
