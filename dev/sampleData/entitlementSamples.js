import {entitlementRecord} from '../../src/storage/entitlement';

export const entitlementSamples = {
  premium: ({keyValueStore}) =>
    entitlementRecord.write(keyValueStore, {
      premium: true,
      source: 'store',
      verifiedAt: new Date().toISOString(),
    }),
};
