import {openTool, press, renderApp, typeText} from '../../support/renderApp';

const ZXCVBN_PATH = require.resolve('@zxcvbn-ts/core');

test('zxcvbn is not evaluated until a password is checked', async () => {
  await renderApp();
  await openTool('Strength Checker');
  await typeText('Password', 'abcd1234');
  expect(ZXCVBN_PATH in require.cache).toBe(false);

  await press('Check password');

  expect(ZXCVBN_PATH in require.cache).toBe(true);
});
