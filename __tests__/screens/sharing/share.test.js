import {screen} from '@testing-library/react-native';

import {delayMethod} from '../../support/delayMethod';
import {
  advanceTime,
  openTool,
  press,
  pressReturnKey,
  relaunchApp,
  renderApp,
  typeText,
} from '../../support/renderApp';
import {
  decodeShownCode,
  fillShareForm,
  pressTwice,
  readStoredEntries,
} from '../../support/sharingSteps';

const NETWORK = {ssid: 'Studio', password: 'abcd1234'};

test('outer spaces are pointed out and kept', async () => {
  await renderApp();
  await fillShareForm({ssid: 'Studio ', password: ' abcd1234'});
  expect(screen.getAllByText(/starts or ends with a space/)).toHaveLength(2);

  await pressReturnKey('Password');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Studio ;P: abcd1234;;');
});

test('an invisible character in a pasted name is pointed out and kept', async () => {
  await renderApp();
  await fillShareForm({...NETWORK, ssid: '\u200eStudio'});
  expect(screen.getByText(/an invisible character/)).toBeOnTheScreen();

  await press('Generate');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:\u200eStudio;P:abcd1234;;');
});

test.each(['{{name}}', '$t(common:tabs.home)', '$& $1'])(
  'the name "%s" is not read as translation syntax',
  async ssid => {
    await renderApp();
    await fillShareForm({...NETWORK, ssid});

    await press('Generate');

    expect(screen.getByLabelText(`QR code to join ${ssid}`)).toBeOnTheScreen();
  },
);

test('an open hidden network drops the typed password', async () => {
  await renderApp();
  await fillShareForm(NETWORK);

  await press('Open', 'radio');
  await press('Hidden network', 'switch');
  await press('Generate');

  expect(decodeShownCode()).toBe('WIFI:T:nopass;S:Studio;H:true;;');
});

test('a name above 32 bytes shows its byte count while typing', async () => {
  await renderApp();

  await fillShareForm({...NETWORK, ssid: '家'.repeat(11)});

  expect(
    screen.getByText(/at most 32 bytes. This one has 33/),
  ).toBeOnTheScreen();
});

test.each(['Network name', 'Password'])(
  'the system does not correct or autofill the %s',
  async label => {
    await renderApp();

    await press('Share');

    expect(screen.getByLabelText(label).props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      autoComplete: 'off',
      importantForAutofill: 'no',
    });
  },
);

test('a saved network is one tap from its code after a relaunch', async () => {
  const services = await renderApp();
  await fillShareForm(NETWORK);
  await press('Save to Vault');
  await relaunchApp(services);

  await press('Show code');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Studio;P:abcd1234;;');
});

test('two quick taps on Save create one entry', async () => {
  const services = await renderApp();
  await fillShareForm(NETWORK);

  await pressTwice('Save to Vault');

  expect(await readStoredEntries(services)).toHaveLength(1);
});

test('a save that completes after Back leaves the current screen open', async () => {
  const {keychain} = await renderApp();
  delayMethod(keychain, 'setPassword', 2000);
  await fillShareForm(NETWORK);
  await press('Save to Vault');
  await press('Back');
  await press('Discard');
  await fillShareForm({...NETWORK, ssid: 'Attic'});

  await advanceTime(2000);

  expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Attic');
});

test('a failed save shows an error and keeps the input', async () => {
  await renderApp({outcomes: {keychain: 'writeFails'}});
  await fillShareForm(NETWORK);

  await press('Save to Vault');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('abcd1234');
});

test('saving a stored name offers to update it, even in a full Vault', async () => {
  const services = await renderApp({samples: ['threeNetworks']});
  await fillShareForm({...NETWORK, ssid: 'Maple House'});

  await press('Save to Vault');
  await press('Update');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Maple House;P:abcd1234;;');
  expect(await readStoredEntries(services)).toHaveLength(3);
});

test('going back can be cancelled to keep unsaved input', async () => {
  await renderApp();
  await fillShareForm(NETWORK);

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Studio');
});

test('discarding unsaved input returns to Home', async () => {
  await renderApp();
  await fillShareForm(NETWORK);

  await press('Back');
  await press('Discard');

  expect(screen.getByRole('heading', {name: 'Porchlight'})).toBeOnTheScreen();
});

test('after saving from the code, Back skips the form', async () => {
  await renderApp();
  await fillShareForm(NETWORK);
  await press('Generate');
  await press('Save to Vault');

  await press('Back');

  expect(screen.getByLabelText('Vault, 1 of 3 saved')).toBeOnTheScreen();
});

test('Hotspot QR turns the typed details into a code', async () => {
  await renderApp();
  await openTool('Hotspot QR');

  await typeText('Hotspot name', 'Family’s iPhone');
  await typeText('Password', 'abcd1234');
  await press('Generate');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Family’s iPhone;P:abcd1234;;');
});
