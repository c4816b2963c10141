/**
 * The `ads` service. Its only ad is bundled with the app, so it needs no SDK and
 * sends nothing. `RewardedAdModal` registers the function that presents the ad.
 */
export function createHouseAds() {
  let presentAd = null;
  return {
    /** Resolves `completed`, `skipped` or `unavailable`. */
    async showRewardedAd() {
      return presentAd ? presentAd() : 'unavailable';
    },
    /** `presenter()` resolves the outcome. Returns the function that unregisters it. */
    registerPresenter(presenter) {
      presentAd = presenter;
      return () => {
        presentAd = null;
      };
    },
  };
}
