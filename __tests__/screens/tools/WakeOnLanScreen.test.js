import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  openTool,
  press,
  relaunchApp,
  renderApp,
  typeText,
} from '../../support/renderApp';

const BROADCAST_LABEL = 'Broadcast address (optional)';

async function renderTool(options) {
  const services = await renderApp(options);
  await openTool(/Wake-on-LAN/);
  return services;
}

async function wakeMac(mac) {
  await typeText('MAC address', mac);
  await press('Wake');
  await advanceTime(1000);
}

function listDestinations(net) {
  return net.requests.map(({host, port}) => `${host}:${port}`);
}

test('the broadcast address is prefilled from the real mask', async () => {
  await renderTool({outcomes: {connection: 'otherWifi'}});

  expect(screen.getByLabelText(BROADCAST_LABEL)).toHaveDisplayValue(
    '192.168.1.255',
  );
});

test('an unknown MAC is reported as sent, not as awake', async () => {
  const {net} = await renderTool();

  await wakeMac('A4-B1-C2-D3-E4-F5');

  expect(screen.getByText('Wake signal sent')).toBeOnTheScreen();
  expect(listDestinations(net)).toEqual(Array(3).fill('192.168.1.255:9'));
});

test.each([
  ['192.168.7.255', '192.168.7.255:9'],
  ['', '192.168.1.255:9'],
])('the broadcast address %j sends to %s', async (text, expected) => {
  const {net} = await renderTool();
  await typeText(BROADCAST_LABEL, text);

  await wakeMac('a4:b1:c2:d3:e4:f5');

  expect(listDestinations(net)[0]).toBe(expected);
});

test('a malformed MAC sends nothing', async () => {
  const {net} = await renderTool();

  await wakeMac('a4:b1:c2:d3:e4:fg');

  expect(screen.getByText(/six pairs/)).toBeOnTheScreen();
  expect(net.requests).toEqual([]);
});

test('a target is remembered under its name after a relaunch', async () => {
  const services = await renderTool();
  await typeText('Name (optional)', 'Studio');
  await wakeMac('A4-B1-C2-D3-E4-F5');

  await relaunchApp(services);
  await openTool(/Wake-on-LAN/);

  expect(
    screen.getByRole('button', {name: /a4:b1:c2:d3:e4:f5/}),
  ).toHaveTextContent(/Studio/);
});

test('a remembered target that stays silent is not called awake', async () => {
  await renderTool({
    samples: ['threeScans', 'wakeTargets'],
    outcomes: {net: 'emptyLan'},
  });

  await press(/04:d9:f5:3b:82:e7/);
  await advanceTime(63000);

  expect(screen.getByText('Sent, but no answer yet')).toBeOnTheScreen();
});

test('a remembered target is removed after a confirmation', async () => {
  await renderTool({samples: ['wakeTargets']});

  await press('Remove GAMING-PC');
  await press('Remove');

  expect(screen.queryByText('GAMING-PC')).toBeNull();
  expect(screen.getByText('Attic NAS')).toBeOnTheScreen();
});

test('the packets are sent when the target cannot be remembered', async () => {
  await renderTool({outcomes: {keyValueStore: 'writeFails'}});

  await wakeMac('a4:b1:c2:d3:e4:f5');

  expect(screen.getByText('Wake signal sent')).toBeOnTheScreen();
  expect(screen.getByText(/could not be remembered/)).toBeOnTheScreen();
});

test('Wake is disabled on mobile data', async () => {
  await renderTool({outcomes: {connection: 'cellular'}});

  expect(screen.getByText('Join Wi-Fi')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Wake'})).toBeDisabled();
});
