import {getMacVendor} from '../../../src/core/lan/macVendor';
import ouiTable from '../../../src/data/ouiTable.json';

test.each([
  ['00:1b:a9:5e:2c:71', 'Brother'],
  ['50:c7:bf:01:02:03', 'TP-Link'],
  ['B8-27-EB-01-02-03', 'Raspberry Pi'],
])('getMacVendor maps %s to %s', (mac, expectedVendor) => {
  expect(getMacVendor(mac)).toBe(expectedVendor);
});

test('getMacVendor finds an assignment that is longer than three octets', () => {
  expect(getMacVendor('c8:5c:e2:7a:bc:de')).toBe('Synergy');
});

test.each([
  ['a randomised MAC', 'da:a1:19:01:02:03'],
  ['a zero MAC', '00:00:00:00:00:00'],
  ['an unassigned prefix', 'fc:ff:fe:01:02:03'],
  ['null', null],
])('getMacVendor returns null for %s', (_, mac) => {
  expect(getMacVendor(mac)).toBeNull();
});

test('the OUI table is ASCII, which Hermes stores at one byte a character', () => {
  expect(JSON.stringify(ouiTable).match(/[^ -~]/)).toBeNull();
});
