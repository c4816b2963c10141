import {screen} from '@testing-library/react-native';

import {runLookupTool} from '../support/lookupSteps';

test('acceptance 10: MX, SPF ending -all and DMARC p=reject score 100', async () => {
  await runLookupTool('Email DNS', {text: 'secure.example'});

  expect(screen.getByText('10 mail.secure.example')).toBeOnTheScreen();
  expect(screen.getByText('v=spf1 mx -all')).toBeOnTheScreen();
  expect(screen.getByText('v=DMARC1; p=reject')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 100 out of 100')).toBeOnTheScreen();
});

test('acceptance 11: Public Identity in aeroplane mode shows the offline message', async () => {
  await runLookupTool('Public Identity', {outcomes: {connection: 'offline'}});

  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Run again'})).toBeEnabled();
});
