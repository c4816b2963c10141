const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const fs = require('node:fs');
const path = require('node:path');

const SHIPPED_FILES = ['index.js', 'App.js', 'src/**/*.js'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|e2e|integration|scripts|__tests__)/',
  message: 'Shipped code must not import development code.',
};
const DEVICE_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-localize',
    'react-native-network-info',
    'react-native-permissions',
    'react-native-tcp-socket',
    'react-native-udp',
    'react-native-vision-camera*',
    'react-native-zeroconf',
  ],
  message: 'Only src/native/ imports a device library. Use a service.',
};
const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'NativeModules', 'Share'],
  message: 'Only src/native/ calls device APIs. Use a service or Dialog.',
};
const FEATURE_NAMES = fs.readdirSync(path.join(__dirname, 'src/screens'));

const OTHER_FEATURE_IMPORTS = {
  regex: `^(\\.\\./)+(${FEATURE_NAMES.join('|')})/`,
  message: 'Move code that features share to components, hooks or core.',
};

const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', '@reduxjs/*', 'i18next'],
  message: 'This layer is plain JavaScript, without React, Redux or i18next.',
};

// Node provides these, so Jest would hide that React Native does not.
const NODE_ONLY_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'structuredClone',
  'process',
  'document',
  'window',
  'localStorage',
  'navigator',
];
const NODE_ONLY_PROPERTIES = [
  {object: 'AbortSignal'},
  {object: 'signal', property: 'reason'},
  {property: 'throwIfAborted'},
  {property: 'toSorted'},
  {object: 'crypto', property: 'randomUUID'},
  {object: 'crypto', property: 'subtle'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
];
const NODE_ONLY_MESSAGE = 'It is missing or incomplete in React Native.';

function restrictImports(files, layers, extraPatterns = []) {
  const layerImports = {
    regex: `^(\\.\\./)+(${layers.join('|')})/|^\\./src/native/`,
    message: 'Imports run screens → components, hooks, store → storage, core.',
  };
  const patterns = [
    DEV_IMPORTS,
    DEVICE_IMPORTS,
    layerImports,
    ...extraPatterns,
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', {paths: [DEVICE_APIS], patterns}],
    },
  };
}

const UI_LAYERS = ['native', 'screens', 'navigation', 'components', 'hooks'];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/']},
  ...reactNativeConfig,
  {
    languageOptions: {globals: {...globals.es2021, ...globals.node}},
    rules: {
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['dev/**/*.js', 'e2e/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['__tests__/**/*.test.js'],
    rules: {'jest/expect-expect': 'error'},
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}],
      'no-restricted-globals': [
        'error',
        ...NODE_ONLY_GLOBALS.map(name => ({name, message: NODE_ONLY_MESSAGE})),
        {name: 'fetch', message: 'Use net.requestHttp.'},
      ],
      'no-restricted-properties': [
        'error',
        ...NODE_ONLY_PROPERTIES.map(entry => ({
          ...entry,
          message: NODE_ONLY_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(
    ['App.js', 'src/{navigation,screens}/**/*.js'],
    ['native'],
    [OTHER_FEATURE_IMPORTS],
  ),
  restrictImports(
    ['src/{components,hooks,theme,i18n}/**/*.js'],
    ['native', 'screens'],
  ),
  restrictImports(['src/store/**/*.js'], UI_LAYERS),
  restrictImports(
    ['src/storage/**/*.js'],
    [...UI_LAYERS, 'store'],
    [FRAMEWORK_IMPORTS],
  ),
  restrictImports(
    ['src/{core,data}/**/*.js'],
    [...UI_LAYERS, 'store', 'storage', 'theme', 'i18n'],
    [FRAMEWORK_IMPORTS],
  ),
];
