import {isPresent} from './knownDevices';

/** Returns the history record of `scan`, given the `network` that it was merged into. */
export function buildScanSession({id, startedAt, ssid}, network) {
  const devices = network.devices.filter(isPresent);
  return {
    id,
    startedAt,
    ssid,
    networkId: network.id,
    subnet: network.subnet,
    gateway: network.gateway,
    deviceCount: devices.length,
    newCount: devices.filter(device => device.presence === 'new').length,
    devices,
  };
}

/**
 * Sorts the devices of two scans into `added`, `removed`, `moved` and `unchanged`.
 * A moved device has a new address, and its old one in `previousIp`.
 */
export function compareScans(earlierScan, laterScan) {
  const earlierIps = new Map(earlierScan.devices.map(({id, ip}) => [id, ip]));
  const laterIds = new Set(laterScan.devices.map(({id}) => id));
  const retained = laterScan.devices.filter(({id}) => earlierIps.has(id));
  return {
    added: laterScan.devices.filter(({id}) => !earlierIps.has(id)),
    removed: earlierScan.devices.filter(({id}) => !laterIds.has(id)),
    moved: retained
      .filter(({id, ip}) => earlierIps.get(id) !== ip)
      .map(device => ({...device, previousIp: earlierIps.get(device.id)})),
    unchanged: retained.filter(({id, ip}) => earlierIps.get(id) === ip),
  };
}

/** Gives each device of a stored `scan` its current `alias` and `typedMac`, or `isForgotten`. */
export function addKnownDetails(scan, networks) {
  const network = networks.find(({id}) => id === scan.networkId);
  const knownById = new Map(network?.devices.map(known => [known.id, known]));
  const devices = scan.devices.map(device => {
    const known = knownById.get(device.id);
    return known
      ? {...device, alias: known.alias, typedMac: known.typedMac}
      : {...device, isForgotten: true};
  });
  return {...scan, devices};
}
