import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

import {createBilling} from '../../src/native/billing';

const NEW_PURCHASE = {token: 'token-1', state: 'purchased', isFinished: false};

let nativeModule;
let billing;

function createNativeError(code) {
  return Object.assign(new Error('Simulated native rejection'), {code});
}

beforeEach(() => {
  nativeModule = {
    getPrice: jest.fn().mockResolvedValue('4,99 €'),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn().mockResolvedValue([NEW_PURCHASE]),
    finishPurchase: jest.fn().mockResolvedValue(null),
    syncPurchases: jest.fn().mockResolvedValue(null),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  NativeModules.PorchlightBilling = nativeModule;
  billing = createBilling();
});

describe('getPrice', () => {
  test('resolves the localised price of the product', async () => {
    expect(await billing.getPrice()).toBe('4,99 €');
    expect(nativeModule.getPrice).toHaveBeenCalledWith(
      'com.porchlight.app.premium',
    );
  });

  test.each([
    ['-1', 'unreachable'],
    ['3', 'unavailable'],
    ['4', 'unavailable'],
    ['6', 'unreachable'],
    ['productUnavailable', 'unavailable'],
  ])('translates code=%s to %s', async (nativeCode, code) => {
    nativeModule.getPrice.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.getPrice()).rejects.toMatchObject({code});
  });
});

describe('getEntitlement', () => {
  test.each([
    [[], {premium: false, pending: false}],
    [['purchased'], {premium: true, pending: false}],
    [['pending'], {premium: false, pending: true}],
    [['revoked'], {premium: false, pending: false}],
    [['revoked', 'purchased'], {premium: true, pending: false}],
  ])('reads states %j as %j', async (states, expected) => {
    nativeModule.getPurchases.mockResolvedValue(
      states.map(state => ({...NEW_PURCHASE, state})),
    );

    expect(await billing.getEntitlement()).toMatchObject(expected);
  });

  test('rejects an unverified purchase, which neither grants nor removes Premium', async () => {
    nativeModule.getPurchases.mockResolvedValue([{state: 'unverified'}]);

    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'unverified',
    });
  });

  test('finishes only settled purchases that are unfinished', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      {token: 'paid', state: 'purchased', isFinished: false},
      {token: 'refunded', state: 'revoked', isFinished: false},
      {token: 'unpaid', state: 'pending', isFinished: false},
      {token: 'finished', state: 'purchased', isFinished: true},
    ]);

    await billing.getEntitlement();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([
      ['paid'],
      ['refunded'],
    ]);
  });
});

describe('buyPremium', () => {
  test('finishes the new purchase', async () => {
    await billing.buyPremium();

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith('token-1');
  });

  test('grants Premium when the acknowledgement fails', async () => {
    nativeModule.finishPurchase.mockRejectedValue(createNativeError('12'));

    expect((await billing.buyPremium()).premium).toBe(true);
  });

  test('grants Premium when the product is already owned', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError('7'));
    nativeModule.getPurchases.mockResolvedValue([NEW_PURCHASE]);

    expect((await billing.buyPremium()).premium).toBe(true);
  });

  test.each([
    ['1', 'cancelled'],
    ['3', 'refused'],
    ['12', 'unreachable'],
    ['userCancelled', 'cancelled'],
    ['networkError', 'unreachable'],
    ['purchaseNotAllowed', 'unavailable'],
    ['unknown', 'refused'],
  ])('translates code=%s to %s', async (nativeCode, code) => {
    nativeModule.purchaseProduct.mockRejectedValue(
      createNativeError(nativeCode),
    );

    await expect(billing.buyPremium()).rejects.toMatchObject({code});
  });
});

describe('restore', () => {
  test('queries after synchronising with the App Store', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([NEW_PURCHASE]);
    });

    expect(await billing.restore()).toMatchObject({
      premium: true,
      source: 'restore',
    });
  });

  test('needs no synchronisation on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    delete nativeModule.syncPurchases;
    nativeModule.getPurchases.mockResolvedValue([NEW_PURCHASE]);

    const entitlement = await billing.restore().finally(platform.restore);

    expect(entitlement).toMatchObject({premium: true, source: 'restore'});
  });
});

test('subscribe reports store events until it is unsubscribed', () => {
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  DeviceEventEmitter.emit('PorchlightPurchasesChanged');
  unsubscribe();
  DeviceEventEmitter.emit('PorchlightPurchasesChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});
