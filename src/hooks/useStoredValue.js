import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

/** Returns the value of a `createRecordSlice` slice, and loads it after the first render. */
export function useStoredValue(selectValue, loadValue) {
  const dispatch = useDispatch();
  useEffect(() => {
    // The next action that needs the value repeats a failed read and reports it.
    dispatch(loadValue()).catch(() => {});
  }, [dispatch, loadValue]);
  return useSelector(selectValue);
}
