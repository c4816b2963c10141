import {createSlice} from '@reduxjs/toolkit';

export const wakeTargetsSlice = createSlice({
  name: 'wakeTargets',
  initialState: {},
  reducers: {},
});
