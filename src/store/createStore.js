import {combineSlices, configureStore} from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import {appUpdateSlice} from './appUpdateSlice';
import {connectionSlice} from './connectionSlice';
import {devicesSlice} from './devicesSlice';
import {entitlementSlice, selectHasLapsed} from './entitlementSlice';
import {dataErased} from './eraseThunks';
import {healthSlice} from './healthSlice';
import {settingsSlice} from './settingsSlice';
import {speedSlice} from './speedSlice';
import {storageSlice} from './storageSlice';
import {vaultSlice} from './vaultSlice';
import {wakeTargetsSlice} from './wakeTargetsSlice';

const combinedReducer = combineSlices(
  appUpdateSlice,
  connectionSlice,
  devicesSlice,
  entitlementSlice,
  healthSlice,
  settingsSlice,
  speedSlice,
  storageSlice,
  vaultSlice,
  wakeTargetsSlice,
);

/** After `dataErased`, every slice but `connection` and an active `entitlement` is reset. */
function rootReducer(state, action) {
  if (dataErased.match(action)) {
    const entitlement = selectHasLapsed(state) ? undefined : state.entitlement;
    return combinedReducer({connection: state.connection, entitlement}, action);
  }
  return combinedReducer(state, action);
}

export function createStore(services) {
  const extraArgument = {...services, storageQueue: pLimit(1)};
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk the whole state, which can hold 50 scans of 254 devices.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
