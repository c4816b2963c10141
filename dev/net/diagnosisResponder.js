import {REACHABILITY_TARGET, TRACE_URL} from '../../src/config';
import {HOME_WIFI} from '../fakeConnection';
import {
  DIAGNOSIS_OUTCOMES,
  getConditions,
  hasRouterFault,
  isNextPacketLost,
} from './diagnosis/conditions';
import {
  answerDatagram,
  answerDoh,
  resolveHost,
  SITE_IPV4,
  SITE_IPV6,
} from './diagnosis/resolvers';

const IPV4_TARGETS = [...REACHABILITY_TARGET.ipv4Addresses, SITE_IPV4];
const IPV6_TARGETS = [...REACHABILITY_TARGET.ipv6Addresses, SITE_IPV6];
const IPV6_TRACE = 'ip=2001:db8:5a3c:1200:8d4e:71f2:9b06:c3a1\nloc=GB\n';
const RETRANSMISSION_DELAY_MS = 1000;

async function probeOverLink(host, link, context) {
  if (link.rttMs === null) {
    return context.waitForTimeout();
  }
  const isLost = isNextPacketLost(host, link.lossPeriod ?? Infinity, context);
  const rttMs = link.rttMs + (isLost ? RETRANSMISSION_DELAY_MS : 0);
  await context.sleep(rttMs);
  return {status: 'open', rttMs};
}

function probeOverIpv6(host, context) {
  const {ipv6Route, internet} = getConditions(context);
  if (ipv6Route === 'missing') {
    return {status: 'unreachable', rttMs: null};
  }
  return ipv6Route === 'broken'
    ? context.waitForTimeout()
    : probeOverLink(host, internet, context);
}

function probeTcp({host}, context) {
  const {router, internet} = getConditions(context);
  if (host === HOME_WIFI.gateway && hasRouterFault(context)) {
    return probeOverLink(host, router, context);
  }
  if (IPV4_TARGETS.includes(host)) {
    return probeOverLink(host, internet, context);
  }
  if (IPV6_TARGETS.includes(host)) {
    return probeOverIpv6(host, context);
  }
}

function requestHttp(request, context) {
  if (request.url === TRACE_URL && context.outcome === 'ipv6Working') {
    return {statusCode: 200, url: request.url, headers: {}, body: IPV6_TRACE};
  }
  return answerDoh(request, context);
}

/** The reachability target, the resolvers and the ad domains, with a fault for each cause. */
export const diagnosisResponder = {
  outcomes: DIAGNOSIS_OUTCOMES,
  probeTcp,
  resolveHost,
  answerDatagram,
  requestHttp,
};
