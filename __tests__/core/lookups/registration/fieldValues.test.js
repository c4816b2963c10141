import {parseRegistryDate} from '../../../../src/core/lookups/registration/fieldValues';

test.each([
  ['2030-02-03T04:05:06.789123Z', '2030-02-03T04:05:06Z'],
  ['2030-02-03T04:05:06+01:00', '2030-02-03T04:05:06+01:00'],
  ['2030-02-03 00:00:00 (UTC+8)', '2030-02-03T00:00:00+08:00'],
  ['2030-02-03 23:59:00', '2030-02-03'],
  ['2030/02/03 01:05:00 (JST)', '2030-02-03'],
  ['2030. 02. 03.', '2030-02-03'],
  ['20300203 10:41:23', '2030-02-03'],
  ['03-02-2030', '2030-02-03'],
  ['03-Feb-2030', '2030-02-03'],
  ['Sun Feb 3 2030', '2030-02-03'],
  ['before Aug-1996', null],
  ['2030-13-45', null],
])('parseRegistryDate reads %s as %s', (text, expectedDate) => {
  expect(parseRegistryDate(text)).toBe(expectedDate);
});

test('parseRegistryDate reads English months after another locale is loaded', () => {
  require('moment/locale/ja');

  expect(parseRegistryDate('13-Dec-2034')).toBe('2034-12-13');
});
