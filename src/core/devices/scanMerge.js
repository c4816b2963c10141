import {listNames, matchDevices} from './deviceIdentity';
import {findScannedNetwork, getRouterId} from './networkIdentity';

// One instance, so that an unchanged device is shallowly equal between merges.
const EMPTY_ARRAY = [];

// Ids derive from the scan, so merging a running scan again yields the same ids.
function createNetwork({id, subnet, gateway}) {
  return {id, subnet, gateway, routerId: null, baselineAt: null, devices: []};
}

function createDevice({ip}, {startedAt}) {
  return {
    id: `${Date.parse(startedAt)}-${ip}`,
    name: null,
    otherNames: EMPTY_ARRAY,
    mac: null,
    vendor: null,
    model: null,
    type: null,
    alias: null,
    typedMac: null,
    portResults: EMPTY_ARRAY,
    firstSeen: startedAt,
  };
}

function hasNewName(found, known) {
  const knownNames = listNames(known);
  return listNames(found).some(name => !knownNames.includes(name));
}

/** A field that `found` lacks keeps its known value, since any reply can be lost. */
function mergeDevice(known, found, {startedAt, isBaseline}) {
  const isNew = !isBaseline && !found.role && known.firstSeen === startedAt;
  const {name, otherNames} = hasNewName(found, known) ? found : known;
  return {
    ...known,
    ip: found.ip,
    role: found.role,
    name,
    otherNames,
    mac: found.mac ?? known.mac,
    vendor: found.vendor ?? known.vendor,
    model: found.model ?? known.model,
    type: found.type ?? known.type,
    presence: isNew ? 'new' : 'present',
    lastSeen: startedAt,
  };
}

/**
 * Returns the network that `scan` ran on, updated with its devices. Known devices
 * that the scan did not find become `absent`. Merging a scan twice changes nothing.
 */
export function mergeScan(networks, scan) {
  const {startedAt} = scan;
  const network = findScannedNetwork(networks, scan) ?? createNetwork(scan);
  const baselineAt = network.baselineAt ?? startedAt;
  const isBaseline = baselineAt === startedAt;
  const matches = matchDevices(scan.devices, network.devices);
  const matchedDevices = new Set(matches.values());

  const presentDevices = scan.devices.map(found =>
    mergeDevice(matches.get(found) ?? createDevice(found, scan), found, {
      startedAt,
      isBaseline,
    }),
  );
  const absentDevices = network.devices
    .filter(device => !matchedDevices.has(device))
    .map(device => ({...device, presence: 'absent'}));

  return {
    ...network,
    routerId: getRouterId(scan) ?? network.routerId,
    baselineAt,
    scannedAt: startedAt,
    devices: [...presentDevices, ...absentDevices],
  };
}
