const MAX_BYTE_COUNT = 8e6;
const DEVELOPMENT_PATH_PATTERN =
  /^(dev|e2e|integration|scripts|__tests__)[\\/]/;

/** Returns a message for each release rule that a bundle breaks. `modulePaths` are project-relative. */
function findBundleErrors({byteCount, modulePaths}) {
  const messages = modulePaths
    .filter(modulePath => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map(modulePath => `Development module ${modulePath} must not be bundled`);
  // The check above would pass vacuously on paths in another format.
  if (!modulePaths.includes('index.js')) {
    messages.push('modulePaths must include the entry file index.js');
  }
  if (byteCount > MAX_BYTE_COUNT) {
    messages.push(
      `byteCount must be at most ${MAX_BYTE_COUNT}, got ${byteCount}`,
    );
  }
  return messages;
}

module.exports = {findBundleErrors};
