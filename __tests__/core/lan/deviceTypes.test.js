import {inferDeviceType} from '../../../src/core/lan/deviceTypes';

test.each([
  ['AppleTV14,1', 'tv'],
  ['Android TV', 'tv'],
  ['android-5f3c', 'phone'],
  ['Galaxy-Tab-S9', 'tablet'],
  ['Galaxy-S24', 'phone'],
  ['Galaxy Watch6', 'watch'],
  ['MacBookAir10,1', 'computer'],
  ['DESKTOP-7GH2K1', 'computer'],
  ['BRN001BA95E2C71', 'printer'],
  ['PS5-482', 'console'],
  ['Chromecast Audio', 'speaker'],
  ['attic_nas', 'nas'],
  ['front-doorbell', 'camera'],
  ['FRITZ!Repeater 1200', 'router'],
  ['shellyplug-s-1A2B', 'smartHome'],
  ['Bananas', null],
  ['Headphones', null],
  [null, null],
])('inferDeviceType maps %s to %s', (text, expectedType) => {
  expect(inferDeviceType(text)).toBe(expectedType);
});
