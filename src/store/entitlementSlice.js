import {createSlice} from '@reduxjs/toolkit';

import {FREE_LIMITS, PREMIUM_LIMITS} from '../core/tierLimits';
import {entitlementRecord} from '../storage/entitlement';
import {queueThunk} from './queueThunk';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: entitlementRecord.defaultValue,
  reducers: {
    entitlementLoaded: (state, {payload}) => payload.value,
  },
  selectors: {
    selectIsPremium: state => state.premium,
    selectLimits: state => (state.premium ? PREMIUM_LIMITS : FREE_LIMITS),
  },
});

const {entitlementLoaded} = entitlementSlice.actions;
export const {selectIsPremium, selectLimits} = entitlementSlice.selectors;

export function loadEntitlement() {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    dispatch(entitlementLoaded(await entitlementRecord.read(keyValueStore)));
  });
}
