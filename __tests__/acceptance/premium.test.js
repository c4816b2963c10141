import {screen} from '@testing-library/react-native';

import {
  readStoredEntitlement,
  saveAnotherNetwork,
} from '../support/premiumSteps';
import {press, renderApp} from '../support/renderApp';
import {readStoredEntries} from '../support/sharingSteps';

test('acceptance 3: a fourth save on the free tier opens Premium and stores nothing', async () => {
  const services = await renderApp({samples: ['threeNetworks']});
  const passwordRefs = await services.keychain.listPasswordRefs();

  await saveAnotherNetwork();

  expect(screen.getByRole('heading', {name: 'Premium'})).toBeOnTheScreen();
  expect(screen.getByText('Your Vault is full')).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toHaveLength(3);
  expect(await services.keychain.listPasswordRefs()).toEqual(passwordRefs);
});

test('acceptance 12: Restore on a fresh install activates Premium', async () => {
  const services = await renderApp({outcomes: {billing: 'ownedElsewhere'}});

  await press('Premium');
  await press('Restore purchases');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  expect(await readStoredEntitlement(services)).toEqual({
    premium: true,
    source: 'restore',
    verifiedAt: expect.any(String),
  });
});

test('acceptance 12: Restore removes the Vault limit at once', async () => {
  const services = await renderApp({
    samples: ['threeNetworks'],
    outcomes: {billing: 'ownedElsewhere'},
  });

  await saveAnotherNetwork();
  await press('Restore purchases');
  await press('Save to Vault');

  expect(await readStoredEntries(services)).toHaveLength(4);
});
