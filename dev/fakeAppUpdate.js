export function createFakeAppUpdate() {
  return {};
}
