import {screen} from '@testing-library/react-native';

import {
  press,
  relaunchApp,
  renderApp,
  switchOutcome,
  typeText,
} from '../../support/renderApp';
import {
  decodeShownCode,
  fillShareForm,
  readStoredEntries,
} from '../../support/sharingSteps';

const PASSWORD = 'tulip-Orbit-1047';

async function showCode(samples = ['oneNetwork']) {
  const services = await renderApp({samples});
  await press('Show code');
  return services;
}

test('the password is hidden until asked for', async () => {
  await showCode();
  expect(screen.queryByText(PASSWORD)).toBeNull();

  await press('Show password');

  expect(screen.getByText(PASSWORD)).toBeOnTheScreen();
});

test('a shown password is masked in the app switcher', async () => {
  const {appState} = await showCode();
  await press('Show password');

  await switchOutcome(appState, 'inactive');

  expect(screen.queryByText(PASSWORD)).toBeNull();
});

test('the password is copied as sensitive', async () => {
  const {clipboard} = await showCode();

  await press('Copy Password');

  expect(clipboard.copies).toEqual([{text: PASSWORD, isSensitive: true}]);
});

test('a missing password is asked for again before any code is shown', async () => {
  await showCode(['networkWithoutPassword']);
  expect(screen.queryByLabelText(/^QR code/)).toBeNull();

  await press('Enter password');
  await typeText('Password', 'abcd1234');
  await press('Save');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Maple House Guest;P:abcd1234;;');
});

test('an entry without its password is not recorded as used', async () => {
  const services = await renderApp({samples: ['networkWithoutPassword']});
  const previousEntries = await readStoredEntries(services);

  await press('Show code');

  expect(await readStoredEntries(services)).toEqual(previousEntries);
});

describe('the brightness boost', () => {
  async function boostBrightness() {
    const services = await showCode();
    await press('Brighten the screen', 'switch');
    return services;
  }

  test('starts when it is switched on', async () => {
    const {brightness} = await boostBrightness();

    expect(brightness.isBoosted).toBe(true);
  });

  test('ends on leaving the screen', async () => {
    const {brightness} = await boostBrightness();

    await press('Back');

    expect(brightness.isBoosted).toBe(false);
  });

  test('ends when the app leaves the foreground', async () => {
    const {appState, brightness} = await boostBrightness();

    await switchOutcome(appState, 'inactive');

    expect(brightness.isBoosted).toBe(false);
  });
});

describe('colour presets', () => {
  test('a chosen preset is stored with the entry', async () => {
    const services = await showCode(['oneNetwork', 'premium']);
    await press('Navy', 'radio');

    await relaunchApp(services);
    await press('Show code');

    expect(screen.getByRole('radio', {name: 'Navy'})).toBeChecked();
  });

  test('a preset opens Premium on the free tier', async () => {
    await showCode();

    await press('Navy, needs Premium', 'radio');

    expect(screen.getByRole('heading', {name: 'Premium'})).toBeOnTheScreen();
  });
});

describe('the guest card', () => {
  test('leaves out a hidden password', async () => {
    const {printer} = await showCode();

    await press('Print a guest card');

    expect(printer.jobs[0].html).not.toContain(PASSWORD);
  });

  test('includes a shown password', async () => {
    const {printer} = await showCode();
    await press('Show password');

    await press('Print a guest card');

    expect(printer.jobs[0].html).toContain(PASSWORD);
  });

  test('prints markup in a name as text', async () => {
    const {printer} = await renderApp();
    await fillShareForm({ssid: '<b>R&D</b>', password: PASSWORD});
    await press('Generate');

    await press('Print a guest card');

    expect(printer.jobs[0].html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
  });
});
