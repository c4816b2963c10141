import Slider from '@react-native-community/slider';
import {fireEvent, screen} from '@testing-library/react-native';

import {DARK_COLORS} from '../../../src/theme/tokens';
import {
  advanceTime,
  openTab,
  press,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';

async function openSettings(appOptions) {
  const services = await renderApp(appOptions);
  await openTab('Settings');
  return services;
}

function fireSliderEvent(eventName, value) {
  fireEvent(screen.UNSAFE_getByType(Slider), eventName, value);
  return advanceTime(0);
}

test('Settings shows the installed version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

describe('language', () => {
  test('applies at once', async () => {
    await openSettings();

    await press('Language');
    await press('日本語', 'radio');

    expect(screen.getByRole('heading', {name: '言語'})).toBeOnTheScreen();
  });

  test('survives a relaunch', async () => {
    const services = await openSettings();
    await press('Language');
    await press('Deutsch', 'radio');

    await relaunchApp(services);

    expect(screen.getByRole('tab', {name: 'Tresor'})).toBeOnTheScreen();
  });

  test('can follow the phone again', async () => {
    await renderApp({languageTags: ['fr-CA']});
    await openTab('Réglages');
    await press('Langue');
    await press('English', 'radio');

    await press('Same as phone', 'radio');

    expect(screen.getByRole('heading', {name: 'Langue'})).toBeOnTheScreen();
  });
});

describe('text size', () => {
  test('resizes only the sample during a drag', async () => {
    await openSettings();

    await fireSliderEvent('valueChange', 20);

    expect(screen.getByText('Is this easy to read?')).toHaveStyle({
      fontSize: 34,
    });
    expect(screen.getByText('Text size')).toHaveStyle({fontSize: 17});
  });

  test('resizes all text when the drag ends', async () => {
    await openSettings();

    await fireSliderEvent('slidingComplete', 20);

    expect(screen.getByText('Text size')).toHaveStyle({fontSize: 34});
  });

  test('grows by one step with the button', async () => {
    await openSettings();

    await press('Larger text');

    expect(screen.getByText('110%')).toBeOnTheScreen();
  });

  test('returns to the saved size and says so when the save fails', async () => {
    await openSettings({outcomes: {keyValueStore: 'writeFails'}});

    await fireSliderEvent('valueChange', 15);
    await fireSliderEvent('slidingComplete', 15);

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
  });
});

test('Dark overrides a light system appearance', async () => {
  await openSettings();

  await press('Dark', 'radio');

  expect(screen.getByText('Appearance')).toHaveStyle({color: DARK_COLORS.text});
});

test('the brightness switch brightens the next code', async () => {
  const {brightness} = await openSettings({samples: ['oneNetwork']});

  await press('Brighten the screen', 'switch');
  await openTab('Home');
  await press('Show code');

  expect(brightness.isBoosted).toBe(true);
});

describe('Restore purchases', () => {
  test('activates Premium in place', async () => {
    await openSettings({outcomes: {billing: 'ownedElsewhere'}});

    await press('Restore purchases');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });

  test('clears its result when the user leaves the tab', async () => {
    await openSettings();
    await press('Restore purchases');

    await openTab('Home');
    await openTab('Settings');

    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });
});
