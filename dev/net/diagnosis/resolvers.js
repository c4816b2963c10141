import dnsPacket from 'dns-packet';

import {
  AD_DOMAINS,
  DNS_TIMING_DOMAINS,
  DOH_URL,
  REACHABILITY_TARGET,
} from '../../../src/config';
import {DNS_RESOLVERS} from '../../../src/data/dnsResolvers';
import {HOME_WIFI} from '../../fakeConnection';
import {getConditions, isNextPacketLost} from './conditions';

export const SITE_IPV4 = '203.0.113.80';
export const SITE_IPV6 = '2001:db8:80::1';

const PI_HOLE = {host: 'pi.hole', address: '192.168.1.2', delayMs: 29};
const PUBLIC_DELAYS_MS = {cloudflare: 24, google: 31, quad9: 38, openDns: 52};
const DEFAULT_PUBLIC_DELAY_MS = 67;
const DOH_DELAY_MS = 120;
const RCODES = {noError: 0, nxdomain: 3, refused: 5};

function findAdIndex(name) {
  return AD_DOMAINS.findIndex(({domain}) => domain === name);
}

function getTimingAddresses(name) {
  if (DNS_TIMING_DOMAINS.includes(name)) {
    return [SITE_IPV4];
  }
  const [label, ...parentLabels] = name.split('.');
  const isUncachedName =
    label.startsWith('x') &&
    DNS_TIMING_DOMAINS.includes(parentLabels.join('.'));
  return isUncachedName ? [] : undefined;
}

function getSystemAddresses(host, {hasIpv6Dns, adAnswers}) {
  if (host === REACHABILITY_TARGET.host) {
    return hasIpv6Dns ? [SITE_IPV6, SITE_IPV4] : [SITE_IPV4];
  }
  if (host === PI_HOLE.host) {
    return [PI_HOLE.address];
  }
  const adIndex = findAdIndex(host);
  return adIndex === -1
    ? getTimingAddresses(host)
    : (adAnswers[adIndex] ?? [SITE_IPV4]);
}

export async function resolveHost({host}, context) {
  const conditions = getConditions(context);
  const addresses = getSystemAddresses(host, conditions);
  if (!addresses) {
    return;
  }
  if (conditions.routerDnsMs === null) {
    return context.waitForTimeout();
  }
  await context.sleep(conditions.routerDnsMs);
  return addresses;
}

/** Returns nothing when `host` drops this query or runs no resolver. */
function getReplyDelayMs(host, context) {
  const {routerDnsMs, silentResolverIds, dnsLossPeriod} =
    getConditions(context);
  const {id} =
    DNS_RESOLVERS.find(({ipv4Addresses}) => ipv4Addresses.includes(host)) ?? {};
  if (
    silentResolverIds.includes(id) ||
    isNextPacketLost(`${host}:53`, dnsLossPeriod, context)
  ) {
    return null;
  }
  if (id) {
    return PUBLIC_DELAYS_MS[id] ?? DEFAULT_PUBLIC_DELAY_MS;
  }
  return {[HOME_WIFI.gateway]: routerDnsMs, [PI_HOLE.address]: PI_HOLE.delayMs}[
    host
  ];
}

function buildReply({id, questions}, {outcome}) {
  const [{name}] = questions;
  const addresses = outcome === 'refused' ? [] : getTimingAddresses(name);
  const emptyRcode = outcome === 'refused' ? RCODES.refused : RCODES.nxdomain;
  return dnsPacket.encode({
    type: 'response',
    id,
    flags: addresses.length === 0 ? emptyRcode : RCODES.noError,
    questions,
    answers: addresses.map(data => ({type: 'A', name, ttl: 60, data})),
  });
}

export async function answerDatagram({host, port, data, reply}, context) {
  const query = port === 53 ? dnsPacket.decode(data) : null;
  if (!query || !getTimingAddresses(query.questions[0].name)) {
    return;
  }
  const delayMs = getReplyDelayMs(host, context);
  if (delayMs) {
    await context.sleep(delayMs);
    reply({host, port, data: buildReply(query, context)});
  }
  return true;
}

export async function answerDoh({url}, context) {
  const name = url.startsWith(DOH_URL) && new URL(url).searchParams.get('name');
  const adIndex = findAdIndex(name);
  if (adIndex === -1) {
    return;
  }
  await context.sleep(DOH_DELAY_MS);
  const answer =
    adIndex < getConditions(context).retiredAdDomainCount
      ? {Status: 3}
      : {Status: 0, Answer: [{name, type: 1, TTL: 60, data: SITE_IPV4}]};
  return {statusCode: 200, url, headers: {}, body: JSON.stringify(answer)};
}
