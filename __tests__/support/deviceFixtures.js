import {mergeScan} from '../../src/core/devices/scanMerge';

export const MAC_A = '00:11:32:00:00:0a';
export const MAC_B = '00:11:32:00:00:0b';

export function createFoundDevice(lastOctet, fields) {
  return {
    ip: `192.168.1.${lastOctet}`,
    role: null,
    name: null,
    otherNames: [],
    mac: null,
    ...fields,
  };
}

export function createRouter(upnpId) {
  return createFoundDevice(1, {role: 'router', upnpId});
}

export function createScan(dayNumber, devices, fields) {
  return {
    id: `scan-${dayNumber}`,
    startedAt: new Date(Date.UTC(2026, 0, dayNumber)).toISOString(),
    subnet: '192.168.1.0/24',
    gateway: '192.168.1.1',
    ssid: null,
    devices,
    ...fields,
  };
}

/** Returns the network after one scan a day of each of `deviceLists`. */
export function mergeScans(...deviceLists) {
  let networks = [];
  deviceLists.forEach((devices, index) => {
    networks = [mergeScan(networks, createScan(index + 1, devices))];
  });
  return networks[0];
}
