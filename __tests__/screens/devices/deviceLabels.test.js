import {DEVICE_TYPES} from '../../../src/core/lan/deviceTypes';
import {createI18n} from '../../../src/i18n/createI18n';
import strings from '../../../src/i18n/locales/en/devices.json';
import {
  getDeviceSubtitle,
  getDeviceTitle,
} from '../../../src/screens/devices/deviceLabels';

const {t} = createI18n(['en']);

test.each(DEVICE_TYPES)('an unnamed %s is titled by its type', type => {
  expect(getDeviceTitle(t, {type})).toBe(strings.types[type]);
});

test('a router with an alias is still labelled as the router', () => {
  const device = {alias: 'Hall', role: 'router', ip: '192.168.1.1'};

  expect(getDeviceSubtitle(t, device)).toBe('Router · 192.168.1.1');
});
