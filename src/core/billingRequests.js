import {waitForPromise} from './cancellation';
import {CodedError} from './errors';

const STORE_TIMEOUT_MS = 4000;

function waitForStore(request) {
  return waitForPromise(request, {timeoutMs: STORE_TIMEOUT_MS});
}

/** Resolves the localised price. Success also shows that the store is reachable. */
export async function fetchPrice({billing, connection}) {
  if ((await connection.getState()).type === 'none') {
    throw new CodedError('offline', 'The store needs a connection');
  }
  return waitForStore(billing.getPrice());
}

/**
 * Resolves the store's entitlement. Both stores respond from a cache that can be
 * empty offline, so a response that contradicts `isPremium` counts only when a
 * reachable store repeats it.
 */
export async function fetchEntitlement(services, {isPremium}) {
  const entitlement = await waitForStore(services.billing.getEntitlement());
  if (entitlement.premium || !isPremium) {
    return entitlement;
  }
  await fetchPrice(services);
  return waitForStore(services.billing.getEntitlement());
}

/** Has no timeout once the store is reachable: the user may be in its payment sheet. */
export async function requestPurchase(services) {
  await fetchPrice(services);
  return services.billing.buyPremium();
}

/** Has no timeout once the store is reachable: the user may be in its sign-in sheet. */
export async function requestRestore(services) {
  await fetchPrice(services);
  return services.billing.restore();
}
