import {v4 as createUuid} from 'uuid';

import {getScanRange} from '../lan/subnet';
import {scanSubnet, searchDeeper} from '../lan/subnetScan';
import {compareByLastSeenDescending} from './deviceIdentity';
import {filterNetworksByAddress} from './networkIdentity';

// A full subnet reports about a thousand events; the list renders ten times a second.
const UPDATE_INTERVAL_MS = 100;

function assignRole(device, wifi) {
  const roles = {[wifi.gateway]: 'router', [wifi.ip]: 'phone'};
  return {...device, role: roles[device.ip] ?? null};
}

/** Resolves `scan` with the devices that `search({onDevice, onProgress})` adds. */
async function collectDevices(scan, {onUpdate, signal}, search) {
  const devicesByIp = new Map();
  let progress = null;
  let timer = null;

  function addDevices(devices) {
    const addedDevices = devices.map(device => assignRole(device, scan.wifi));
    return {...scan, devices: [...scan.devices, ...addedDevices]};
  }

  function reportUpdate() {
    timer = null;
    if (!signal?.aborted) {
      onUpdate?.({scan: addDevices([...devicesByIp.values()]), progress});
    }
  }

  function scheduleUpdate() {
    timer ??= setTimeout(reportUpdate, UPDATE_INTERVAL_MS);
  }

  reportUpdate();
  try {
    const devices = await search({
      onDevice(device) {
        devicesByIp.set(device.ip, device);
        scheduleUpdate();
      },
      onProgress(latestProgress) {
        progress = latestProgress;
        scheduleUpdate();
      },
    });
    return addDevices(devices);
  } finally {
    clearTimeout(timer);
  }
}

function listKnownIps(networks, scan) {
  const ips = filterNetworksByAddress(networks, scan)
    .flatMap(network => network.devices)
    .sort(compareByLastSeenDescending)
    .map(device => device.ip);
  return [...new Set(ips)];
}

/**
 * Sweeps the subnet of `wifi` and resolves the scan, ready for `mergeScan`.
 * `onUpdate({scan, progress})` receives the partial scan in batches.
 */
export function runDeviceScan(net, {wifi, networks, onUpdate, signal}) {
  const scan = {
    id: createUuid(),
    startedAt: new Date().toISOString(),
    subnet: getScanRange(wifi).cidr,
    gateway: wifi.gateway,
    ssid: wifi.ssid,
    wifi,
    devices: [],
  };
  const knownIps = listKnownIps(networks, scan);
  return collectDevices(scan, {onUpdate, signal}, callbacks =>
    scanSubnet(net, {...wifi, ...callbacks, knownIps, signal}),
  );
}

/** Tries more ports on the addresses that were silent in `scan`, and resolves the extended scan. */
export function extendDeviceScan(net, {scan, onUpdate, signal}) {
  const foundIps = scan.devices.map(device => device.ip);
  return collectDevices(scan, {onUpdate, signal}, callbacks =>
    searchDeeper(net, {...scan.wifi, ...callbacks, foundIps, signal}),
  );
}
