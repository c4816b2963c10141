import {createSlice} from '@reduxjs/toolkit';

import {appUpdateRecord} from '../storage/appUpdate';
import {queueThunk} from './queueThunk';

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

export const appUpdateSlice = createSlice({
  name: 'appUpdate',
  initialState: {release: null},
  reducers: {releaseLoaded: (state, {payload}) => ({release: payload})},
  selectors: {selectLatestRelease: state => state.release},
});

const {releaseLoaded} = appUpdateSlice.actions;
export const {selectLatestRelease} = appUpdateSlice.selectors;

function isCheckDue(checkedAt) {
  // `checkedAt` is in the future after the clock has been set back.
  return (
    checkedAt === null ||
    Math.abs(Date.now() - Date.parse(checkedAt)) >= CHECK_INTERVAL_MS
  );
}

function writeCheck(keyValueStore, release) {
  const checkedAt = new Date().toISOString();
  return appUpdateRecord.write(keyValueStore, {checkedAt, release});
}

/**
 * Loads the saved release and resolves whether to ask the store. The attempt is
 * saved first, so that a failed or concurrent check also waits a day.
 */
function beginCheck({isOnline}) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    const {value: lastCheck} = await appUpdateRecord.read(keyValueStore);
    dispatch(releaseLoaded(lastCheck.release));
    const shouldCheck = isOnline && isCheckDue(lastCheck.checkedAt);
    if (shouldCheck) {
      await writeCheck(keyValueStore, lastCheck.release);
    }
    return shouldCheck;
  });
}

function saveRelease(release) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    await writeCheck(keyValueStore, release);
    dispatch(releaseLoaded(release));
  });
}

/** Asks the store for its latest release, at most once a day. */
export function checkForUpdate() {
  return async (dispatch, getState, {appUpdate, connection}) => {
    try {
      const isOnline = (await connection.getState()).type !== 'none';
      if (await dispatch(beginCheck({isOnline}))) {
        await dispatch(saveRelease(await appUpdate.getLatestRelease()));
      }
    } catch {
      // The user did not start this check, so its failure is not reported.
    }
  };
}
