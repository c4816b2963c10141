import {createFakeServices} from '../../dev/createFakeServices';
import {loadSamples} from '../../dev/sampleData';
import {sleepFor} from '../../src/core/cancellation';
import {createStore} from '../../src/store/createStore';
import {
  loadEntitlement,
  selectIsPremium,
} from '../../src/store/entitlementSlice';
import {
  buyPremium,
  refreshEntitlement,
  restorePremium,
} from '../../src/store/entitlementThunks';
import {readStoredEntitlement} from '../support/premiumSteps';

const EMPTY_RESPONSE = {
  premium: false,
  pending: false,
  source: 'store',
  verifiedAt: '2027-01-01T00:00:00.000Z',
};

async function createLoadedStore({samples = [], outcomes} = {}) {
  jest.useFakeTimers();
  const services = createFakeServices({outcomes});
  await loadSamples(services, samples);
  const store = createStore(services);
  await store.dispatch(loadEntitlement());
  return {...services, store};
}

function mockEmptyResponse(billing, {delayMs = 0} = {}) {
  jest
    .spyOn(billing, 'getEntitlement')
    .mockImplementation(() => sleepFor(delayMs).then(() => EMPTY_RESPONSE));
}

async function completeRefresh(store) {
  store.dispatch(refreshEntitlement());
  await jest.runAllTimersAsync();
}

test('an empty response from a reachable store removes Premium', async () => {
  const {store, ...services} = await createLoadedStore({samples: ['premium']});
  mockEmptyResponse(services.billing);

  await completeRefresh(store);

  expect((await readStoredEntitlement(services)).premium).toBe(false);
});

test.each([
  {connection: 'offline'},
  {billing: 'unreachable'},
  {billing: 'slow'},
])(
  'an empty response with %j leaves the saved entitlement unchanged',
  async outcomes => {
    const {store, ...services} = await createLoadedStore({
      samples: ['premium'],
      outcomes,
    });
    const savedEntitlement = await readStoredEntitlement(services);
    mockEmptyResponse(services.billing);

    await completeRefresh(store);

    expect(await readStoredEntitlement(services)).toEqual(savedEntitlement);
  },
);

test('an empty response after the timeout is ignored', async () => {
  const {store, billing} = await createLoadedStore({samples: ['premium']});
  mockEmptyResponse(billing, {delayMs: 4001});

  await completeRefresh(store);

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('an empty response that the store does not repeat is ignored', async () => {
  const {store, billing} = await createLoadedStore({samples: ['premium']});
  jest.spyOn(billing, 'getEntitlement').mockResolvedValueOnce(EMPTY_RESPONSE);

  await completeRefresh(store);

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('a refresh that started before a purchase does not undo it', async () => {
  const {store, billing} = await createLoadedStore();
  mockEmptyResponse(billing, {delayMs: 3000});

  store.dispatch(refreshEntitlement());
  await store.dispatch(buyPremium());
  await jest.runAllTimersAsync();

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('a refresh that started before a restore does not undo it', async () => {
  const {store, billing} = await createLoadedStore({samples: ['premium']});
  mockEmptyResponse(billing, {delayMs: 3000});

  store.dispatch(refreshEntitlement());
  await jest.advanceTimersByTimeAsync(1000);
  await store.dispatch(restorePremium());
  await jest.runAllTimersAsync();

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('a restore that finds nothing does not remove Premium', async () => {
  const {store, billing} = await createLoadedStore({samples: ['premium']});
  billing.setPurchaseState('none');

  await store.dispatch(restorePremium());

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('a purchase applies even when it cannot be saved', async () => {
  const {store} = await createLoadedStore({
    outcomes: {keyValueStore: 'writeFails'},
  });

  await store.dispatch(buyPremium());

  expect(selectIsPremium(store.getState())).toBe(true);
});
