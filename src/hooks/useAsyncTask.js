import {useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';

const IDLE_STATE = {status: 'idle', progress: null, result: null, error: null};

/**
 * Runs the cancellable `run({input, signal, setProgress})`. `status` is `idle`,
 * `running`, `succeeded` or `failed`. `start(input)` replaces a running task and
 * `stop()` returns to `idle`. Unmounting aborts, and late results are ignored.
 */
export function useAsyncTask(run) {
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);
  const runRef = useRef(run);

  useLayoutEffect(() => {
    runRef.current = run;
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  const start = useCallback(async input => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;

    function updateState(changes) {
      if (!signal.aborted) {
        setState(previousState => ({...previousState, ...changes}));
      }
    }

    setState({...IDLE_STATE, status: 'running'});
    try {
      const setProgress = progress => updateState({progress});
      const result = await runRef.current({input, signal, setProgress});
      updateState({status: 'succeeded', result});
    } catch (error) {
      updateState({status: 'failed', error});
    }
  }, []);

  const stop = useCallback(() => {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }, []);

  return {...state, isRunning: state.status === 'running', start, stop};
}
