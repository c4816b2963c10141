import {formatMilliseconds} from '../formatMilliseconds';

const ROUTE_FINDINGS = {
  working: {id: 'routeWorks', tone: 'success'},
  noDns: {id: 'routeWorks', tone: 'success'},
  noRoute: {id: 'routeMissing', tone: 'neutral'},
  broken: {id: 'routeBroken', tone: 'error'},
};

function getDnsFinding({verdict, hasIpv6Dns}) {
  if (hasIpv6Dns) {
    return {id: 'dnsWorks', tone: 'success'};
  }
  // Without a route, the system resolver does not ask for IPv6 addresses.
  return verdict === 'noDns'
    ? {id: 'dnsMissing', tone: 'warning'}
    : {id: 'dnsUnused', tone: 'neutral'};
}

/** Returns `{title, finding, tone}` for the route check and the DNS check. */
export function describeChecks(t, result) {
  const findings = {
    route: ROUTE_FINDINGS[result.verdict],
    dns: getDnsFinding(result),
  };
  return Object.entries(findings).map(([checkId, {id, tone}]) => ({
    title: t(`diagnosis:ipv6.checks.${checkId}`),
    finding: t(`diagnosis:ipv6.findings.${id}`),
    tone,
  }));
}

function describeFamily(t, name, {status, rttMs}, isBroken) {
  if (status === 'open') {
    const time = formatMilliseconds(t, rttMs);
    return {name, time, tone: 'success', state: t('diagnosis:ipv6.connected')};
  }
  return isBroken
    ? {name, tone: 'error', state: t('diagnosis:noAnswer')}
    : {name, tone: 'neutral', state: t('diagnosis:ipv6.unavailable')};
}

/** Returns `{name, state, time, tone}` for IPv4 and IPv6. */
export function describeFamilies(t, {verdict, ipv4, ipv6}) {
  return [
    describeFamily(t, 'IPv4', ipv4, false),
    describeFamily(t, 'IPv6', ipv6, verdict === 'broken'),
  ];
}

export function formatIpv6Result(t, result) {
  return [
    t(`diagnosis:ipv6.verdicts.${result.verdict}.title`),
    ...describeFamilies(t, result).map(({name, state, time}) =>
      time ? `${name}: ${state} (${time})` : `${name}: ${state}`,
    ),
    ...describeChecks(t, result).map(
      ({title, finding}) => `${title}: ${finding}`,
    ),
  ].join('\n');
}
