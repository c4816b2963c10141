import {Buffer} from 'buffer';
import ipaddr from 'ipaddr.js';

import {ASN_ZONES, TRACE_URL} from '../../config';
import {assertNotAborted} from '../cancellation';
import {queryDoh} from '../dns/doh';
import {CodedError} from '../errors';
import {assertBodyNotEmpty, assertHttpSuccess, HTTP_TIMEOUT_MS} from '../http';

const MAX_TRACE_BYTES = 64 * 1024;
const UNKNOWN_COUNTRY_CODE = 'XX';

async function requestTrace(net, signal) {
  const response = await net.requestHttp({
    url: TRACE_URL,
    maxBytes: MAX_TRACE_BYTES,
    timeoutMs: HTTP_TIMEOUT_MS,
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

function getOriginName(address) {
  const bytes = address.toByteArray();
  if (address.kind() === 'ipv4') {
    return `${bytes.reverse().join('.')}.${ASN_ZONES.ipv4Origin}`;
  }
  const nibbles = [...Buffer.from(bytes).toString('hex')];
  return `${nibbles.reverse().join('.')}.${ASN_ZONES.ipv6Origin}`;
}

/** Resolves the `|`-separated fields of each TXT record at `name`. */
async function queryAsnRecords(net, name, signal) {
  const {records} = await queryDoh(net, {name, type: 'TXT', signal});
  return records.map(record => record.split('|').map(field => field.trim()));
}

/** Turns `EXAMPLENET - Example Broadband, Inc., US` into `Example Broadband, Inc.`. */
function getOperatorName(description) {
  return description.replace(/, [A-Z]{2}$/, '').replace(/^\S+ - /, '');
}

/** Resolves `{name, asn, prefix}` of the most specific route to `address`, or `null`. */
async function findIsp(net, address, signal) {
  const origins = await queryAsnRecords(net, getOriginName(address), signal);
  const [route] = origins
    .map(([asnList, prefix]) => ({
      asn: parseInt(asnList, 10),
      prefix,
      prefixLength: ipaddr.parseCIDR(prefix)[1],
    }))
    .sort((first, second) => second.prefixLength - first.prefixLength);
  if (!route) {
    return null;
  }
  const {asn, prefix} = route;
  const [fields] = await queryAsnRecords(
    net,
    `AS${asn}.${ASN_ZONES.description}`,
    signal,
  );
  return {name: fields ? getOperatorName(fields.at(-1)) : null, asn, prefix};
}

/** Resolves `{ip, ipVersion, countryCode, isp}`. `isp` is `null` when its lookup fails. */
export async function getPublicIdentity(net, {signal} = {}) {
  const {address, countryCode} = await requestTrace(net, signal);
  const isp = await findIsp(net, address, signal).catch(() => null);
  assertNotAborted(signal);
  return {
    ip: address.toString(),
    ipVersion: address.kind() === 'ipv4' ? 4 : 6,
    countryCode,
    isp,
  };
}
