import fc from 'fast-check';

import {createDeviceTable} from '../../../src/core/lan/deviceTable';
import {DEVICE_TYPES} from '../../../src/core/lan/deviceTypes';
import {listServiceObservations} from '../../../src/core/lan/mdnsObservations';
import {MDNS_SERVICE_TYPES} from '../../../src/core/lan/mdnsServiceTypes';

function describeDevice(serviceType, name, txt, addresses = ['192.168.1.5']) {
  const table = createDeviceTable({addresses, fixedTypes: {}, onDevice() {}});
  listServiceObservations({
    serviceType,
    name,
    txt,
    addresses,
    host: 'host.local',
  }).forEach(table.addObservation);
  return table.listDevices()[0];
}

test.each([
  [
    '_workstation._tcp',
    'pi [b8:27:eb:01:02:03]',
    {},
    {name: 'pi', mac: 'b8:27:eb:01:02:03', vendor: 'Raspberry Pi'},
  ],
  [
    '_airplay._tcp',
    'Den',
    {model: 'AppleTV14,1'},
    {name: 'Den', vendor: 'Apple', type: 'tv'},
  ],
  [
    '_airplay._tcp',
    'Patio',
    {features: '0x445F8A00,0x1C340'},
    {type: 'speaker'},
  ],
  [
    '_raop._tcp',
    '000E58C41B26@Kitchen',
    {},
    {name: 'Kitchen', mac: '00:0e:58:c4:1b:26'},
  ],
  [
    '_googlecast._tcp',
    'Nest-1a2b',
    {fn: 'Bedroom', md: 'Google Nest Mini'},
    {name: 'Bedroom', vendor: 'Google', type: 'speaker'},
  ],
  [
    '_ipp._tcp',
    'Study',
    {usb_MFG: 'EPSON', usb_MDL: 'ET-2850'},
    {vendor: 'Epson', model: 'ET-2850', type: 'printer'},
  ],
  [
    '_http._tcp',
    'Attic',
    {mac_address: '00:11:32:7a:4c:10|00:11:32:7a:4c:11'},
    {mac: '00:11:32:7a:4c:10'},
  ],
  [
    '_hap._tcp',
    'Porch',
    {ci: '17', id: '00:11:32:7a:4c:10'},
    {type: 'camera', mac: null},
  ],
  [
    '_matter._tcp',
    '2906C908D115D362-8FC7772401CD0696',
    {},
    {name: 'host', type: 'smartHome'},
  ],
])(
  '%s instance "%s" with TXT %j gives %j',
  (serviceType, name, txt, expectedFields) => {
    expect(describeDevice(serviceType, name, txt)).toMatchObject(
      expectedFields,
    );
  },
);

test('a randomised AirPlay identifier is not reported as the MAC', () => {
  const device = describeDevice('_airplay._tcp', 'Den', {
    deviceid: 'DA:A1:19:01:02:03',
  });

  expect(device.mac).toBeNull();
});

test('a shared print queue does not make its computer a printer', () => {
  const device = describeDevice('_ipp._tcp', 'Laser @ host', {
    usb_MFG: 'Brother',
  });

  expect(device).toMatchObject({name: 'host', vendor: null, type: 'computer'});
});

test('a Cast group does not rename the speaker that announces it', () => {
  const device = describeDevice('_googlecast._tcp', 'Group-1a2b', {
    fn: 'Upstairs',
    md: 'Google Cast Group',
  });

  expect(device.name).toBe('host');
});

test('a MAC is not assigned to a host with two addresses', () => {
  const device = describeDevice(
    '_workstation._tcp',
    'pi [b8:27:eb:01:02:03]',
    {},
    ['192.168.1.5', '192.168.1.6'],
  );

  expect(device.mac).toBeNull();
});

test('any instance name and TXT record give a valid device type', () => {
  const txtKeys =
    'am ca ci deviceid features fn mac mac_address manufacturer md model n rpMd ty usb_MFG vendor'.split(
      ' ',
    );

  fc.assert(
    fc.property(
      fc.constantFrom(...MDNS_SERVICE_TYPES),
      fc.string({unit: 'binary'}),
      fc.dictionary(fc.constantFrom(...txtKeys), fc.string()),
      ({serviceType}, name, txt) => {
        expect([...DEVICE_TYPES, null]).toContain(
          describeDevice(serviceType, name, txt).type,
        );
      },
    ),
    {seed: 4, numRuns: 1000},
  );
});
