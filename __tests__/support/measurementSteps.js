import {screen} from '@testing-library/react-native';

import {healthRunsRecord} from '../../src/storage/healthRuns';
import {speedHistoryRecord} from '../../src/storage/speedHistory';
import {advanceTime, press, renderApp} from './renderApp';

export const WATCH_AD_LABEL = 'Watch ad for one more test';
export const SPEED_TEST_MS = 10000;
// Includes the last probe's timeout and the check of the other targets.
export const HEALTH_TEST_MS = 37000;

/** Launches the app at the local time `now`, away from midnight, and opens a Home tile. */
export async function openTile(
  title,
  {now = '2027-03-10T12:00', ...appOptions} = {},
) {
  jest.useFakeTimers({now: new Date(now)});
  const services = await renderApp(appOptions);
  await press(title);
  return services;
}

export function pressStart() {
  return press(/^(Start|Test again)$/);
}

export async function completeSpeedTest() {
  await pressStart();
  await advanceTime(SPEED_TEST_MS);
}

export async function completeHealthTest() {
  await pressStart();
  await advanceTime(HEALTH_TEST_MS);
}

export function queryAdOffer() {
  return screen.queryByText(WATCH_AD_LABEL);
}

export async function readSpeedHistory({keyValueStore}) {
  return (await speedHistoryRecord.read(keyValueStore)).value;
}

export async function readHealthRuns({keyValueStore}) {
  return (await healthRunsRecord.read(keyValueStore)).value;
}
