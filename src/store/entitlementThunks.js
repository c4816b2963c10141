import {
  fetchEntitlement,
  requestPurchase,
  requestRestore,
} from '../core/billingRequests';
import {entitlementRecord} from '../storage/entitlement';
import {
  entitlementChanged,
  selectIsPremium,
  selectVerifiedAt,
} from './entitlementSlice';
import {queueThunk} from './queueThunk';

async function saveEntitlement(dispatch, keyValueStore, entitlement) {
  // A full disk must not withhold a purchase. The next refresh repeats the write.
  await entitlementRecord.write(keyValueStore, entitlement).catch(() => {});
  dispatch(entitlementChanged(entitlement));
}

/** Grants Premium or records a pending purchase. It never removes Premium. */
function applyEntitlement(entitlement) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    if (entitlement.premium) {
      await saveEntitlement(dispatch, keyValueStore, entitlement);
    } else {
      dispatch(entitlementChanged({pending: entitlement.pending}));
    }
    return entitlement;
  });
}

/** Removes Premium, unless it was verified again after `expectedVerifiedAt`. */
function revokeEntitlement(entitlement, expectedVerifiedAt) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    if (selectVerifiedAt(getState()) === expectedVerifiedAt) {
      await saveEntitlement(dispatch, keyValueStore, entitlement);
    }
  });
}

/** The only thunk that can remove Premium. A slow or unreachable store changes nothing. */
export function refreshEntitlement() {
  return async (dispatch, getState, services) => {
    const isPremium = selectIsPremium(getState());
    const verifiedAt = selectVerifiedAt(getState());
    const entitlement = await fetchEntitlement(services, {isPremium}).catch(
      () => null,
    );
    if (!entitlement) {
      return;
    }
    if (isPremium && !entitlement.premium) {
      await dispatch(revokeEntitlement(entitlement, verifiedAt));
    } else {
      await dispatch(applyEntitlement(entitlement));
    }
  };
}

/** Resolves the store's entitlement, or rejects with its `CodedError`. */
export function buyPremium() {
  return async (dispatch, getState, services) => {
    const entitlement = await requestPurchase(services);
    // StoreKit's queries omit a pending purchase, so only a query may set `pending`.
    // Otherwise the next refresh on iOS would be taken for a declined purchase.
    await dispatch(
      entitlement.pending
        ? refreshEntitlement()
        : applyEntitlement(entitlement),
    );
    return entitlement;
  };
}

/** Resolves the store's entitlement, or rejects with its `CodedError`. */
export function restorePremium() {
  return async (dispatch, getState, services) =>
    dispatch(applyEntitlement(await requestRestore(services)));
}
