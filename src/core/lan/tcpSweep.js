import pLimit from 'p-limit';

import {sleepFor} from '../cancellation';
import {probePresence, SERVER_PORTS, SWEEP_PORT} from './presenceProbe';
import {SOURCE_RANKS} from './sourceRanks';

const MAX_CONNECTIONS = 32;

// A probe of an empty address holds its connection for the whole timeout, so some
// connections start out reserved for the addresses that discovery is about to suggest.
// Releasing them one by one also spreads their timeouts, which smooths the progress.
const RESERVED_CONNECTIONS = 15;
const RELEASE_INTERVAL_MS = 35;

// How long a known address may stay silent before it is also tried on SERVER_PORTS.
const KNOWN_ADDRESS_DELAY_MS = 50;
const MAX_RETRIED_KNOWN_ADDRESSES = 32;

// Both passes of reverse DNS have been sent by then, however soon the sweep ends.
const NAMED_ADDRESS_DELAY_MS = 4000;

// With 253 sweep probes, this many more still end within nine timeouts (7.2 s).
const MAX_NAMED_ADDRESS_PROBES = 18;

// lockdownd listens here on iPhones and iPads, which otherwise announce little.
const APPLE_SYNC_PORT = 62078;

/**
 * Schedules a scan's TCP connections, at most 32 at once. It probes `addresses` on
 * `ports`, records those that answer in `table`, and calls `onAddressChecked` for each.
 */
export function createTcpSweep(
  net,
  {addresses, ports, table, onAddressChecked, signal},
) {
  const connectionLimit = pLimit(MAX_CONNECTIONS);
  // Probes wait in these two queues first. A suggested address thus has priority over
  // the bulk of the sweep, and a request passed to limitConnection over both.
  const bulkLimit = pLimit(MAX_CONNECTIONS);
  const suggestionLimit = pLimit(MAX_CONNECTIONS);
  const addressChecks = new Map();
  const extraPorts = SERVER_PORTS.filter(port => !ports.includes(port));
  const rank = SOURCE_RANKS.tcpProbe;

  const isSilent = ip => !table.hasDevice(ip);

  function limitConnection(connect) {
    return connectionLimit(() => (signal.aborted ? null : connect()));
  }

  async function identifyAppleDevice(ip) {
    const port = APPLE_SYNC_PORT;
    if ((await probePresence(net, {ip, port, signal})) === 'open') {
      table.addObservation({
        ip,
        rank,
        fallbackVendor: 'Apple',
        fallbackType: 'phone',
      });
    }
  }

  function probePort({ip, port}) {
    return limitConnection(async () => {
      const status =
        isSilent(ip) && (await probePresence(net, {ip, port, signal}));
      if (status) {
        table.addObservation({ip, rank});
      }
      // A device that refuses one port rarely drops another, so this probe is quick too.
      if (status === 'refused' && port === SWEEP_PORT && !signal.aborted) {
        await identifyAppleDevice(ip);
      }
    });
  }

  function checkAddress(ip) {
    if (!addressChecks.has(ip)) {
      const probes = ports.map(port => probePort({ip, port}));
      addressChecks.set(ip, Promise.all(probes).then(onAddressChecked));
    }
    return addressChecks.get(ip);
  }

  function prioritizeAddress(ip) {
    if (addresses.includes(ip)) {
      suggestionLimit(checkAddress, ip);
    }
  }

  function listExtraProbes(suggestedAddresses) {
    return extraPorts.flatMap(port =>
      suggestedAddresses.map(ip => ({ip, port})),
    );
  }

  async function reserveConnections(reservedCount) {
    bulkLimit.concurrency = Math.max(1, MAX_CONNECTIONS - reservedCount);
    while (bulkLimit.concurrency < MAX_CONNECTIONS) {
      await sleepFor(RELEASE_INTERVAL_MS, signal);
      bulkLimit.concurrency += 1;
    }
  }

  async function checkKnownAddresses(knownAddresses) {
    knownAddresses.forEach(prioritizeAddress);
    await sleepFor(KNOWN_ADDRESS_DELAY_MS, signal);
    const silentAddresses = knownAddresses
      .filter(isSilent)
      .slice(0, MAX_RETRIED_KNOWN_ADDRESSES);
    await suggestionLimit.map(listExtraProbes(silentAddresses), probePort);
  }

  async function retryNamedAddresses(knownAddresses) {
    await sleepFor(NAMED_ADDRESS_DELAY_MS, signal);
    // Resolves when the last bulk probe has started.
    await bulkLimit(() => {});
    const namedAddresses = addresses.filter(
      ip => table.hasName(ip) && isSilent(ip) && !knownAddresses.includes(ip),
    );
    const probes = listExtraProbes(namedAddresses);
    await Promise.all(probes.slice(0, MAX_NAMED_ADDRESS_PROBES).map(probePort));
  }

  return {
    limitConnection,
    prioritizeAddress,
    checkAddresses: knownAddresses =>
      Promise.all([
        reserveConnections(RESERVED_CONNECTIONS + knownAddresses.length),
        checkKnownAddresses(knownAddresses),
        ...addresses.map(ip => bulkLimit(checkAddress, ip)),
        retryNamedAddresses(knownAddresses),
      ]),
  };
}
