import {screen} from '@testing-library/react-native';

import {createI18n} from '../../../src/i18n/createI18n';
import {runLookupTool} from '../../support/lookupSteps';
import {advanceTime, openTab, press, renderApp} from '../../support/renderApp';

test('the result shows the address, provider and country', async () => {
  await runLookupTool('Public Identity');

  expect(screen.getByText('203.0.113.42')).toBeOnTheScreen();
  expect(screen.getByText('Example Broadband Ltd')).toBeOnTheScreen();
  expect(screen.getByText('United Kingdom')).toBeOnTheScreen();
});

test('a failed provider lookup still shows the rest', async () => {
  await runLookupTool('Public Identity', {outcomes: {net: 'ispLookupFails'}});

  expect(screen.getByText('Could not be looked up')).toBeOnTheScreen();
  expect(screen.getByText('United Kingdom')).toBeOnTheScreen();
});

test('the address can be copied', async () => {
  const {clipboard} = await runLookupTool('Public Identity');

  await press('Copy address');

  expect(clipboard.copies).toEqual([
    {text: '203.0.113.42', isSensitive: false},
  ]);
});

test('the country is named in the language of the app', async () => {
  const {t} = createI18n(['zh-TW']);
  await renderApp({languageTags: ['zh-TW']});
  await openTab(t('common:tabs.tools'));
  await press(t('tools:publicIdentity.name'));

  await press(t('common:actions.run'));
  await advanceTime(1000);

  expect(screen.getByText('英國')).toBeOnTheScreen();
});
