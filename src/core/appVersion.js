/** Compares dotted versions by number, so 1.10.0 is newer than 1.9.0. A missing part is 0. */
export function isNewerVersion(version, baseVersion) {
  const baseParts = baseVersion.split('.').map(Number);
  const firstDifference = version
    .split('.')
    .map((part, index) => Number(part) - (baseParts[index] ?? 0))
    .find(difference => difference !== 0);
  return firstDifference > 0;
}

/** Inverts Android's `versionCode = major * 10000 + minor * 100 + patch`. */
export function decodeVersionCode(versionCode) {
  const major = Math.floor(versionCode / 10000);
  const minor = Math.floor(versionCode / 100) % 100;
  return `${major}.${minor}.${versionCode % 100}`;
}
