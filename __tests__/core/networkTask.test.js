import {createFakeServices} from '../../dev/createFakeServices';
import {sleepFor} from '../../src/core/cancellation';
import {didResolve} from '../../src/core/didResolve';
import {runNetworkTask} from '../../src/core/networkTask';

let services;
let controller;

function startTask(durationMs) {
  const options = {scope: 'internet', signal: controller.signal};
  didResolve(
    runNetworkTask(services, options, ({signal}) =>
      sleepFor(durationMs, signal),
    ),
  );
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  controller = new AbortController();
});

test('a running task keeps the screen awake', async () => {
  await startTask(1000);

  expect(services.wakeLock.isHeld()).toBe(true);
});

test.each([
  ['success', () => jest.advanceTimersByTime(1000)],
  ['an abort', () => controller.abort()],
  ['suspension', () => services.appState.setOutcome('background')],
  ['a network change', () => services.connection.setOutcome('cellular')],
])('a task ended by %s releases the wake lock', async (_, endTask) => {
  await startTask(1000);

  endTask();
  await jest.advanceTimersByTimeAsync(0);

  expect(services.wakeLock.isHeld()).toBe(false);
});

test('the screen stays awake until the last concurrent task ends', async () => {
  await startTask(1000);
  await startTask(2000);

  await jest.advanceTimersByTimeAsync(1500);

  expect(services.wakeLock.isHeld()).toBe(true);
});
