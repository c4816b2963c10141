import {screen} from '@testing-library/react-native';

import {NEWER_RELEASE} from '../../../dev/fakeAppUpdate';
import {returnToForeground} from '../../support/premiumSteps';
import {
  openTab,
  press,
  relaunchApp,
  renderApp,
  switchOutcome,
} from '../../support/renderApp';

const HOUR_MS = 60 * 60 * 1000;
const WITH_UPDATE = {outcomes: {appUpdate: 'updateAvailable'}};

function queryBadge(version = '1.1.0') {
  return screen.queryByRole('tab', {
    name: `Settings, Version ${version} available`,
  });
}

function returnAfterHours(services, hourCount) {
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  return returnToForeground(services);
}

test('a newer version puts a badge on the Settings tab', async () => {
  await renderApp(WITH_UPDATE);

  expect(queryBadge()).toBeOnTheScreen();
});

test('the notice opens the store page', async () => {
  const {links} = await renderApp(WITH_UPDATE);

  await openTab('Settings');
  await press('Version 1.1.0 available', 'link');

  expect(links.openedTargets).toEqual([NEWER_RELEASE.url]);
});

test('a seen version keeps its notice but not its badge after a relaunch', async () => {
  const services = await renderApp(WITH_UPDATE);

  await openTab('Settings');
  await relaunchApp(services);

  expect(queryBadge()).toBeNull();
  expect(screen.getByText('Version 1.1.0 available')).toBeOnTheScreen();
});

test('the badge returns for the next version', async () => {
  const services = await renderApp(WITH_UPDATE);
  await openTab('Settings');
  await openTab('Home');
  jest
    .spyOn(services.appUpdate, 'getLatestRelease')
    .mockResolvedValue({...NEWER_RELEASE, version: '1.2.0'});

  await returnAfterHours(services, 24);

  expect(queryBadge('1.2.0')).toBeOnTheScreen();
});

test('the notice disappears once the update is installed', async () => {
  const services = await renderApp(WITH_UPDATE);
  jest
    .spyOn(services.appUpdate, 'getInstalledVersion')
    .mockReturnValue('1.1.0');

  await relaunchApp(services);

  expect(screen.queryByText('Version 1.1.0 available')).toBeNull();
});

test.each(['upToDate', 'unreachable'])(
  'the store is not asked again within a day of outcome=%s',
  async outcome => {
    const services = await renderApp({outcomes: {appUpdate: outcome}});
    const getLatestRelease = jest.spyOn(services.appUpdate, 'getLatestRelease');

    await relaunchApp(services);
    await returnAfterHours(services, 23);

    expect(getLatestRelease).not.toHaveBeenCalled();
  },
);

test('an offline launch does not use up the daily check', async () => {
  const services = await renderApp({outcomes: {connection: 'offline'}});
  services.appUpdate.setOutcome('updateAvailable');

  await switchOutcome(services.connection, 'wifi');

  expect(queryBadge()).toBeOnTheScreen();
});

test('a failed check keeps the known release', async () => {
  const services = await renderApp(WITH_UPDATE);
  services.appUpdate.setOutcome('unreachable');

  await returnAfterHours(services, 24);

  expect(queryBadge()).toBeOnTheScreen();
});
