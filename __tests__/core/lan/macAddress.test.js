import {
  parseAnnouncedMac,
  parseMacInput,
} from '../../../src/core/lan/macAddress';

test.each([
  '00:1b:a9:5e:2c:71',
  '00-1B-A9-5E-2C-71',
  ' 00:1B:A9:5E:2C:71\n',
  '00 : 1b : a9 : 5e : 2c : 71',
  '００：１Ｂ：Ａ９：５Ｅ：２Ｃ：７１',
  '00–1b–a9–5e–2c–71',
  '00ー1bーa9ー5eー2cー71',
  '\u200e00-1B-A9-5E-2C-71',
])('parseMacInput normalises %j', text => {
  expect(parseMacInput(text)).toBe('00:1b:a9:5e:2c:71');
});

test.each([
  '',
  '00:1b:a9:5e:2c',
  '00:1b:a9:5e:2c:71:00',
  '00:1b:a9:5e:2c:7g',
  '0:1b:a9:5e:2c:71',
  '001ba95e2c71',
  '192.168.1.10',
])('parseMacInput rejects %j', text => {
  expect(parseMacInput(text)).toBeNull();
});

test('parseAnnouncedMac accepts a MAC without separators', () => {
  expect(parseAnnouncedMac('001BA95E2C71')).toBe('00:1b:a9:5e:2c:71');
});

test.each(['00:00:00:00:00:00', 'ff:ff:ff:ff:ff:ff', '01:00:5e:00:00:fb'])(
  'parseAnnouncedMac rejects %s, which no interface has',
  text => {
    expect(parseAnnouncedMac(text)).toBeNull();
  },
);
