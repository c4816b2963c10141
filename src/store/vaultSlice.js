import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';

function getActivityTime(entry) {
  return entry.lastUsedAt ?? entry.createdAt;
}

const entryAdapter = createEntityAdapter({
  sortComparer: (first, second) =>
    Date.parse(getActivityTime(second)) - Date.parse(getActivityTime(first)),
});

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: entryAdapter.getInitialState(),
  reducers: {
    entriesLoaded: (state, {payload}) =>
      entryAdapter.setAll(state, payload.values),
    entrySaved: entryAdapter.setOne,
    entryDeleted: entryAdapter.removeOne,
  },
});

export const {entriesLoaded, entrySaved, entryDeleted} = vaultSlice.actions;

/** `selectWifiEntries` returns the most recently used or created entry first. */
export const {
  selectAll: selectWifiEntries,
  selectById: selectWifiEntry,
  selectTotal: selectWifiEntryCount,
} = entryAdapter.getSelectors(vaultSlice.selectSlice);
