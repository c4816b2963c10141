export function HealthTile() {
  return null;
}
