import {screen} from '@testing-library/react-native';

import {returnToForeground} from '../support/premiumSteps';
import {openTab, press, renderApp, switchOutcome} from '../support/renderApp';

const PENDING_TITLE = 'Waiting for approval';

async function openPendingOffer() {
  const services = await renderApp({outcomes: {billing: 'pending'}});
  await press('Premium');
  return services;
}

test('the pending notice is removed when the purchase is declined', async () => {
  const {billing} = await openPendingOffer();
  await press('Buy Premium');

  await switchOutcome(billing, 'refused');

  expect(screen.queryByText(PENDING_TITLE)).toBeNull();
});

test('the pending notice stays when queries omit the purchase, as in StoreKit', async () => {
  const services = await openPendingOffer();
  const emptyResponse = await services.billing.getEntitlement();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue(emptyResponse);
  await press('Buy Premium');

  await returnToForeground(services);

  expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
});

test('the pending notice in Settings is removed when the purchase is approved', async () => {
  const {billing} = await renderApp({outcomes: {billing: 'pending'}});
  billing.setPurchaseState('pending');
  await openTab('Settings');
  await press('Restore purchases');

  await switchOutcome(billing, 'success');

  expect(screen.queryByText(PENDING_TITLE)).toBeNull();
});
