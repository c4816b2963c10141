import {REACHABILITY_TARGET} from '../../config';
import {
  assertNotAborted,
  runCancellable,
  runWithChildSignal,
} from '../cancellation';
import {isIpv6Address, isPublicAddress} from '../dns/addressRanges';
import {lookUpAddresses} from '../dns/systemResolver';

// Covers the SYN retransmissions at 1 s and 3 s, so a lossy path is not taken for a dead one.
const CONNECT_TIMEOUT_MS = 3500;

// Most informative first.
const STATUS_ORDER = ['open', 'refused', 'timeout', 'unreachable'];

function compareStatuses(first, second) {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status)
  );
}

/** Resolves `{address, port, status, rttMs}` for one TCP connect. */
export async function probeEndpoint(
  net,
  {address, port, timeoutMs = CONNECT_TIMEOUT_MS, signal},
) {
  try {
    const result = await net.probeTcp({host: address, port, timeoutMs, signal});
    return {address, port, ...result};
  } catch {
    assertNotAborted(signal);
    // A phone with no source address in the family fails locally, with varying errors.
    return {address, port, status: 'unreachable', rttMs: null};
  }
}

/**
 * Resolves the first `open` result among the promises of `startProbes(signal)` and
 * aborts the rest. Otherwise resolves the most informative failure, if there is one.
 */
export function raceProbes(signal, startProbes) {
  return runWithChildSignal(signal, childSignal =>
    runCancellable({signal}, (resolve, reject) => {
      const probes = startProbes(childSignal).map(async probe => {
        const result = await probe;
        if (result?.status === 'open') {
          resolve(result);
        }
        return result;
      });
      Promise.all(probes).then(results => {
        resolve(results.filter(Boolean).sort(compareStatuses)[0]);
      }, reject);
    }),
  );
}

/** Resolves the public addresses that the system resolver returns for the target's host. */
export async function resolveTarget(net, {signal}) {
  const {host} = REACHABILITY_TARGET;
  const addresses = await lookUpAddresses(net, {host, signal});
  return addresses?.filter(isPublicAddress) ?? [];
}

/** Probes the public target over `family` (4 or 6), by its literals and by its name. */
export function probeTarget(net, {family, signal}) {
  const {port, ipv4Addresses, ipv6Addresses} = REACHABILITY_TARGET;
  const isIpv6 = family === 6;
  return raceProbes(signal, childSignal => {
    const probeAddress = address =>
      probeEndpoint(net, {address, port, signal: childSignal});

    async function probeByName() {
      const addresses = await resolveTarget(net, {signal: childSignal});
      const address = addresses.find(entry => isIpv6Address(entry) === isIpv6);
      return address && probeAddress(address);
    }

    const literals = isIpv6 ? ipv6Addresses : ipv4Addresses;
    return [...literals.map(probeAddress), probeByName()];
  });
}
