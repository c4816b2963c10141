import {screen} from '@testing-library/react-native';

import {runLookupTool} from '../../support/lookupSteps';
import {press} from '../../support/renderApp';

test('the result shows the score and the address after redirects', async () => {
  await runLookupTool('Header Check', {text: 'redirect.example'});

  expect(screen.getByLabelText('Score: 67 out of 100')).toBeOnTheScreen();
  expect(
    screen.getByText('https://www.redirect.example/welcome'),
  ).toBeOnTheScreen();
});

test('a disabled header shows its value, meaning and fix', async () => {
  await runLookupTool('Header Check', {text: 'weak.example'});

  expect(screen.getByText('ALLOWALL')).toBeOnTheScreen();
  expect(
    screen.getByText(/Stops other sites from embedding/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/turns the protection off/)).toBeOnTheScreen();
});

test('a recommended value can be copied', async () => {
  const {clipboard} = await runLookupTool('Header Check', {
    text: 'bare.example',
  });

  await press('Copy example for X-Content-Type-Options');

  expect(clipboard.copies).toEqual([{text: 'nosniff', isSensitive: false}]);
});

test('a site with six strong headers has nothing to change', async () => {
  await runLookupTool('Header Check', {text: 'secure.example'});

  expect(screen.getByText('Well protected')).toBeOnTheScreen();
  expect(screen.queryByText('What to change')).toBeNull();
});

test('a refused page is scored with a note', async () => {
  await runLookupTool('Header Check', {text: 'restricted.example'});

  expect(screen.getByText(/refused access \(403\)/)).toBeOnTheScreen();
});
