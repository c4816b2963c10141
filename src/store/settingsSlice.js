import {createSlice} from '@reduxjs/toolkit';

import {settingsRecord} from '../storage/settings';
import {queueThunk} from './queueThunk';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: settingsRecord.defaultValue,
  reducers: {
    settingsLoaded: (state, {payload}) => payload.value,
    settingsSaved: (state, {payload}) => payload,
  },
  selectors: {selectSettings: state => state},
});

const {settingsLoaded, settingsSaved} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;

export function loadSettings() {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    dispatch(settingsLoaded(await settingsRecord.read(keyValueStore)));
  });
}

export function updateSettings(changes) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    const settings = {...selectSettings(getState()), ...changes};
    await settingsRecord.write(keyValueStore, settings);
    dispatch(settingsSaved(settings));
  });
}
