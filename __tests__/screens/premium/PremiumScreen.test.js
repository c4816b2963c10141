import {screen} from '@testing-library/react-native';

import {delayMethod} from '../../support/delayMethod';
import {
  readStoredEntitlement,
  saveAnotherNetwork,
} from '../../support/premiumSteps';
import {
  advanceTime,
  press,
  relaunchApp,
  renderApp,
  switchOutcome,
} from '../../support/renderApp';

async function openPremium(appOptions) {
  const services = await renderApp(appOptions);
  await press(/^Premium/);
  return services;
}

async function buyWithOutcome(outcome) {
  const services = await openPremium();
  await switchOutcome(services.billing, outcome);
  await press('Buy Premium');
  return services;
}

/** Keeps the store's sheet for `methodName` open for `durationMs`. */
function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

describe('the offer', () => {
  test('shows the price, the terms and every benefit', async () => {
    await openPremium();

    for (const text of [
      '£4.99',
      'Pay once, keep it for life',
      'Wi-Fi sharing stays free for everyone.',
      'Unlimited saved networks',
      'Unlimited speed tests, no ads',
      'Nicknames for your devices',
      'The last 50 scans instead of 3',
      'Five styles, including gradients',
      'Priority access to what comes next',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('names a locked colour as the reason', async () => {
    await renderApp({samples: ['oneNetwork']});

    await press('Show code');
    await press('Navy, needs Premium', 'radio');

    expect(screen.getByText('Add some colour')).toBeOnTheScreen();
  });

  test('loads the price after Try again', async () => {
    const {billing} = await openPremium({outcomes: {billing: 'unreachable'}});

    await switchOutcome(billing, 'success');
    await press('Try again');

    expect(screen.getByText('£4.99')).toBeOnTheScreen();
  });

  test('says that the phone is offline', async () => {
    await openPremium({outcomes: {connection: 'offline'}});

    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  });

  test('replaces the offline notice with the price on reconnection', async () => {
    const {connection} = await openPremium({outcomes: {connection: 'offline'}});
    await press('Buy Premium');

    await switchOutcome(connection, 'wifi');

    expect(screen.getByText('£4.99')).toBeOnTheScreen();
    expect(screen.queryByText('No internet connection')).toBeNull();
  });

  test('explains a lapse', async () => {
    await openPremium({samples: ['premium'], outcomes: {billing: 'refunded'}});

    expect(screen.getByText('Premium has ended')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  test('activates and saves Premium', async () => {
    const services = await buyWithOutcome('success');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    expect(await readStoredEntitlement(services)).toMatchObject({
      premium: true,
      source: 'store',
    });
  });

  test('returns to the form with its input intact', async () => {
    await renderApp({samples: ['threeNetworks']});
    await saveAnotherNetwork();

    await press('Buy Premium');

    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Studio');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('abcd1234');
  });

  test('shows no notice after a cancellation', async () => {
    await buyWithOutcome('cancelled');

    expect(listHeadings()).toEqual(['Premium', 'Get all of Porchlight']);
    expect(screen.getByRole('button', {name: 'Buy Premium'})).toBeEnabled();
  });

  test.each([
    ['refused', 'The payment did not go through'],
    ['slow', 'The store is slow to answer'],
    ['unreachable', 'The store cannot be reached'],
    ['unavailable', 'Buying is not available'],
    ['unverified', 'The purchase is not confirmed'],
    ['pending', 'Waiting for approval'],
  ])('explains outcome=%s and leaves Premium off', async (outcome, title) => {
    const services = await buyWithOutcome(outcome);
    await advanceTime(20000);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect((await readStoredEntitlement(services)).premium).toBe(false);
  });

  test('succeeds after the payment sheet stays open for a minute', async () => {
    const {billing} = await openPremium();
    delayMethod(billing, 'buyPremium', 60000);

    await press('Buy Premium');
    await advanceTime(60000);

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test('opens one payment sheet for a double tap', async () => {
    const {billing} = await openPremium();
    const buyPremium = delayMethod(billing, 'buyPremium', 1000);

    await press('Buy Premium');
    await press('Buy Premium');

    expect(buyPremium).toHaveBeenCalledTimes(1);
  });

  test('completes after the user has left the screen', async () => {
    const services = await openPremium();
    delayMethod(services.billing, 'buyPremium', 1000);

    await press('Buy Premium');
    await press('Back');
    await advanceTime(1000);

    expect((await readStoredEntitlement(services)).premium).toBe(true);
  });
});

describe('a pending purchase', () => {
  test('activates Premium when it is approved', async () => {
    const {billing} = await buyWithOutcome('pending');

    await switchOutcome(billing, 'success');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test('is still shown after a relaunch', async () => {
    await relaunchApp(await buyWithOutcome('pending'));

    await press('Premium');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says when the account has no purchase', async () => {
    await openPremium();

    await press('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('succeeds after the sign-in sheet stays open for a minute', async () => {
    const {billing} = await openPremium({
      outcomes: {billing: 'ownedElsewhere'},
    });
    delayMethod(billing, 'restore', 60000);

    await press('Restore purchases');
    await advanceTime(60000);

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });
});
