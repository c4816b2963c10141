// Plain thunks: createAsyncThunk would copy a password argument into its actions.
import {v4 as createUuid} from 'uuid';

import {
  deleteUnreferencedPasswords,
  removeWifiEntry,
  wifiEntryCollection,
  writeWifiEntry,
} from '../storage/wifiEntries';
import {selectLimits} from './entitlementSlice';
import {queueThunk} from './queueThunk';
import {selectUnreadableKeys} from './storageSlice';
import {
  entriesLoaded,
  entryDeleted,
  entrySaved,
  selectWifiEntries,
  selectWifiEntry,
} from './vaultSlice';

export function loadVault() {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    dispatch(entriesLoaded(await wifiEntryCollection.readAll(keyValueStore)));
  });
}

/** Removes passwords that outlived an uninstall on iOS. Dispatch it after `loadVault` succeeds. */
export function cleanUpKeychain() {
  return queueThunk(async (dispatch, getState, {keychain}) => {
    const hasUnreadableEntry = selectUnreadableKeys(getState()).some(key =>
      key.startsWith(wifiEntryCollection.keyPrefix),
    );
    if (!hasUnreadableEntry) {
      await deleteUnreferencedPasswords(
        keychain,
        selectWifiEntries(getState()),
      );
    }
  });
}

function buildEntry({ssid, security, hidden, colorPreset}, previousEntry) {
  return {
    id: previousEntry?.id ?? createUuid(),
    ssid,
    security,
    hidden,
    passwordRef: security === 'OPEN' ? null : createUuid(),
    colorPreset: colorPreset ?? previousEntry?.colorPreset ?? null,
    createdAt: previousEntry?.createdAt ?? new Date().toISOString(),
    lastUsedAt: previousEntry?.lastUsedAt ?? null,
  };
}

/**
 * Creates an entry for `network`, or replaces the one at `entryId`. Resolves
 * `{status, entryId}`; `status` is `saved`, `limitReached`, or `duplicate` with
 * the id of the other entry that has this name.
 */
export function saveNetwork(network, entryId) {
  return queueThunk(async (dispatch, getState, services) => {
    const entries = selectWifiEntries(getState());
    const duplicate = entries.find(
      entry => entry.ssid === network.ssid && entry.id !== entryId,
    );
    if (duplicate) {
      return {status: 'duplicate', entryId: duplicate.id};
    }
    const previousEntry = selectWifiEntry(getState(), entryId);
    if (
      !previousEntry &&
      entries.length >= selectLimits(getState()).wifiEntryCount
    ) {
      return {status: 'limitReached'};
    }
    const entry = buildEntry(network, previousEntry);
    await writeWifiEntry(services, {
      entry,
      password: network.password,
      previousEntry,
    });
    dispatch(entrySaved(entry));
    return {status: 'saved', entryId: entry.id};
  });
}

/** Applies `changes` that do not affect the password: `colorPreset` and `lastUsedAt`. */
export function updateWifiEntry(entryId, changes) {
  return queueThunk(async (dispatch, getState, {keyValueStore}) => {
    const previousEntry = selectWifiEntry(getState(), entryId);
    if (previousEntry) {
      const entry = {...previousEntry, ...changes};
      await wifiEntryCollection.write(keyValueStore, entry);
      dispatch(entrySaved(entry));
    }
  });
}

export function deleteWifiEntry(entryId) {
  return queueThunk(async (dispatch, getState, services) => {
    const entry = selectWifiEntry(getState(), entryId);
    if (entry) {
      await removeWifiEntry(services, entry);
      dispatch(entryDeleted(entryId));
    }
  });
}
