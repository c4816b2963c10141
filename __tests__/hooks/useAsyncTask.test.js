import {act, renderHook} from '@testing-library/react-native';

import {useAsyncTask} from '../../src/hooks/useAsyncTask';

/** Renders the hook with runs that the test settles itself. */
function renderTask() {
  const runs = [];
  const hook = renderHook(() =>
    useAsyncTask(
      context =>
        new Promise((resolve, reject) =>
          runs.push({...context, resolve, reject}),
        ),
    ),
  );
  const startRun = () =>
    act(() => {
      hook.result.current.start();
    });
  return {...hook, runs, startRun};
}

test('a rejected run exposes its error', async () => {
  const {result, runs, startRun} = renderTask();
  const error = new Error('run failed');
  startRun();

  await act(async () => runs[0].reject(error));

  expect(result.current).toMatchObject({status: 'failed', error});
});

test('a result that arrives after stop is ignored', async () => {
  const {result, runs, startRun} = renderTask();
  startRun();
  act(() => result.current.stop());

  await act(async () => runs[0].resolve('late'));

  expect(result.current).toMatchObject({status: 'idle', result: null});
});

test('an earlier run cannot overwrite a later one', async () => {
  const {result, runs, startRun} = renderTask();
  startRun();
  startRun();

  await act(async () => runs[1].resolve('second'));
  await act(async () => runs[0].resolve('first'));

  expect(result.current.result).toBe('second');
});

test('unmounting aborts the run', () => {
  const {runs, startRun, unmount} = renderTask();
  startRun();

  unmount();

  expect(runs[0].signal.aborted).toBe(true);
});
