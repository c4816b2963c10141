import {Buffer} from 'buffer';
import ipaddr from 'ipaddr.js';

import {ASN_ZONES} from '../../config';
import {assertNotAborted} from '../cancellation';
import {queryDoh} from '../dns/doh';
import {requestTrace} from '../trace';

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
  const {address, countryCode} = await requestTrace(net, {signal});
  const isp = await findIsp(net, address, signal).catch(() => null);
  assertNotAborted(signal);
  return {
    ip: address.toString(),
    ipVersion: address.kind() === 'ipv4' ? 4 : 6,
    countryCode,
    isp,
  };
}
