import {createSlice} from '@reduxjs/toolkit';

import {FREE_LIMITS, PREMIUM_LIMITS} from '../core/tierLimits';
import {entitlementRecord} from '../storage/entitlement';
import {queueThunk} from './queueThunk';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  // `pending` comes from the last refresh and is not saved.
  initialState: {...entitlementRecord.defaultValue, pending: false},
  reducers: {
    entitlementLoaded: (state, {payload}) => ({...state, ...payload.value}),
    entitlementChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectIsPremium: state => state.premium,
    selectIsPurchasePending: state => state.pending,
    selectVerifiedAt: state => state.verifiedAt,
    // An entitlement is first saved when Premium is granted.
    selectHasLapsed: state => !state.premium && state.verifiedAt !== null,
    selectLimits: state => (state.premium ? PREMIUM_LIMITS : FREE_LIMITS),
  },
});

const {entitlementLoaded} = entitlementSlice.actions;
export const {entitlementChanged} = entitlementSlice.actions;
export const {
  selectHasLapsed,
  selectIsPremium,
  selectIsPurchasePending,
  selectLimits,
  selectVerifiedAt,
} = entitlementSlice.selectors;

export function loadEntitlement() {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    dispatch(entitlementLoaded(await entitlementRecord.read(keyValueStore)));
  });
}
