// Preloaded into every sandbox: lets Node load src/ and the socket libraries,
// with Node's sockets in the place of their Java and Objective-C.
const path = require('node:path');

const {deviceEvents} = require('./deviceEvents');
const {blobModule, httpModule} = require('./httpModule');
const {networkModule} = require('./networkModule');
const {tcpModule} = require('./tcpModule');
const {udpModule} = require('./udpModule');
const {zeroconfModule} = require('./zeroconfModule');

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

require('@babel/register')({
  cwd: PROJECT_DIRECTORY,
  only: [
    'src',
    'dev',
    'node_modules/react-native',
    'node_modules/react-native-tcp-socket/src',
    'node_modules/react-native-udp/src',
  ],
  // Concurrent runs would share one cache file.
  cache: false,
});

function replaceModule(moduleName, moduleExports) {
  require.cache[require.resolve(moduleName)] = {
    loaded: true,
    exports: {__esModule: true, ...moduleExports},
  };
}

globalThis.nativeModuleProxy = {
  BlobModule: blobModule,
  PorchlightNetwork: networkModule,
  RNZeroconf: zeroconfModule,
  TcpSockets: tcpModule,
  UdpSockets: udpModule,
};
replaceModule('react-native', {
  DeviceEventEmitter: deviceEvents,
  NativeEventEmitter: class {
    addListener = deviceEvents.addListener;
  },
  NativeModules: globalThis.nativeModuleProxy,
  Platform: {OS: 'android'},
});
replaceModule('react-native/Libraries/Network/RCTNetworking', {
  default: httpModule,
});

globalThis.__DEV__ = false;
globalThis.XMLHttpRequest =
  // eslint-disable-next-line @react-native/no-deep-imports -- It has no top-level export.
  require('react-native/Libraries/Network/XMLHttpRequest').default;
