import {createSlice} from '@reduxjs/toolkit';

import {queueThunk} from './queueThunk';

/**
 * Mirrors a stored `record` that is read on first use instead of at launch.
 * `loadValue()` and `updateValue(getNextValue)` create thunks.
 */
export function createRecordSlice(name, record) {
  const slice = createSlice({
    name,
    initialState: {isLoaded: false, value: record.defaultValue},
    reducers: {
      valueChanged: (state, {payload}) => ({
        isLoaded: true,
        value: payload.value,
      }),
    },
    selectors: {
      selectIsLoaded: state => state.isLoaded,
      selectValue: state => state.value,
    },
  });
  const {valueChanged} = slice.actions;
  const {selectIsLoaded, selectValue} = slice.selectors;

  async function readValueOnce(dispatch, getState, {keyValueStore}) {
    if (!selectIsLoaded(getState())) {
      dispatch(valueChanged(await record.read(keyValueStore)));
    }
  }

  function updateValue(getNextValue) {
    return queueThunk(async (dispatch, getState, {keyValueStore}) => {
      await dispatch(readValueOnce);
      const value = getNextValue(selectValue(getState()));
      await record.write(keyValueStore, value);
      dispatch(valueChanged({value}));
    });
  }

  const loadValue = () => queueThunk(readValueOnce);
  return {slice, selectValue, loadValue, updateValue};
}
