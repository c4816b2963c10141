import moment from 'moment';

import {writeWifiEntry} from '../../src/storage/wifiEntries';

const SAMPLE_NETWORKS = [
  {ssid: 'Maple House Guest', security: 'WPA', password: 'tulip-Orbit-1047'},
  {ssid: 'Maple House', security: 'WPA', password: 'quiet-Harbor-8826'},
  {ssid: 'Lake Cabin', security: 'OPEN', password: null},
];

async function writeNetworks(services, entryCount) {
  for (let index = 0; index < entryCount; index += 1) {
    const {ssid, security, password} = SAMPLE_NETWORKS[index] ?? {
      ssid: `Room ${100 + index}`,
      security: 'WPA',
      password: `sample-password-${index}`,
    };
    const entry = {
      id: `sample-entry-${index}`,
      ssid,
      security,
      hidden: false,
      passwordRef: password && `sample-ref-${index}`,
      colorPreset: null,
      createdAt: moment().subtract(5, 'years').toISOString(),
      lastUsedAt: moment()
        .subtract(2 + index * 70, 'hours')
        .toISOString(),
    };
    await writeWifiEntry(services, {entry, password});
  }
}

export const vaultSamples = {
  oneNetwork: services => writeNetworks(services, 1),
  twoNetworks: services => writeNetworks(services, 2),
  threeNetworks: services => writeNetworks(services, 3),
  fiftyNetworks: services => writeNetworks(services, 50),
  fiveHundredNetworks: services => writeNetworks(services, 500),
  async networkWithoutPassword(services) {
    await writeNetworks(services, 1);
    await services.keychain.deletePassword('sample-ref-0');
  },
  unreadableNetwork: ({keyValueStore}) =>
    keyValueStore.setMany({'wifiEntry:truncated': '{"schemaVersion":1,"da'}),
};
