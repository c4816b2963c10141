import {screen} from '@testing-library/react-native';

import {runLookupTool} from '../../support/lookupSteps';
import {press} from '../../support/renderApp';

test('an email address is checked without sending its local part', async () => {
  const {net} = await runLookupTool('Email DNS', {text: 'private@Example.org'});

  expect(screen.getByLabelText('Score: 90 out of 100')).toBeOnTheScreen();
  expect(JSON.stringify(net.requests)).not.toContain('private');
});

test.each([
  ['example.org', /The policy only watches/],
  ['weak.example', /Add this TXT record at _dmarc.weak.example/],
  ['duplicate.example', /more than one SPF record/],
  ['redirect.example', 'The record of secure.example applies here.'],
  ['hosted.example', /p=quarantine; pct=25/],
  ['https://www.example.org/', 'These are the records of example.org.'],
  ['no-mail.example', /accepts no mail/],
  ['unregistered.example', 'Domain not found'],
  ['broken.example', 'The DNS lookup failed'],
])('%s shows "%s"', async (text, expectedText) => {
  await runLookupTool('Email DNS', {text});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the shared text has the domain, the score and each record', async () => {
  const {shareSheet} = await runLookupTool('Email DNS');

  await press('Share result');

  expect(shareSheet.sharedTexts[0]).toContain('Email DNS\nexample.org\n90/100');
  expect(shareSheet.sharedTexts[0]).toContain('DMARC: 20/30\nv=DMARC1; p=none');
});
