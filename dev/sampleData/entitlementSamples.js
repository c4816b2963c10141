import {entitlementRecord} from '../../src/storage/entitlement';

function writeEntitlement({billing, keyValueStore}, premium) {
  billing.setPurchaseState(premium ? 'owned' : 'none');
  return entitlementRecord.write(keyValueStore, {
    premium,
    source: 'store',
    verifiedAt: new Date().toISOString(),
  });
}

export const entitlementSamples = {
  premium: services => writeEntitlement(services, true),
  lapsedPremium: services => writeEntitlement(services, false),
};
