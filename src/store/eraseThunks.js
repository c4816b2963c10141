import {createAction} from '@reduxjs/toolkit';

import {ENTITLEMENT_KEY} from '../storage/entitlement';
import {deleteUnreferencedPasswords} from '../storage/wifiEntries';
import {selectIsPremium} from './entitlementSlice';
import {queueThunk} from './queueThunk';

export const dataErased = createAction('dataErased');

/**
 * Deletes every record and password. An active entitlement stays, so that erasing
 * offline does not remove Premium.
 */
export function eraseAllData() {
  return queueThunk(async (dispatch, getState, {keyValueStore, keychain}) => {
    const retainedKey = selectIsPremium(getState()) ? ENTITLEMENT_KEY : null;
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.removeMany(keys.filter(key => key !== retainedKey));
    dispatch(dataErased());
    // Passwords go last: after a failure here, the next launch deletes the rest.
    await deleteUnreferencedPasswords(keychain, []);
  });
}
