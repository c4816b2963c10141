import {createHouseAds} from '../src/native/houseAds';
import {createOutcomeSwitch} from './outcomeSwitch';

/** `houseAd` plays the phone's bundled ad; every other outcome resolves at once. */
export function createFakeAds() {
  const houseAds = createHouseAds();
  const outcomeSwitch = createOutcomeSwitch([
    'houseAd',
    'completed',
    'skipped',
    'unavailable',
  ]);
  return {
    ...houseAds,
    ...outcomeSwitch,
    async showRewardedAd() {
      const outcome = outcomeSwitch.getOutcome();
      return outcome === 'houseAd' ? houseAds.showRewardedAd() : outcome;
    },
  };
}
