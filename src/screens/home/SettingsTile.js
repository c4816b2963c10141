export function SettingsTile() {
  return null;
}
