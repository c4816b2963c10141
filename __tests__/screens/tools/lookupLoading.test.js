import {openTab, press, renderApp} from '../../support/renderApp';

function isPackageEvaluated(packageName) {
  return require.resolve(packageName) in require.cache;
}

test('the X.509 parser is not evaluated until TLS Inspector opens', async () => {
  await renderApp();
  await openTab('Tools');
  expect(isPackageEvaluated('@peculiar/asn1-x509')).toBe(false);

  await press('TLS Inspector');

  expect(isPackageEvaluated('@peculiar/asn1-x509')).toBe(true);
});
