import {DNS_TIMING_DOMAINS} from '../../config';
import {createUncachedName, timeLookups} from '../dns/lookupTiming';
import {lookUpAddresses} from '../dns/systemResolver';
import {CodedError} from '../errors';
import {PROBE_TIMEOUT_MS, runProbeSeries} from './probeSeries';
import {probeEndpoint, probeTarget, raceProbes} from './reachability';

const ROUTER_PORTS = [80, 443, 53];

// Stays below the SYN flood limits of router firewalls.
const PROBE_INTERVAL_MS = 100;

/**
 * Resolves an endpoint of `gateway` that answers, or `null`. An open port is
 * preferred, because a firewall may rate-limit its refusals.
 */
export async function findRouterEndpoint(net, {gateway, signal}) {
  const endpoint = await raceProbes(signal, childSignal =>
    ROUTER_PORTS.map(port =>
      probeEndpoint(net, {
        address: gateway,
        port,
        timeoutMs: PROBE_TIMEOUT_MS,
        signal: childSignal,
      }),
    ),
  );
  return endpoint.rttMs === null ? null : endpoint;
}

/**
 * Resolves an open endpoint of the public target, or `null`. IPv6 serves networks
 * without IPv4. A refusal rejects: it comes from a firewall, not from a fault.
 */
export async function findInternetEndpoint(net, {signal}) {
  const ipv4 = await probeTarget(net, {family: 4, signal});
  if (ipv4.status === 'open') {
    return ipv4;
  }
  const ipv6 = await probeTarget(net, {family: 6, signal});
  if (ipv6.status === 'open') {
    return ipv6;
  }
  if (ipv4.status === 'refused') {
    throw new CodedError(
      'refused',
      `The connect to address=${ipv4.address} was refused`,
    );
  }
  return null;
}

/** Resolves the raw samples of `probeCount` probes to `endpoint`. */
export function sampleEndpoint(net, {endpoint, probeCount, signal}) {
  return runProbeSeries(net, {
    address: endpoint.address,
    port: endpoint.port,
    requiresOpenPort: endpoint.status === 'open',
    probeCount,
    intervalMs: PROBE_INTERVAL_MS,
    signal,
  });
}

/**
 * Resolves the median time of uncached lookups through the system resolver, or
 * `null` when the resolver does not work.
 */
export async function timeSystemResolver(net, {signal}) {
  const lookUpName = host => lookUpAddresses(net, {host, signal});
  // An uncached name has no address, so only real names tell an answer from a failure.
  const addressLists = await Promise.all(DNS_TIMING_DOMAINS.map(lookUpName));
  const resolvedCount = addressLists.filter(list => list?.length > 0).length;
  if (resolvedCount < DNS_TIMING_DOMAINS.length / 2) {
    return null;
  }
  const {medianMs} = await timeLookups(
    {names: DNS_TIMING_DOMAINS.map(createUncachedName), signal},
    async name => (await lookUpName(name)) !== null,
  );
  return medianMs;
}
