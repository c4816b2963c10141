import ipaddr from 'ipaddr.js';

import {TRACE_URL} from '../config';
import {CodedError} from './errors';
import {assertHttpSuccess, HTTP_TIMEOUT_MS} from './http';

const MAX_TRACE_BYTES = 64 * 1024;

/** Resolves `{address}`, the public address that Cloudflare sees. */
export async function requestTrace(net, signal) {
  const response = await net.requestHttp({
    url: TRACE_URL,
    maxBytes: MAX_TRACE_BYTES,
    timeoutMs: HTTP_TIMEOUT_MS,
    signal,
  });
  assertHttpSuccess(response);
  const ip = /^ip=(.+)$/m.exec(response.body)?.[1] ?? '';
  if (!ipaddr.isValid(ip)) {
    throw new CodedError('invalidResponse', 'The trace has no valid ip field');
  }
  return {address: ipaddr.parse(ip)};
}
