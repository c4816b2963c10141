import {screen} from '@testing-library/react-native';

import {scanCollection} from '../../src/storage/scans';
import {advanceTime, press} from './renderApp';

export const SCAN_DURATION_MS = 10000;

export function openDevices() {
  return press(/^Devices,/);
}

export async function openDevice(namePattern) {
  await openDevices();
  await press(namePattern);
}

/** Returns one second into the scan, when most devices are listed. */
export async function startScan() {
  await openDevices();
  await press('Scan');
  await advanceTime(1000);
}

export async function runScan() {
  await startScan();
  await advanceTime(SCAN_DURATION_MS);
}

export function getButton(namePattern) {
  return screen.getByRole('button', {name: namePattern});
}

export function listStoredScanIds({keyValueStore}) {
  return scanCollection.listIds(keyValueStore);
}
