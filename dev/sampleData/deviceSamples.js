import moment from 'moment';

import {buildScanSession} from '../../src/core/devices/scanHistory';
import {mergeScan} from '../../src/core/devices/scanMerge';
import {inferDeviceType} from '../../src/core/lan/deviceTypes';
import {getLastOctet, getScanRange} from '../../src/core/lan/subnet';
import {writeScan} from '../../src/storage/scans';
import {wakeTargetsRecord} from '../../src/storage/wakeTargets';
import {HOME_WIFI} from '../fakeConnection';
import {HOSTS_BY_OUTCOME} from '../net/lan/lanHosts';

const NAS_MAC = '00:11:32:7a:4c:10';
const DESKTOP_MAC = '04:d9:f5:3b:82:e7';

function createDevice(lastOctet, name, type, fields) {
  return {
    ip: `192.168.1.${lastOctet}`,
    role: null,
    name,
    otherNames: [],
    type,
    ...fields,
  };
}

// What a scan of the simulated home network finds.
const HOME_DEVICES = [
  createDevice(1, 'Archer AX55', 'router', {
    role: 'router',
    vendor: 'TP-Link',
    upnpId: '6f1c2a90-41d7-4be2-9c55-0d3e8a7b1f01',
  }),
  createDevice(10, 'Attic NAS', 'nas', {
    vendor: 'Synology',
    model: 'DS224+',
    mac: NAS_MAC,
  }),
  createDevice(23, 'Study Printer', 'printer', {vendor: 'Brother'}),
  createDevice(24, null, 'phone', {role: 'phone'}),
  createDevice(31, 'iPhone', 'phone', {vendor: 'Apple'}),
  createDevice(42, 'Family MacBook', 'computer', {vendor: 'Apple'}),
  createDevice(57, 'Lounge Speaker', 'speaker', {vendor: 'Sonos'}),
  createDevice(64, 'Living Room TV', 'tv', {vendor: 'Samsung'}),
  createDevice(88, 'Hall Lamp', 'smartHome', {vendor: 'Espressif'}),
  createDevice(112, 'PS5-482', 'console'),
  createDevice(140, 'GAMING-PC', 'computer', {
    vendor: 'ASUS',
    mac: DESKTOP_MAC,
  }),
  createDevice(187, null, null),
];

const EARLIER_DEVICES = HOME_DEVICES.filter(({type}) => type !== 'console');
const GUEST_PHONE = createDevice(77, 'Pixel-8', 'phone');

function listFullSubnetDevices() {
  const otherDevices = HOSTS_BY_OUTCOME.fullLan
    .filter(
      ({ip, leaseName}) =>
        leaseName && !HOME_DEVICES.some(device => device.ip === ip),
    )
    .map(({ip, leaseName}) =>
      createDevice(getLastOctet(ip), leaseName, inferDeviceType(leaseName)),
    );
  return [...HOME_DEVICES, ...otherDevices];
}

/** Stores one scan a day for each of `deviceLists`, oldest first. */
async function writeScans({keyValueStore}, deviceLists) {
  let networks = [];
  for (const [index, devices] of deviceLists.entries()) {
    const ageInHours = 2 + 25 * (deviceLists.length - 1 - index);
    const scan = {
      id: `sample-scan-${index}`,
      startedAt: moment().subtract(ageInHours, 'hours').toISOString(),
      subnet: getScanRange(HOME_WIFI).cidr,
      gateway: HOME_WIFI.gateway,
      ssid: HOME_WIFI.ssid,
      devices,
    };
    const network = mergeScan(networks, scan);
    const session = buildScanSession(scan, network);
    await writeScan(keyValueStore, {session, network});
    networks = [network];
  }
}

export const deviceSamples = {
  threeScans: services =>
    writeScans(services, [
      EARLIER_DEVICES,
      [...EARLIER_DEVICES, GUEST_PHONE],
      HOME_DEVICES,
    ]),
  fiveScans: services => writeScans(services, Array(5).fill(HOME_DEVICES)),
  fiftyLargeScans: services =>
    writeScans(services, Array(50).fill(listFullSubnetDevices())),
  wakeTargets: ({keyValueStore}) =>
    wakeTargetsRecord.write(keyValueStore, [
      {mac: DESKTOP_MAC, name: 'GAMING-PC', broadcastAddress: null},
      {mac: NAS_MAC, name: 'Attic NAS', broadcastAddress: null},
    ]),
};
