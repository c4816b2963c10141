import {
  runCancellable,
  runWithChildSignal,
  sleepFor,
} from '../../src/core/cancellation';

test('runCancellable does not start when the signal has already aborted', async () => {
  const controller = new AbortController();
  const start = jest.fn();
  controller.abort();

  await expect(
    runCancellable({signal: controller.signal}, start),
  ).rejects.toMatchObject({code: 'aborted'});
  expect(start).not.toHaveBeenCalled();
});

test('runCancellable releases resources on a timeout', async () => {
  const release = jest.fn();

  await expect(
    runCancellable({timeoutMs: 1}, () => release),
  ).rejects.toMatchObject({code: 'timeout'});
  expect(release).toHaveBeenCalledTimes(1);
});

test('an aborted sleepFor leaves no timer', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const sleep = sleepFor(1000, controller.signal);
  controller.abort();

  await expect(sleep).rejects.toMatchObject({code: 'aborted'});
  expect(jest.getTimerCount()).toBe(0);
});

test('runWithChildSignal aborts the child signal when the operation settles', async () => {
  const childSignal = await runWithChildSignal(
    undefined,
    async signal => signal,
  );

  expect(childSignal.aborted).toBe(true);
});
