import {screen} from '@testing-library/react-native';

import japaneseText from '../../../src/i18n/locales/ja/health.json';
import {
  completeHealthTest,
  HEALTH_TEST_MS,
  openTile,
  pressStart,
  readHealthRuns,
} from '../../support/measurementSteps';
import {
  advanceTime,
  press,
  relaunchApp,
  switchOutcome,
} from '../../support/renderApp';

test.each([
  ['normal', 'Good', /should run smoothly/],
  ['slowLink', 'Good', /steady but slow/],
  ['unstableLink', 'Unstable', /^Google missed 1 of 30 checks/],
  ['jitteryLink', 'Poor', /uneven pace/],
  ['googleAndNetflixBlocked', 'Poor', /failed too \(Netflix\)/],
  ['timeout', 'Poor', /the problem is your connection/],
])(
  'outcome %s gives the verdict %s and its explanation',
  async (net, verdict, expectedMessage) => {
    await openTile('Health', {outcomes: {net}});

    await completeHealthTest();

    expect(screen.getByRole('heading', {name: verdict})).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('on cellular, the advice is about the signal instead of the router', async () => {
  await openTile('Health', {
    outcomes: {net: 'unstableLink', connection: 'cellular'},
  });

  await completeHealthTest();

  expect(screen.getByText(/a stronger signal/)).toBeOnTheScreen();
});

test('the other failed sites are joined with the separator of the language', async () => {
  const {net} = await openTile(japaneseText.tile.title, {
    languageTags: ['ja-JP'],
    outcomes: {net: 'googleAndNetflixBlocked'},
  });
  const {resolveHost} = net;
  net.resolveHost = async request =>
    request.host === 'www.apple.com' ? [] : resolveHost(request);

  await press(japaneseText.start);
  await advanceTime(HEALTH_TEST_MS);

  expect(screen.getByText(/Apple、Netflix/)).toBeOnTheScreen();
});

test('the live chart marks a lost probe before the test ends', async () => {
  await openTile('Health', {outcomes: {net: 'unstableLink'}});

  await pressStart();
  await advanceTime(20000);

  expect(screen.getAllByTestId('lost-probe')).toHaveLength(1);
});

test('a target that answers is the only one contacted', async () => {
  const {net} = await openTile('Health');

  await completeHealthTest();

  const lookups = net.requests.filter(({method}) => method === 'resolveHost');
  expect(lookups).toMatchObject([{host: 'www.google.com'}]);
});

test('a captive portal gives a failed card instead of figures', async () => {
  await openTile('Health', {outcomes: {net: 'captivePortal'}});

  await completeHealthTest();

  expect(screen.getByText('No secure connection')).toBeOnTheScreen();
});

test('offline, the test says so and sends nothing', async () => {
  const {net} = await openTile('Health', {outcomes: {connection: 'offline'}});

  await pressStart();

  expect(screen.getByText('No internet connection')).toBeOnTheScreen();
  expect(net.requests).toEqual([]);
});

test.each([
  ['appState', 'background', 'Interrupted'],
  ['connection', 'cellular', 'The connection changed'],
])(
  'a run is discarded when %s becomes %s',
  async (serviceName, outcome, expectedTitle) => {
    const services = await openTile('Health');
    await pressStart();
    await advanceTime(5000);

    await switchOutcome(services[serviceName], outcome);
    await advanceTime(HEALTH_TEST_MS);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(await readHealthRuns(services)).toEqual([]);
  },
);

test('a run that is stopped while the other targets are checked is not stored', async () => {
  const services = await openTile('Health', {outcomes: {net: 'timeout'}});
  await pressStart();
  await advanceTime(34000);
  expect(screen.getByText('Trying the other sites…')).toBeOnTheScreen();

  await press('Stop');
  await advanceTime(HEALTH_TEST_MS);

  expect(await readHealthRuns(services)).toEqual([]);
});

test('choosing another target clears the result', async () => {
  await openTile('Health');
  await completeHealthTest();

  await press('Steam', 'radio');

  expect(screen.queryByRole('heading', {name: 'Good'})).toBeNull();
});

test('Home shows the last verdict after a relaunch', async () => {
  const services = await openTile('Health');
  await completeHealthTest();

  await relaunchApp(services);

  expect(screen.getByText('Last test: Good')).toBeOnTheScreen();
});

test('an eleventh run replaces the oldest', async () => {
  const services = await openTile('Health', {samples: ['yearOfRuns']});
  const previousRuns = await readHealthRuns(services);

  await completeHealthTest();

  expect((await readHealthRuns(services)).slice(1)).toEqual(
    previousRuns.slice(0, 9),
  );
});

test('a recent run opens with its figures', async () => {
  await openTile('Health', {samples: ['weekOfRuns']});

  await press('Steam');

  expect(screen.getByLabelText('Loss: 13.3 %')).toBeOnTheScreen();
});

test('a result that cannot be stored is shown with a message', async () => {
  await openTile('Health', {outcomes: {keyValueStore: 'writeFails'}});

  await completeHealthTest();

  expect(screen.getByRole('heading', {name: 'Good'})).toBeOnTheScreen();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});
