import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

import {PREMIUM_PRODUCT_ID} from '../config';
import {CodedError} from '../core/errors';

const PURCHASES_CHANGED_EVENT = 'PorchlightPurchasesChanged';

// Android rejects with a BillingResponseCode, and iOS with the name of a StoreKit error.
const ERROR_CODES = {
  '-3': 'unreachable', // SERVICE_TIMEOUT
  '-2': 'unavailable', // FEATURE_NOT_SUPPORTED
  '-1': 'unreachable', // SERVICE_DISCONNECTED
  1: 'cancelled', // USER_CANCELED
  2: 'unreachable', // SERVICE_UNAVAILABLE
  3: 'unavailable', // BILLING_UNAVAILABLE
  4: 'unavailable', // ITEM_UNAVAILABLE
  5: 'unavailable', // DEVELOPER_ERROR
  7: 'alreadyOwned', // ITEM_ALREADY_OWNED
  12: 'unreachable', // NETWORK_ERROR
  userCancelled: 'cancelled',
  networkError: 'unreachable',
  productUnavailable: 'unavailable',
  purchaseNotAllowed: 'unavailable',
};

// From the payment sheet, these codes report a declined payment.
const PURCHASE_ERROR_CODES = {
  ...ERROR_CODES,
  3: 'refused', // BILLING_UNAVAILABLE
  6: 'refused', // ERROR
  unknown: 'refused',
};

async function translateErrors(request, errorCodes = ERROR_CODES) {
  try {
    return await request;
  } catch (error) {
    throw new CodedError(
      errorCodes[error.code] ?? 'unreachable',
      `The store rejected with code=${error.code}: ${error.message}`,
    );
  }
}

/** Play Billing or StoreKit 2, for the one non-consumable; see docs/premium.md. */
export function createBilling() {
  const {PorchlightBilling} = NativeModules;

  /** Play refunds a purchase that stays unacknowledged for three days, so every query retries. */
  function finishPurchases(purchases) {
    for (const {token, state, isFinished} of purchases) {
      if (!isFinished && (state === 'purchased' || state === 'revoked')) {
        PorchlightBilling.finishPurchase(token).catch(() => {});
      }
    }
  }

  /** Finishes `purchases` and returns the entitlement that they grant. */
  function processPurchases(purchases, source) {
    finishPurchases(purchases);
    const states = purchases.map(purchase => purchase.state);
    const premium = states.includes('purchased');
    if (!premium && states.includes('unverified')) {
      throw new CodedError('unverified', 'A purchase has state=unverified');
    }
    return {
      premium,
      pending: !premium && states.includes('pending'),
      source,
      verifiedAt: new Date().toISOString(),
    };
  }

  async function queryEntitlement(source) {
    const purchases = await translateErrors(
      PorchlightBilling.getPurchases(PREMIUM_PRODUCT_ID),
    );
    return processPurchases(purchases, source);
  }

  return {
    getPrice: () =>
      translateErrors(PorchlightBilling.getPrice(PREMIUM_PRODUCT_ID)),

    getEntitlement: () => queryEntitlement('store'),

    async buyPremium() {
      try {
        const purchases = await translateErrors(
          PorchlightBilling.purchaseProduct(PREMIUM_PRODUCT_ID),
          PURCHASE_ERROR_CODES,
        );
        return processPurchases(purchases, 'store');
      } catch (error) {
        if (error.code === 'alreadyOwned') {
          return queryEntitlement('store');
        }
        throw error;
      }
    },

    async restore() {
      // Play has no separate synchronisation: its query covers the whole account.
      if (Platform.OS === 'ios') {
        await translateErrors(PorchlightBilling.syncPurchases());
      }
      return queryEntitlement('restore');
    },

    subscribe(listener) {
      const subscription = new NativeEventEmitter(
        PorchlightBilling,
      ).addListener(PURCHASES_CHANGED_EVENT, listener);
      return () => subscription.remove();
    },
  };
}
