export function createFakeAds() {
  return {};
}
