import {createSlice} from '@reduxjs/toolkit';

export const speedSlice = createSlice({
  name: 'speed',
  initialState: {},
  reducers: {},
});
