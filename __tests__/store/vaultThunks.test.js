import {createFakeServices} from '../../dev/createFakeServices';
import {loadSamples} from '../../dev/sampleData';
import {createStore} from '../../src/store/createStore';
import {selectWifiEntries} from '../../src/store/vaultSlice';
import {
  cleanUpKeychain,
  deleteWifiEntry,
  loadVault,
  saveNetwork,
} from '../../src/store/vaultThunks';

const NETWORK = {
  ssid: 'Studio',
  security: 'WPA',
  password: 'new-password',
  hidden: false,
};
const ENTRY_ID = 'sample-entry-0';

async function openVault(samples) {
  const services = createFakeServices();
  await loadSamples(services, samples);
  const {dispatch, getState} = createStore(services);
  await dispatch(loadVault());

  async function readPasswords() {
    return Promise.all(
      (await services.keychain.listPasswordRefs()).map(
        services.keychain.getPassword,
      ),
    );
  }

  async function readSnapshot() {
    const {keyValueStore} = services;
    return {
      entries: selectWifiEntries(getState()),
      records: await keyValueStore.getMany(await keyValueStore.getAllKeys()),
      passwords: await readPasswords(),
    };
  }

  return {services, dispatch, readPasswords, readSnapshot};
}

test('a saved password is only in the keychain', async () => {
  const {dispatch, readSnapshot} = await openVault([]);

  await dispatch(saveNetwork(NETWORK));

  const {passwords, ...otherData} = await readSnapshot();
  expect(passwords).toEqual([NETWORK.password]);
  expect(JSON.stringify(otherData)).not.toContain(NETWORK.password);
});

test('an edit replaces the password', async () => {
  const {dispatch, readPasswords} = await openVault(['oneNetwork']);

  await dispatch(saveNetwork(NETWORK, ENTRY_ID));

  expect(await readPasswords()).toEqual([NETWORK.password]);
});

test('an edit to an open network deletes the password', async () => {
  const {dispatch, readPasswords} = await openVault(['oneNetwork']);

  await dispatch(
    saveNetwork({...NETWORK, security: 'OPEN', password: null}, ENTRY_ID),
  );

  expect(await readPasswords()).toEqual([]);
});

test.each([
  ['save', 'keychain', 'setPassword', saveNetwork(NETWORK)],
  ['save', 'keyValueStore', 'setMany', saveNetwork(NETWORK)],
  ['edit', 'keychain', 'setPassword', saveNetwork(NETWORK, ENTRY_ID)],
  ['edit', 'keyValueStore', 'setMany', saveNetwork(NETWORK, ENTRY_ID)],
  ['edit', 'keychain', 'deletePassword', saveNetwork(NETWORK, ENTRY_ID)],
  ['delete', 'keyValueStore', 'removeMany', deleteWifiEntry(ENTRY_ID)],
  ['delete', 'keychain', 'deletePassword', deleteWifiEntry(ENTRY_ID)],
])(
  '%s rejects and changes nothing when %s.%s fails',
  async (operation, serviceName, methodName, thunk) => {
    const {services, dispatch, readSnapshot} = await openVault(['oneNetwork']);
    const previousSnapshot = await readSnapshot();
    jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValueOnce(new Error('write failed'));

    await expect(dispatch(thunk)).rejects.toThrow('write failed');
    expect(await readSnapshot()).toEqual(previousSnapshot);
  },
);

test('concurrent saves cannot pass the free limit', async () => {
  const {dispatch} = await openVault(['twoNetworks']);

  const results = await Promise.all([
    dispatch(saveNetwork(NETWORK)),
    dispatch(saveNetwork({...NETWORK, ssid: 'Attic'})),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'saved',
    'limitReached',
  ]);
});

test('an entry stays editable above the free limit', async () => {
  const {dispatch} = await openVault(['fiftyNetworks']);

  expect(await dispatch(saveNetwork(NETWORK, ENTRY_ID))).toEqual({
    status: 'saved',
    entryId: ENTRY_ID,
  });
});

describe('cleanUpKeychain', () => {
  test('deletes only the passwords that no entry references', async () => {
    const {services, dispatch, readPasswords} = await openVault(['oneNetwork']);
    await services.keychain.setPassword('unreferenced', 'from-earlier-install');

    await dispatch(cleanUpKeychain());

    expect(await readPasswords()).toEqual(['tulip-Orbit-1047']);
  });

  test('deletes nothing while an entry is unreadable', async () => {
    const {services, dispatch, readPasswords} = await openVault([
      'unreadableNetwork',
    ]);
    await services.keychain.setPassword('unknown-owner', 'possibly-needed');

    await dispatch(cleanUpKeychain());

    expect(await readPasswords()).toEqual(['possibly-needed']);
  });

  test('keeps the password of a save in progress', async () => {
    const {dispatch, readPasswords} = await openVault([]);

    await Promise.all([
      dispatch(saveNetwork(NETWORK)),
      dispatch(cleanUpKeychain()),
    ]);

    expect(await readPasswords()).toEqual([NETWORK.password]);
  });
});
