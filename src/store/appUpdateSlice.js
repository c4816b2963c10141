import {createSlice} from '@reduxjs/toolkit';

export const appUpdateSlice = createSlice({
  name: 'appUpdate',
  initialState: {},
  reducers: {},
});
