import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `type` is `null` until the system first reports.
  initialState: {type: null, wifi: null},
  reducers: {connectionChanged: (state, {payload}) => payload},
  selectors: {selectConnection: state => state},
});

export const {connectionChanged} = connectionSlice.actions;
export const {selectConnection} = connectionSlice.selectors;
