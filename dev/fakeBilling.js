import {sleepFor} from '../src/core/cancellation';
import {CodedError} from '../src/core/errors';
import {createOutcomeSwitch} from './outcomeSwitch';

const PRICE = '£4.99';
const SLOW_RESPONSE_MS = 5000;

const OUTCOMES = [
  'success',
  'cancelled',
  'refused',
  'slow',
  'unreachable',
  'pending',
  'refunded',
  'unavailable',
  'unverified',
  // Bought on another phone: only `restore` and `buyPremium` find the purchase.
  'ownedElsewhere',
];

// What a pending purchase becomes under each outcome that settles it.
const SETTLED_STATES = {success: 'owned', cancelled: 'none', refused: 'none'};

function throwOnFailure(outcome, failingOutcomes) {
  if (failingOutcomes.includes(outcome)) {
    throw new CodedError(
      outcome,
      `Simulated store failure: outcome=${outcome}`,
    );
  }
}

/**
 * A store account whose purchase state is `none`, `pending` or `owned`. Switching
 * the outcome notifies subscribers, as a store does after an approval or a refund.
 */
export function createFakeBilling({initialItems = {}, onChange} = {}) {
  const outcomeSwitch = createOutcomeSwitch(OUTCOMES);
  let purchaseState = initialItems.purchaseState ?? 'none';

  function setPurchaseState(nextState) {
    purchaseState = nextState;
    onChange?.(new Map([['purchaseState', purchaseState]]));
  }

  function buildEntitlement(source) {
    return {
      premium: purchaseState === 'owned',
      pending: purchaseState === 'pending',
      source,
      verifiedAt: new Date().toISOString(),
    };
  }

  /** Resolves the outcome of one request, after applying its effect on the account. */
  async function simulateRequest() {
    const outcome = outcomeSwitch.getOutcome();
    throwOnFailure(outcome, ['unreachable', 'unavailable']);
    if (outcome === 'slow') {
      await sleepFor(SLOW_RESPONSE_MS);
    } else if (outcome === 'refunded') {
      setPurchaseState('none');
    } else if (purchaseState === 'pending' && SETTLED_STATES[outcome]) {
      setPurchaseState(SETTLED_STATES[outcome]);
    }
    return outcome;
  }

  return {
    ...outcomeSwitch,
    setPurchaseState,
    subscribe: outcomeSwitch.subscribeToOutcome,
    async getPrice() {
      await simulateRequest();
      return PRICE;
    },
    async getEntitlement() {
      await simulateRequest();
      return buildEntitlement('store');
    },
    async buyPremium() {
      const outcome = await simulateRequest();
      throwOnFailure(outcome, ['cancelled', 'refused', 'unverified']);
      setPurchaseState(outcome === 'pending' ? 'pending' : 'owned');
      return buildEntitlement('store');
    },
    async restore() {
      const outcome = await simulateRequest();
      throwOnFailure(outcome, ['cancelled']);
      if (outcome === 'ownedElsewhere') {
        setPurchaseState('owned');
      }
      return buildEntitlement('restore');
    },
  };
}
