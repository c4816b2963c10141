import {screen} from '@testing-library/react-native';

import {
  completeHealthTest,
  completeSpeedTest,
  openTile,
  pressStart,
  queryAdOffer,
  readSpeedHistory,
  SPEED_TEST_MS,
  WATCH_AD_LABEL,
} from '../support/measurementSteps';
import {advanceTime, press} from '../support/renderApp';

test('acceptance 5: the sixth free speed test needs an ad and is stored with viaAd', async () => {
  const services = await openTile('Speed', {outcomes: {ads: 'completed'}});
  for (let testCount = 0; testCount < 5; testCount += 1) {
    await completeSpeedTest();
  }

  await pressStart();
  expect(screen.getByText('Go Premium')).toBeOnTheScreen();
  await press(WATCH_AD_LABEL);
  await advanceTime(SPEED_TEST_MS);

  const {runs, dailyCounters} = await readSpeedHistory(services);
  expect(runs.map(run => run.viaAd)).toEqual([true, ...Array(5).fill(false)]);
  expect(dailyCounters).toMatchObject([{speedTests: 6, adsWatched: 1}]);
});

test('acceptance 6: ten speed tests on Premium show no ad offer', async () => {
  const services = await openTile('Speed', {samples: ['premium']});

  for (let testCount = 0; testCount < 10; testCount += 1) {
    await completeSpeedTest();
    expect(queryAdOffer()).toBeNull();
  }

  const {runs} = await readSpeedHistory(services);
  expect(runs.map(run => run.viaAd)).toEqual(Array(10).fill(false));
});

test('acceptance 9: a blocked target has 100% loss, is Poor and is named', async () => {
  await openTile('Health', {outcomes: {net: 'netflixBlocked'}});

  await press('Netflix', 'radio');
  await completeHealthTest();

  expect(screen.getByLabelText('Loss: 100 %')).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Poor'})).toBeOnTheScreen();
  expect(
    screen.getByText(/^Netflix did not answer.*probably with Netflix/),
  ).toBeOnTheScreen();
});
