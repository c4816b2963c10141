const {mergeConfig} = require('@react-native/metro-config');

const phoneConfig = require('../../metro.config');

/** The only module that the preview maps is the renderer. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  reporter: {
    update(event) {
      if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  },
  resolver: {
    platforms: ['web'],
    // As on the phone, `module` is not read: the Babel preset cannot transform
    // the `export * as` syntax in the X.509 library's ES module build.
    resolverMainFields: ['browser', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  transformer: {assetRegistryPath: 'react-native-web/asset-registry'},
});
