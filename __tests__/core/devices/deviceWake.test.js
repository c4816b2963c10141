import {HOME_WIFI} from '../../../dev/fakeConnection';
import {createFakeNet} from '../../../dev/fakeNet';
import {wakeDevice} from '../../../src/core/devices/deviceWake';
import {
  createFoundDevice,
  MAC_A,
  MAC_B,
  mergeScans,
} from '../../support/deviceFixtures';

// The simulated network answers at .10 and not at .11.
test.each([
  ['awake', 'the device answers', [[createFoundDevice(10, {mac: MAC_A})]]],
  [
    'noAnswer',
    'the device stays silent',
    [[createFoundDevice(11, {mac: MAC_A})]],
  ],
  ['sent', 'its address is unknown', [[]]],
  [
    'sent',
    'another device has taken its address',
    [
      [createFoundDevice(10, {mac: MAC_A})],
      [createFoundDevice(10, {mac: MAC_B})],
    ],
  ],
])('wakeDevice resolves %s when %s', async (expected, _, deviceLists) => {
  jest.useFakeTimers();

  const outcome = wakeDevice(createFakeNet(), {
    target: {mac: MAC_A, broadcastAddress: null},
    wifi: HOME_WIFI,
    network: mergeScans(...deviceLists),
  });
  await jest.runAllTimersAsync();

  expect(await outcome).toBe(expected);
});
