export function SpeedTile() {
  return null;
}
