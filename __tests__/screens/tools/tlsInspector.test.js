import {screen} from '@testing-library/react-native';

import {runLookupTool} from '../../support/lookupSteps';
import {press} from '../../support/renderApp';

test('a good certificate shows its verdict, days left, key and chain', async () => {
  await runLookupTool('TLS Inspector');

  expect(screen.getByText('Valid and trusted')).toBeOnTheScreen();
  expect(screen.getByText('63 days left')).toBeOnTheScreen();
  expect(screen.getByText('RSA 2048')).toBeOnTheScreen();
  expect(screen.getByText(/Signed by Example Root CA/)).toBeOnTheScreen();
});

test('a pasted URL is inspected at its host and port', async () => {
  const {net} = await runLookupTool('TLS Inspector', {
    text: 'https://Example.org:8443/login',
  });

  expect(net.requests).toMatchObject([{host: 'example.org', port: 8443}]);
});

test.each([
  ['expired.example', 'Certificate expired'],
  ['self-signed.example', 'Self-signed certificate'],
  ['wrong-host.example', 'Issued for another site'],
  ['untrusted.example', 'Not trusted'],
  ['expiring.example', 'Expires soon'],
])('%s shows "%s" above the certificate', async (text, expectedTitle) => {
  await runLookupTool('TLS Inspector', {text});

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('Issued to')).toBeOnTheScreen();
});

test('every finding is listed', async () => {
  await runLookupTool('TLS Inspector', {text: 'weak.example'});

  expect(screen.getByText('Weak certificate')).toBeOnTheScreen();
  expect(screen.getByText('Outdated encryption')).toBeOnTheScreen();
});

test('the fingerprint can be copied', async () => {
  const {clipboard} = await runLookupTool('TLS Inspector');

  await press('Copy SHA-256 fingerprint');

  expect(clipboard.copies[0].text).toMatch(/^([\dA-F]{2}:){31}[\dA-F]{2}$/);
});
