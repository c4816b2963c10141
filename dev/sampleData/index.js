import {appUpdateSamples} from './appUpdateSamples';
import {deviceSamples} from './deviceSamples';
import {entitlementSamples} from './entitlementSamples';
import {measurementSamples} from './measurementSamples';
import {vaultSamples} from './vaultSamples';

/** Each sample is a function that writes through `services` before the app launches. */
const SAMPLES = {
  ...vaultSamples,
  ...entitlementSamples,
  ...appUpdateSamples,
  ...deviceSamples,
  ...measurementSamples,
};

export const SAMPLE_NAMES = Object.keys(SAMPLES);

export async function loadSamples(services, sampleNames) {
  for (const sampleName of sampleNames) {
    await SAMPLES[sampleName](services);
  }
}
