import {screen} from '@testing-library/react-native';

import {runLookupTool} from '../../support/lookupSteps';
import {press} from '../../support/renderApp';

test('a registered domain shows its registrar, dates, status and name servers', async () => {
  await runLookupTool('Domain Lookup');

  expect(screen.getByText('Example Registrar Ltd')).toBeOnTheScreen();
  expect(screen.getByText('412 days left')).toBeOnTheScreen();
  expect(screen.getByText('Locked against transfer')).toBeOnTheScreen();
  expect(
    screen.getByText('ns1.example.org\nns2.example.org'),
  ).toBeOnTheScreen();
});

test.each([
  ['example.jp', 'Example Trading K.K.'],
  ['bücher.de', 'bücher.de (xn--bcher-kva.de) has an owner.'],
  ['xn--0.com', 'xn--0.com has an owner.'],
  ['expired.example', 'Expired 12 days ago'],
  ['suspended.example', 'Suspended'],
  ['unregistered.example', 'Not registered'],
  ['example.es', 'No lookup service'],
  ['throttled.example', 'Too many requests'],
  ['printer.local', 'Unknown ending'],
])('%s shows "%s"', async (text, expectedText) => {
  await runLookupTool('Domain Lookup', {text});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Show all reveals the end of the raw reply', async () => {
  await runLookupTool('Domain Lookup');
  expect(screen.queryByText(/delegationSigned/)).toBeNull();

  await press('Show all');

  expect(screen.getByText(/delegationSigned/)).toBeOnTheScreen();
});

test('a registry without a lookup service links to its website', async () => {
  const {links} = await runLookupTool('Domain Lookup', {text: 'example.es'});

  await press('Open the registry’s website');

  expect(links.openedTargets).toEqual(['https://www.dominios.es/en']);
});
