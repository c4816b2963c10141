import {createHouseAds} from '../../src/native/houseAds';

test('showRewardedAd resolves unavailable after its presenter unregisters', async () => {
  const ads = createHouseAds();
  const unregister = ads.registerPresenter(async () => 'completed');

  unregister();

  expect(await ads.showRewardedAd()).toBe('unavailable');
});
