import {createEntityAdapter, createSlice} from '@reduxjs/toolkit';

import {scanSummaryCollection} from '../storage/scans';
import {queueThunk} from './queueThunk';

function createNewestFirstAdapter(timeField) {
  return createEntityAdapter({
    sortComparer: (first, second) =>
      Date.parse(second[timeField]) - Date.parse(first[timeField]),
  });
}

const summaryAdapter = createNewestFirstAdapter('startedAt');
const networkAdapter = createNewestFirstAdapter('scannedAt');

export const devicesSlice = createSlice({
  name: 'devices',
  initialState: {
    summaries: summaryAdapter.getInitialState({isLoaded: false}),
    networks: networkAdapter.getInitialState({isLoaded: false}),
    // A scan that is running, was stopped or could not be written.
    unsavedScan: null,
  },
  reducers: {
    summariesLoaded(state, {payload}) {
      summaryAdapter.setAll(state.summaries, payload.values);
      state.summaries.isLoaded = true;
    },
    networksLoaded(state, {payload}) {
      networkAdapter.setAll(state.networks, payload.values);
      state.networks.isLoaded = true;
    },
    unsavedScanChanged(state, {payload}) {
      state.unsavedScan = payload;
    },
    scanSaved(state, {payload: {summary, network}}) {
      summaryAdapter.setOne(state.summaries, summary);
      networkAdapter.setOne(state.networks, network);
      if (state.unsavedScan?.id === summary.id) {
        state.unsavedScan = null;
      }
    },
    scanDeleted(state, {payload}) {
      summaryAdapter.removeOne(state.summaries, payload);
    },
    networkSaved(state, {payload}) {
      networkAdapter.setOne(state.networks, payload);
    },
    networksDeleted(state, {payload}) {
      networkAdapter.removeMany(state.networks, payload);
    },
  },
  selectors: {
    selectAreSummariesLoaded: state => state.summaries.isLoaded,
    selectAreNetworksLoaded: state => state.networks.isLoaded,
    selectUnsavedScan: state => state.unsavedScan,
  },
});

const {summariesLoaded} = devicesSlice.actions;
const {selectAreSummariesLoaded} = devicesSlice.selectors;

export const {
  networksLoaded,
  unsavedScanChanged,
  scanSaved,
  scanDeleted,
  networkSaved,
  networksDeleted,
} = devicesSlice.actions;
export const {selectAreNetworksLoaded, selectUnsavedScan} =
  devicesSlice.selectors;

/** Both lists are ordered newest first. */
export const {selectAll: selectScanSummaries} = summaryAdapter.getSelectors(
  state => state.devices.summaries,
);
export const {selectAll: selectNetworks, selectById: selectNetwork} =
  networkAdapter.getSelectors(state => state.devices.networks);

export function loadScanSummaries() {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    if (!selectAreSummariesLoaded(getState())) {
      dispatch(
        summariesLoaded(await scanSummaryCollection.readAll(keyValueStore)),
      );
    }
  });
}
