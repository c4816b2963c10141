import {entitlementRecord} from '../../src/storage/entitlement';
import {press, switchOutcome} from './renderApp';
import {fillShareForm} from './sharingSteps';

export async function readStoredEntitlement({keyValueStore}) {
  return (await entitlementRecord.read(keyValueStore)).value;
}

export async function saveAnotherNetwork() {
  await fillShareForm({ssid: 'Studio', password: 'abcd1234'});
  await press('Save to Vault');
}

export async function returnToForeground({appState}) {
  await switchOutcome(appState, 'background');
  await switchOutcome(appState, 'active');
}
