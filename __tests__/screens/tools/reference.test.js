import {screen} from '@testing-library/react-native';

import {openTool, press, renderApp, typeText} from '../../support/renderApp';

test('Router Defaults opens the detected gateway', async () => {
  const {links} = await renderApp();
  await openTool('Router Defaults');

  await press('Open my router (192.168.1.1)');

  expect(links.openedTargets).toEqual(['http://192.168.1.1/']);
});

test('Router Defaults shows a single match’s login while offline', async () => {
  await renderApp({outcomes: {connection: 'offline'}});
  await openTool('Router Defaults');

  await typeText('Search by brand', 'zyxel');

  expect(screen.getByText('1234')).toBeOnTheScreen();
});

test('DNS List copies a resolver’s address', async () => {
  const {clipboard} = await renderApp();
  await openTool('DNS List');

  await press('AdGuard');
  await press('Copy Second address');

  expect(clipboard.copies).toEqual([
    {text: '94.140.15.15', isSensitive: false},
  ]);
});
