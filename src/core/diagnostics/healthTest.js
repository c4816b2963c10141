import {CodedError} from '../errors';
import {runProbeSeries} from './probeSeries';
import {summarizeSamples} from './sampleStatistics';

const HEALTH_PORT = 443;
export const HEALTH_PROBE_COUNT = 30;
export const HEALTH_INTERVAL_MS = 1000;

const RESOLVE_TIMEOUT_MS = 5000;

/** Prefers IPv4, because apps fall back to it when IPv6 is broken and a probe cannot. */
async function resolveAddress(net, host, signal) {
  const addresses = await net.resolveHost({
    host,
    timeoutMs: RESOLVE_TIMEOUT_MS,
    signal,
  });
  if (addresses.length === 0) {
    throw new CodedError('dnsFailure', `host=${host} has no address`);
  }
  return addresses.find(address => !address.includes(':')) ?? addresses[0];
}

/**
 * Resolves `host` once, probes it on a fixed schedule and resolves
 * `{samples, avgMs, jitterMs, lossPct}`. `onSample` receives each raw sample.
 */
export async function runHealthTest(
  net,
  {
    host,
    probeCount = HEALTH_PROBE_COUNT,
    intervalMs = HEALTH_INTERVAL_MS,
    onSample,
    signal,
  },
) {
  const rawSamples = await runProbeSeries(net, {
    address: await resolveAddress(net, host, signal),
    port: HEALTH_PORT,
    probeCount,
    intervalMs,
    // Every target listens on this port, so a refusal comes from a firewall or a sinkhole.
    requiresOpenPort: true,
    onSample,
    signal,
  });
  return summarizeSamples(rawSamples);
}
