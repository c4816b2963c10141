import {screen} from '@testing-library/react-native';

import {
  completeSpeedTest,
  openTile,
  pressStart,
  queryAdOffer,
  readSpeedHistory,
  SPEED_TEST_MS,
  WATCH_AD_LABEL,
} from '../../support/measurementSteps';
import {
  advanceTime,
  press,
  relaunchApp,
  switchOutcome,
} from '../../support/renderApp';

async function openLimitSheet(outcomes) {
  const services = await openTile('Speed', {
    samples: ['fiveSpeedTestsToday'],
    outcomes,
  });
  await pressStart();
  return services;
}

async function requestAd(outcomes) {
  const services = await openLimitSheet(outcomes);
  await press(WATCH_AD_LABEL);
  await advanceTime(100);
  return services;
}

async function countRunsViaAd(services) {
  return (await readSpeedHistory(services)).runs.filter(run => run.viaAd)
    .length;
}

test.each([
  ['skipped', /closed early/],
  ['unavailable', /No ad is available/],
])(
  'ad outcome %s starts no test and says why',
  async (ads, expectedMessage) => {
    const {net} = await requestAd({ads});

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(net.requests).toEqual([]);
  },
);

test('each test above the limit needs its own ad', async () => {
  await requestAd({ads: 'completed'});
  await advanceTime(SPEED_TEST_MS);

  await pressStart();

  expect(queryAdOffer()).toBeOnTheScreen();
});

test('a reward survives a failed test and a relaunch', async () => {
  const services = await requestAd({ads: 'completed', net: 'http429'});
  services.net.setOutcome('normal');

  await relaunchApp(services);
  await press('Speed');
  await completeSpeedTest();

  expect(await countRunsViaAd(services)).toBe(1);
});

test('dismissing the sheet does not repeat the previous choice', async () => {
  const services = await requestAd({ads: 'skipped'});
  services.ads.setOutcome('completed');

  await pressStart();
  await press('Not now');
  await advanceTime(SPEED_TEST_MS);

  expect(await countRunsViaAd(services)).toBe(0);
});

test('Go Premium opens the Premium screen', async () => {
  await openLimitSheet();

  await press('Go Premium');
  await advanceTime(100);

  expect(screen.getByRole('button', {name: /^Restore/})).toBeOnTheScreen();
});

test('Premium bought from the sheet lifts the limit', async () => {
  const services = await openLimitSheet();
  await press('Go Premium');
  await advanceTime(100);

  await press(/^Buy/);
  await advanceTime(1000);
  await completeSpeedTest();

  const {runs} = await readSpeedHistory(services);
  expect(runs.map(run => run.viaAd)).toEqual(Array(6).fill(false));
});

test('a reward earned after midnight is kept until the free tests are used', async () => {
  const services = await openTile('Speed', {
    now: '2027-03-10T23:59:50',
    samples: ['fiveSpeedTestsToday'],
    outcomes: {ads: 'completed'},
  });
  await pressStart();
  await advanceTime(15000);

  await press(WATCH_AD_LABEL);
  await advanceTime(SPEED_TEST_MS);

  expect(screen.getByText('4 of 5 free tests left today')).toBeOnTheScreen();
  expect((await readSpeedHistory(services)).hasUnusedReward).toBe(true);
});

test('declining mobile data after an ad keeps the reward', async () => {
  await requestAd({ads: 'completed', connection: 'cellular'});

  await press('Cancel');

  expect(screen.getByText('Your extra test is ready')).toBeOnTheScreen();
});

test('a reward that cannot be stored survives a failed test', async () => {
  const {keyValueStore, net} = await openLimitSheet({
    ads: 'completed',
    net: 'http429',
  });
  keyValueStore.setOutcome('writeFails');
  await press(WATCH_AD_LABEL);
  await advanceTime(SPEED_TEST_MS);
  net.setOutcome('normal');

  await completeSpeedTest();

  expect(screen.getByText(/^Enough for 4K/)).toBeOnTheScreen();
});

test('a reward that was not stored still earns only one test', async () => {
  const {keyValueStore} = await openLimitSheet({ads: 'completed'});
  keyValueStore.setOutcome('writeFails');
  await press(WATCH_AD_LABEL);
  await advanceTime(SPEED_TEST_MS);

  await pressStart();

  expect(queryAdOffer()).toBeOnTheScreen();
});

test('the house ad earns a test after 15 seconds', async () => {
  const services = await requestAd({ads: 'houseAd'});

  await advanceTime(15000);
  await press('Run my extra test');
  await advanceTime(SPEED_TEST_MS);

  expect(await countRunsViaAd(services)).toBe(1);
});

test('closing the house ad early earns nothing', async () => {
  const services = await requestAd({ads: 'houseAd'});

  await advanceTime(14000);
  await press('Close ad');
  await advanceTime(SPEED_TEST_MS);

  expect(screen.getByText(/closed early/)).toBeOnTheScreen();
  expect((await readSpeedHistory(services)).hasUnusedReward).toBe(false);
});

test('the house ad pauses while the app is in the background', async () => {
  const {appState} = await requestAd({ads: 'houseAd'});
  await advanceTime(5000);

  await switchOutcome(appState, 'background');
  await advanceTime(60000);

  expect(screen.getByText('Your extra test unlocks in 10 s')).toBeOnTheScreen();
});
