import {decodeVersionCode, isNewerVersion} from '../../src/core/appVersion';

test.each([
  ['1.10.0', '1.9.0', true],
  ['1.9.0', '1.10.0', false],
  ['2.0', '1.99.99', true],
  ['1.0.1', '1.0', true],
  ['1.0', '1.0.1', false],
  ['1.0.0', '1.0', false],
  ['1.2.3', '1.2.3', false],
])('isNewerVersion(%s, %s) is %s', (version, baseVersion, expected) => {
  expect(isNewerVersion(version, baseVersion)).toBe(expected);
});

test.each([
  [10000, '1.0.0'],
  [11000, '1.10.0'],
  [129907, '12.99.7'],
])('decodeVersionCode(%i) is %s', (versionCode, expected) => {
  expect(decodeVersionCode(versionCode)).toBe(expected);
});
