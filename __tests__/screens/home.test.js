import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../dev/createFakeServices';
import {press, renderApp, switchOutcome} from '../support/renderApp';

test('the first run invites the host to make a code', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Make a code'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Vault, No saved networks')).toBeOnTheScreen();
});

test('launch sends no request and asks for no permission', async () => {
  const {net, permissions} = await renderApp();

  expect([...net.requests, ...permissions.requests]).toEqual([]);
});

test('the device language is the default', async () => {
  await renderApp({languageTags: ['zh-HK']});

  expect(screen.getByRole('tab', {name: '保險箱'})).toBeOnTheScreen();
});

test('an unreadable record is reported beside the readable ones', async () => {
  await renderApp({samples: ['oneNetwork', 'unreadableNetwork']});

  expect(screen.getByText('1 saved item could not be read')).toBeOnTheScreen();
  expect(screen.getByText('Maple House Guest')).toBeOnTheScreen();
});

test('a failed read at launch loses nothing and can be retried', async () => {
  const {keyValueStore, keychain} = await renderApp({samples: ['oneNetwork']});
  screen.unmount();
  keyValueStore.setOutcome('readFails');
  await renderApp({
    services: {...createFakeServices(), keyValueStore, keychain},
  });

  await switchOutcome(keyValueStore, 'working');
  await press('Try again');

  expect(screen.getByText('Maple House Guest')).toBeOnTheScreen();
  expect(await keychain.listPasswordRefs()).toHaveLength(1);
});

test('a render error offers a way back to Home', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  function CameraView() {
    throw new Error('render failed');
  }
  await renderApp({services: {...createFakeServices(), CameraView}});

  await press('Scan a code');
  await press('Back to Home');

  expect(screen.getByRole('heading', {name: 'Porchlight'})).toBeOnTheScreen();
  consoleError.mockRestore();
});
