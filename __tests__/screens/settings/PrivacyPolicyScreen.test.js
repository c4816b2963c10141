import {screen} from '@testing-library/react-native';

import * as config from '../../../src/config';
import {openTab, press, renderApp} from '../../support/renderApp';

function listContactedHosts() {
  // These are identifiers, or names that are looked up but never connected to.
  const {
    AD_DOMAINS,
    APPLICATION_ID,
    DNS_TIMING_DOMAINS,
    PREMIUM_PRODUCT_ID,
    ...endpoints
  } = config;
  return JSON.stringify(endpoints).match(/(?<="|\/\/)[\w-]+(\.[\w-]+)+/g);
}

test('the policy opens offline and lists every host in the config', async () => {
  await renderApp({outcomes: {connection: 'offline'}});

  await openTab('Settings');
  await press('Privacy policy');

  const unlistedHosts = listContactedHosts().filter(
    host => screen.queryAllByText(host).length === 0,
  );
  expect(unlistedHosts).toEqual([]);
});
