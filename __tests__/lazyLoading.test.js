import {
  advanceTime,
  openTool,
  press,
  renderApp,
  typeText,
} from './support/renderApp';

function isEvaluated(moduleName) {
  return require.resolve(moduleName) in require.cache;
}

test('the X.509 parser is not evaluated until TLS Inspector opens', async () => {
  await renderApp();
  expect(isEvaluated('@peculiar/asn1-x509')).toBe(false);

  await openTool('TLS Inspector');

  expect(isEvaluated('@peculiar/asn1-x509')).toBe(true);
});

test('zxcvbn is not evaluated until a password is checked', async () => {
  await renderApp();
  await openTool('Strength Checker');
  await typeText('Password', 'abcd1234');
  expect(isEvaluated('@zxcvbn-ts/core')).toBe(false);

  await press('Check password');

  expect(isEvaluated('@zxcvbn-ts/core')).toBe(true);
});

test('the OUI table is not evaluated until a scan finds a MAC address', async () => {
  await renderApp();
  await press('Devices');
  expect(isEvaluated('../src/data/ouiTable.json')).toBe(false);

  await press('Scan');
  await advanceTime(8000);

  expect(isEvaluated('../src/data/ouiTable.json')).toBe(true);
});
