import {screen} from '@testing-library/react-native';

import {openTool, press, renderApp, typeText} from '../../support/renderApp';

describe('Password Generator', () => {
  async function openGenerator() {
    const services = await renderApp();
    await openTool('Password Generator');
    return services;
  }

  test('copies the shown password as sensitive', async () => {
    const {clipboard} = await openGenerator();

    await press('Copy password');

    const [{text, isSensitive}] = clipboard.copies;
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(isSensitive).toBe(true);
  });

  test('follows the chosen length and sets', async () => {
    const {clipboard} = await openGenerator();

    await press('Longer');
    await press('Small letters (a–z)', 'switch');
    await press('Capital letters (A–Z)', 'switch');
    await press('Copy password');

    expect(clipboard.copies[0].text).toMatch(/^\d{17}$/);
  });

  test('keeps the last set switched on', async () => {
    await openGenerator();

    await press('Small letters (a–z)', 'switch');
    await press('Capital letters (A–Z)', 'switch');

    expect(screen.getByRole('switch', {name: 'Digits (0–9)'})).toBeDisabled();
  });

  test('passes the password to the Share form', async () => {
    const {clipboard} = await openGenerator();
    await press('Copy password');

    await press('Use for Wi-Fi');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      clipboard.copies[0].text,
    );
  });
});

describe('Strength Checker', () => {
  async function submitPassword(password) {
    const services = await renderApp();
    await openTool('Strength Checker');
    await typeText('Password', password);
    await press('Check password');
    return services;
  }

  test('explains why a common password is weak', async () => {
    await submitPassword('password');

    expect(screen.getByRole('heading', {name: 'Very weak'})).toBeOnTheScreen();
    expect(
      screen.getByText('It is one of the 10 most used passwords.'),
    ).toBeOnTheScreen();
  });

  test('sends nothing and offers no sharing', async () => {
    const {net} = await submitPassword('tulip-Orbit-1047');

    expect(net.requests).toEqual([]);
    expect(screen.queryByLabelText('Share result')).toBeNull();
  });

  test('clears the verdict when the password changes', async () => {
    await submitPassword('password');

    await typeText('Password', 'password-and-more');

    expect(screen.queryByText('Very weak')).toBeNull();
  });

  test('refuses oversized input', async () => {
    await submitPassword('a'.repeat(100000));

    expect(screen.getByText(/The limit is 128 characters/)).toBeOnTheScreen();
  });
});
