import {screen} from '@testing-library/react-native';

import {
  returnToForeground,
  saveAnotherNetwork,
} from '../../support/premiumSteps';
import {relaunchApp, renderApp, switchOutcome} from '../../support/renderApp';
import {readStoredEntries} from '../../support/sharingSteps';

function isPremiumShown() {
  return screen.queryByLabelText('Premium, Premium is active') !== null;
}

test('Home shows the saved entitlement without waiting for a slow store', async () => {
  await renderApp({samples: ['premium'], outcomes: {billing: 'slow'}});

  expect(isPremiumShown()).toBe(true);
});

test('a purchase that completed while the app was closed applies at launch', async () => {
  const services = await renderApp();
  services.billing.setPurchaseState('owned');

  await relaunchApp(services);

  expect(isPremiumShown()).toBe(true);
});

test('a purchase that completed while offline applies on reconnection', async () => {
  const services = await renderApp({outcomes: {connection: 'offline'}});
  services.billing.setPurchaseState('owned');

  await switchOutcome(services.connection, 'cellular');

  expect(isPremiumShown()).toBe(true);
});

test('a refund that the store does not report applies on return to the foreground', async () => {
  const services = await renderApp({samples: ['premium']});
  services.billing.setPurchaseState('none');

  await returnToForeground(services);

  expect(isPremiumShown()).toBe(false);
});

test('a lapse deletes no entry and no password', async () => {
  const services = await renderApp({samples: ['premium', 'fiftyNetworks']});
  const passwordRefs = await services.keychain.listPasswordRefs();

  await switchOutcome(services.billing, 'refunded');
  await relaunchApp(services);

  expect(isPremiumShown()).toBe(false);
  expect(await readStoredEntries(services)).toHaveLength(50);
  expect(await services.keychain.listPasswordRefs()).toEqual(passwordRefs);
});

test('a lapse blocks a new entry above the free limit', async () => {
  const services = await renderApp({samples: ['premium', 'fiftyNetworks']});

  await switchOutcome(services.billing, 'refunded');
  await saveAnotherNetwork();

  expect(screen.getByText('Your Vault is full')).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toHaveLength(50);
});
