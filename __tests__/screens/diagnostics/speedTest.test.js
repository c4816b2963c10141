import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  completeSpeedTest,
  openTile,
  pressStart,
  readSpeedHistory,
  SPEED_TEST_MS,
} from '../../support/measurementSteps';
import {advanceTime, press, switchOutcome} from '../../support/renderApp';

const FULL_ALLOWANCE_TEXT = '5 of 5 free tests left today';

test('a result gives the speed, what it is good for and the data used', async () => {
  await openTile('Speed', {outcomes: {net: 'slowLink'}});

  await completeSpeedTest();

  expect(screen.getByText('2.4 Mbps')).toBeOnTheScreen();
  expect(
    screen.getByText('Fine for browsing, slow for video'),
  ).toBeOnTheScreen();
  expect(screen.getByText('This test used 2.9 MB of data')).toBeOnTheScreen();
});

test('the gauge shows the speed while the test runs', async () => {
  await openTile('Speed', {outcomes: {net: 'slowLink'}});

  await pressStart();
  await advanceTime(2000);

  expect(screen.getByText('2.4')).toBeOnTheScreen();
});

test('the gauge fills when motion is not reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  await openTile('Speed');

  await completeSpeedTest();
  await advanceTime(500);

  expect(screen.root.findAllByProps({stroke: 'url(#gaugeFill)'})).toHaveLength(
    1,
  );
});

test('the weekly chart shows a gap for a day without a test', async () => {
  await openTile('Speed', {samples: ['weekOfRuns']});

  expect(screen.getByLabelText('Fri, 291 Mbps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sat, no test')).toBeOnTheScreen();
});

test('a finished test uses up one free test', async () => {
  await openTile('Speed');

  await completeSpeedTest();

  expect(screen.getByText('4 of 5 free tests left today')).toBeOnTheScreen();
});

test.each([
  ['http403', 'The service reported an error'],
  ['http429', 'Too many requests'],
  ['captivePortal', 'Unexpected answer'],
  ['timeout', 'No answer in time'],
])(
  'outcome %s gives a failed card and uses up no free test',
  async (net, expectedTitle) => {
    await openTile('Speed', {outcomes: {net}});

    await completeSpeedTest();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(FULL_ALLOWANCE_TEXT)).toBeOnTheScreen();
  },
);

test.each([
  ['Stop', () => press('Stop')],
  ['Back', () => press('Back')],
  ['suspension', ({appState}) => switchOutcome(appState, 'background')],
  ['a network change', ({connection}) => switchOutcome(connection, 'cellular')],
])(
  'a test ended by %s is neither stored nor counted',
  async (_, interruptTest) => {
    const services = await openTile('Speed');
    await pressStart();

    await interruptTest(services);
    await advanceTime(SPEED_TEST_MS);

    expect(await readSpeedHistory(services)).toMatchObject({
      runs: [],
      dailyCounters: [],
    });
  },
);

test('the free tests return at midnight while the screen is open', async () => {
  await openTile('Speed', {
    now: '2027-03-10T23:59',
    samples: ['fiveSpeedTestsToday'],
  });
  expect(screen.getByText('No free tests left today')).toBeOnTheScreen();

  await advanceTime(70000);

  expect(screen.getByText(FULL_ALLOWANCE_TEXT)).toBeOnTheScreen();
});

test('on cellular, Cancel sends nothing', async () => {
  const {net} = await openTile('Speed', {outcomes: {connection: 'cellular'}});

  await pressStart();
  await press('Cancel');

  expect(net.requests).toEqual([]);
});

test('on cellular, the test runs once the user agrees', async () => {
  const services = await openTile('Speed', {
    outcomes: {connection: 'cellular'},
  });

  await pressStart();
  await press('Test anyway');
  await advanceTime(SPEED_TEST_MS);

  expect((await readSpeedHistory(services)).runs).toHaveLength(1);
});

test('offline, the test says so instead of offering an ad, and sends nothing', async () => {
  const {net} = await openTile('Speed', {
    samples: ['fiveSpeedTestsToday'],
    outcomes: {connection: 'offline'},
  });

  await pressStart();

  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  expect(net.requests).toEqual([]);
});

test('a result that cannot be stored is shown with a message', async () => {
  await openTile('Speed', {outcomes: {keyValueStore: 'writeFails'}});

  await completeSpeedTest();

  expect(screen.getByText(/^Enough for 4K/)).toBeOnTheScreen();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
