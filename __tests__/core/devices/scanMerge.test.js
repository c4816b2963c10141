import {shallowEqual} from 'react-redux';

import {mergeScan} from '../../../src/core/devices/scanMerge';
import {
  createFoundDevice,
  createScan,
  MAC_A,
  mergeScans,
} from '../../support/deviceFixtures';

const NAS = createFoundDevice(5, {name: 'NAS', mac: MAC_A});
const TV = createFoundDevice(6, {name: 'TV'});

function getPresenceByName({devices}) {
  return Object.fromEntries(
    devices.map(({name, presence}) => [name, presence]),
  );
}

test('the first scan is the baseline, so no device is new', () => {
  expect(getPresenceByName(mergeScans([NAS, TV]))).toEqual({
    NAS: 'present',
    TV: 'present',
  });
});

test('a device first found after the baseline is new', () => {
  expect(getPresenceByName(mergeScans([NAS], [NAS, TV])).TV).toBe('new');
});

test('a device is new for one scan only', () => {
  expect(getPresenceByName(mergeScans([NAS], [TV], [TV])).TV).toBe('present');
});

test('a device that is not found stays known as absent', () => {
  expect(getPresenceByName(mergeScans([NAS, TV], [NAS])).TV).toBe('absent');
});

test('a device that returns after an absence is not new', () => {
  expect(getPresenceByName(mergeScans([TV], [NAS], [TV])).TV).toBe('present');
});

test('firstSeen and lastSeen span the scans that found the device', () => {
  expect(mergeScans([TV], [TV], []).devices).toMatchObject([
    {
      firstSeen: '2026-01-01T00:00:00.000Z',
      lastSeen: '2026-01-02T00:00:00.000Z',
    },
  ]);
});

test('a name and MAC survive a scan that did not receive them', () => {
  expect(mergeScans([NAS], [createFoundDevice(5)]).devices).toMatchObject([
    NAS,
  ]);
});

test('a name survives a scan that received only a lower-ranked one', () => {
  const {devices} = mergeScans(
    [{...TV, otherNames: ['tizen']}],
    [{...TV, name: 'tizen'}],
  );

  expect(devices).toMatchObject([{name: 'TV', presence: 'present'}]);
});

test('a renamed device takes its new name', () => {
  const {devices} = mergeScans([NAS], [{...NAS, name: 'Archive'}]);

  expect(devices).toMatchObject([{name: 'Archive'}]);
});

test('merging a scan twice changes nothing', () => {
  const scan = createScan(2, [NAS, TV, createFoundDevice(7)]);
  const network = mergeScan([mergeScans([NAS])], scan);

  expect(mergeScan([network], scan)).toEqual(network);
});

test('an unchanged device is shallowly equal as a scan grows, so its row does not render again', () => {
  const [earlier] = mergeScans([NAS]).devices;
  const [later] = mergeScans([NAS, TV]).devices;

  expect(shallowEqual(earlier, later)).toBe(true);
});
