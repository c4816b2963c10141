import {runWithChildSignal, sleepFor} from '../cancellation';
import {DNS_PORT} from '../dns/udpClient';
import {getHostLabel} from './announcedText';
import {
  buildReverseQuery,
  buildServiceQuery,
  parseDnsReply,
} from './dnsPackets';
import {browseServices} from './mdnsBrowse';
import {
  buildHostObservation,
  listServiceObservations,
} from './mdnsObservations';
import {MDNS_SERVICE_TYPES} from './mdnsServiceTypes';
import {buildNodeStatusQuery, parseNodeStatusReply} from './netbiosPackets';
import {SOURCE_RANKS} from './sourceRanks';
import {
  buildSearchRequest,
  parseSearchReply,
  SSDP_GROUP,
  SSDP_PORT,
} from './ssdpPackets';
import {runUdpQueries} from './udpQueries';
import {fetchDescription} from './upnpDescription';

const NETBIOS_PORT = 137;
const MDNS_PORT = 5353;
const MDNS_GROUP = '224.0.0.251';

// The duration of a /24 sweep, so that a source that hangs does not delay the scan.
const DISCOVERY_TIMEOUT_MS = 6400;
const MAX_DESCRIPTIONS_PER_HOST = 8;

// The sweep is waiting for these names, and a query to the gateway costs no ARP broadcast.
const REVERSE_DNS_BATCH_SIZE = 32;

async function queryReverseDns({
  net,
  gateway,
  addresses,
  table,
  sweep,
  signal,
}) {
  if (!gateway) {
    return;
  }
  const unnamedAddresses = new Set(addresses);
  const rank = SOURCE_RANKS.reverseDns;
  await runUdpQueries(net, {
    listQueries: () =>
      [...unnamedAddresses].map(ip => ({
        host: gateway,
        port: DNS_PORT,
        data: buildReverseQuery(ip, {isRecursive: true}),
      })),
    parseReply: parseDnsReply,
    onReply(host, {hostNames}) {
      if (host !== gateway) {
        return;
      }
      if (!table.hasDevice(gateway)) {
        table.addObservation({ip: gateway, rank});
      }
      for (const {ip, hostName} of hostNames) {
        unnamedAddresses.delete(ip);
        // A lease outlives its device, so the name only suggests an address to probe.
        const name = getHostLabel(hostName, ip);
        table.addObservation({ip, rank, name, provesPresence: false});
        if (table.hasName(ip)) {
          sweep.prioritizeAddress(ip);
        }
      }
    },
    batchSize: REVERSE_DNS_BATCH_SIZE,
    signal,
  });
}

function queryNetbios({net, addresses, broadcastAddress, table, signal}) {
  const silentAddresses = new Set(addresses);
  const data = buildNodeStatusQuery();
  return runUdpQueries(net, {
    listQueries: () =>
      [broadcastAddress, ...silentAddresses].map(host => ({
        host,
        port: NETBIOS_PORT,
        data,
      })),
    parseReply: parseNodeStatusReply,
    onReply(ip, {name, mac}) {
      silentAddresses.delete(ip);
      const rank = SOURCE_RANKS.netbios;
      table.addObservation({ip, rank, name, mac, fallbackType: 'computer'});
    },
    signal,
  });
}

function addService(table, service) {
  const addresses = [...new Set(service.addresses)].filter(table.hasAddress);
  listServiceObservations({...service, addresses}).forEach(
    table.addObservation,
  );
}

/** Responders answer a query from an ephemeral port by unicast (RFC 6762, section 6.7). */
function queryMdns({net, addresses, table, signal}) {
  const unnamedAddresses = new Set(addresses);
  return runUdpQueries(net, {
    listQueries: () => [
      ...MDNS_SERVICE_TYPES.map(({serviceType}) => ({
        host: MDNS_GROUP,
        port: MDNS_PORT,
        data: buildServiceQuery(serviceType),
      })),
      ...[...unnamedAddresses].map(host => ({
        host,
        port: MDNS_PORT,
        data: buildReverseQuery(host, {isRecursive: false}),
      })),
    ],
    parseReply: parseDnsReply,
    onReply(host, {hostNames, services}) {
      for (const service of services) {
        // A responder omits the A record when it does not fit in 512 bytes.
        const hasAddress = service.addresses.length > 0;
        addService(
          table,
          hasAddress ? service : {...service, addresses: [host]},
        );
      }
      for (const {ip, hostName} of hostNames) {
        unnamedAddresses.delete(ip);
        table.addObservation({
          ...buildHostObservation(ip, hostName),
          provesPresence: ip === host,
        });
      }
    },
    signal,
  });
}

/** The system's client needs no multicast entitlement on iOS, unlike `queryMdns`. */
function browseMdns({net, table, signal}) {
  return browseServices(net, {
    onService: service => addService(table, service),
    signal,
  });
}

async function querySsdp({net, addresses, table, sweep, signal}) {
  const data = buildSearchRequest();
  const fetchesByHost = new Map(addresses.map(ip => [ip, new Map()]));

  async function addDescription(location) {
    const observation = await sweep.limitConnection(() =>
      fetchDescription(net, {location, signal}),
    );
    if (observation) {
      table.addObservation({ip: location.host, ...observation});
    }
  }

  await runUdpQueries(net, {
    listQueries: () =>
      [SSDP_GROUP, ...addresses].map(host => ({host, port: SSDP_PORT, data})),
    parseReply: parseSearchReply,
    onReply(ip, {upnpId, location}) {
      table.addObservation({ip, rank: SOURCE_RANKS.ssdp, upnpId});
      const fetches = fetchesByHost.get(ip);
      // A device must not be able to direct a request at another host.
      if (!fetches || location?.host !== ip) {
        return;
      }
      const key = `${location.port}${location.path}`;
      if (!fetches.has(key) && fetches.size < MAX_DESCRIPTIONS_PER_HOST) {
        fetches.set(key, addDescription(location));
      }
    },
    signal,
  });
  await Promise.all(
    [...fetchesByHost.values()].flatMap(fetches => [...fetches.values()]),
  );
}

const SOURCES = [
  queryReverseDns,
  queryMdns,
  querySsdp,
  queryNetbios,
  browseMdns,
];

/**
 * Queries `scan.addresses` with every discovery protocol and records the replies in
 * `scan.table`. A source that fails or hangs leaves the others running.
 */
export function runDiscovery(scan) {
  return runWithChildSignal(scan.signal, signal =>
    Promise.race([
      Promise.allSettled(
        SOURCES.map(runSource => runSource({...scan, signal})),
      ),
      sleepFor(DISCOVERY_TIMEOUT_MS, signal),
    ]),
  );
}
