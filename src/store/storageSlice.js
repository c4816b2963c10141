import {createSlice} from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {unreadableKeys: []},
  reducers: {},
  extraReducers: builder => {
    // Each slice's "loaded" action carries the result of a storage read.
    builder.addMatcher(
      action => action.payload?.unreadableKeys?.length > 0,
      (state, {payload}) => {
        state.unreadableKeys = [
          ...new Set([...state.unreadableKeys, ...payload.unreadableKeys]),
        ];
      },
    );
  },
  selectors: {selectUnreadableKeys: state => state.unreadableKeys},
});

export const {selectUnreadableKeys} = storageSlice.selectors;
