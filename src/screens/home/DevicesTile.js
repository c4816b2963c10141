export function DevicesTile() {
  return null;
}
