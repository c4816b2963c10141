import {execFileSync} from 'node:child_process';

import {
  addAdReward,
  addSpeedRun,
  countRemainingTests,
  EMPTY_SPEED_HISTORY,
  getDailyAverages,
} from '../../../src/core/diagnostics/speedHistory';

function buildRun(localTime, fields) {
  return {
    at: new Date(localTime).toISOString(),
    mbps: 100,
    viaAd: false,
    ...fields,
  };
}

function buildHistory(localTimes) {
  return localTimes
    .map(localTime => buildRun(localTime))
    .reduce(addSpeedRun, EMPTY_SPEED_HISTORY);
}

/** Jest cannot change the time zone of its own process. */
function callInTimeZone(timeZone, functionName, ...functionArguments) {
  const modulePath =
    require.resolve('../../../src/core/diagnostics/speedHistory');
  const call = `require(${JSON.stringify(modulePath)}).${functionName}(...${JSON.stringify(functionArguments)})`;
  const output = execFileSync(
    process.execPath,
    ['--require', '@babel/register', '--print', `JSON.stringify(${call})`],
    {env: {...process.env, TZ: timeZone}},
  );
  return JSON.parse(output);
}

test('a test before local midnight does not count after it', () => {
  const history = buildHistory(['2027-03-10T23:59:59']);

  expect(countRemainingTests(history, '2027-03-11', 5)).toBe(5);
});

test('a date that returns after a time-zone change keeps its count', () => {
  const history = buildHistory([
    '2027-03-10T22:00',
    '2027-03-10T23:00',
    '2027-03-11T01:00',
  ]);

  expect(countRemainingTests(history, '2027-03-10', 5)).toBe(3);
});

test('no test remains after Premium lapses above the limit', () => {
  const history = buildHistory(Array(10).fill('2027-03-10T12:00'));

  expect(countRemainingTests(history, '2027-03-10', 5)).toBe(0);
});

test.each([
  [true, false],
  [false, true],
])('a run with viaAd %s leaves hasUnusedReward %s', (viaAd, expectedValue) => {
  const history = addAdReward(EMPTY_SPEED_HISTORY, '2027-03-10');

  const {hasUnusedReward} = addSpeedRun(
    history,
    buildRun('2027-03-11T12:00', {viaAd}),
  );

  expect(hasUnusedReward).toBe(expectedValue);
});

test('the history keeps the newest 500 runs', () => {
  const history = buildHistory([
    ...Array(500).fill('2027-03-10T12:00'),
    '2027-03-11T12:00',
  ]);

  expect(history.runs).toHaveLength(500);
  expect(history.runs[0]).toEqual(buildRun('2027-03-11T12:00'));
});

test('getDailyAverages averages each of seven days and leaves the others null', () => {
  const runs = [
    buildRun('2027-03-10T23:59', {mbps: 100}),
    buildRun('2027-03-10T00:00', {mbps: 50}),
    buildRun('2027-03-04T00:00', {mbps: 20}),
    buildRun('2027-03-03T23:59', {mbps: 900}),
  ];

  const averages = getDailyAverages(runs, '2027-03-10');

  expect(averages.map(({mbps}) => mbps)).toEqual([
    20,
    ...Array(5).fill(null),
    75,
  ]);
});

test('getLocalDate follows the time zone, not UTC', () => {
  expect(
    callInTimeZone('Asia/Taipei', 'getLocalDate', '2027-03-10T16:00:00Z'),
  ).toBe('2027-03-11');
});

test.each([
  ['23-hour', '2027-03-15T00:30:00-04:00', '2027-03-15'],
  ['25-hour', '2027-11-07T23:30:00-05:00', '2027-11-07'],
])('getDailyAverages dates a run near the end of a %s day', (_, at, date) => {
  const averages = callInTimeZone(
    'America/New_York',
    'getDailyAverages',
    [{at, mbps: 10}],
    date,
  );

  expect(averages.filter(({mbps}) => mbps !== null)).toEqual([
    {date, mbps: 10},
  ]);
});
