import {useEffect} from 'react';
import {useDispatch} from 'react-redux';

import {useAsyncTask} from '../../hooks/useAsyncTask';

/** Dispatches `createThunk()` on mount and returns its `useAsyncTask`. */
export function useLoadTask(createThunk) {
  const dispatch = useDispatch();
  const task = useAsyncTask(() => dispatch(createThunk()));
  const {start} = task;

  useEffect(() => {
    start();
  }, [start]);

  return task;
}
