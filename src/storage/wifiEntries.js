import * as v from 'valibot';

import {didResolve} from '../core/didResolve';
import {SECURITY_TYPES} from '../core/wifi/validation';
import {defineCollection, timestampSchema} from './records';

export const wifiEntryCollection = defineCollection({
  name: 'wifiEntry',
  schema: v.object({
    id: v.string(),
    ssid: v.string(),
    security: v.picklist(SECURITY_TYPES),
    hidden: v.boolean(),
    // The keychain key of the password; `null` for an open network.
    passwordRef: v.nullable(v.string()),
    colorPreset: v.nullable(v.number()),
    createdAt: timestampSchema,
    lastUsedAt: v.nullable(timestampSchema),
  }),
});

/**
 * Deletes the password of a replaced or removed `entry`. On failure it restores
 * `entry` and rejects. If that fails too, the change remains and the next launch
 * deletes the unreferenced password.
 */
async function deletePasswordOrRollBack({keyValueStore, keychain}, entry) {
  if (!entry?.passwordRef) {
    return;
  }
  try {
    await keychain.deletePassword(entry.passwordRef);
  } catch (error) {
    if (await didResolve(wifiEntryCollection.write(keyValueStore, entry))) {
      throw error;
    }
  }
}

/**
 * Writes `entry` and its `password`, or rejects and leaves `previousEntry` intact.
 * `entry.passwordRef` must be new: iOS deletes a keychain item before replacing it.
 */
export async function writeWifiEntry(
  services,
  {entry, password, previousEntry},
) {
  const {keyValueStore, keychain} = services;
  if (entry.passwordRef) {
    await keychain.setPassword(entry.passwordRef, password);
  }
  try {
    await wifiEntryCollection.write(keyValueStore, entry);
    await deletePasswordOrRollBack(services, previousEntry);
  } catch (error) {
    if (entry.passwordRef) {
      await didResolve(keychain.deletePassword(entry.passwordRef));
    }
    throw error;
  }
}

/** Removes `entry` and its password, or rejects and leaves both intact. */
export async function removeWifiEntry(services, entry) {
  await wifiEntryCollection.remove(services.keyValueStore, [entry.id]);
  await deletePasswordOrRollBack(services, entry);
}

/** Deletes each keychain item that none of `entries` references. */
export async function deleteUnreferencedPasswords(keychain, entries) {
  const referencedRefs = new Set(entries.map(entry => entry.passwordRef));
  for (const passwordRef of await keychain.listPasswordRefs()) {
    if (!referencedRefs.has(passwordRef)) {
      await keychain.deletePassword(passwordRef);
    }
  }
}
