import {createOutcomeSwitch} from './outcomeSwitch';

export const HOME_WIFI = {
  ssid: null,
  ip: '192.168.1.24',
  subnetMask: '255.255.255.0',
  gateway: '192.168.1.1',
};

const STATES = {
  wifi: {type: 'wifi', wifi: HOME_WIFI},
  otherWifi: {
    type: 'wifi',
    wifi: {
      ssid: 'Corner Café',
      ip: '192.168.0.25',
      subnetMask: '255.255.254.0',
      gateway: '192.168.0.1',
    },
  },
  cellular: {type: 'cellular', wifi: null},
  offline: {type: 'none', wifi: null},
};

export function createFakeConnection() {
  const outcomeSwitch = createOutcomeSwitch(Object.keys(STATES));
  return {
    ...outcomeSwitch,
    getState: async () => STATES[outcomeSwitch.getOutcome()],
    subscribe(listener) {
      listener(STATES[outcomeSwitch.getOutcome()]);
      return outcomeSwitch.subscribeToOutcome(outcome =>
        listener(STATES[outcome]),
      );
    },
  };
}
