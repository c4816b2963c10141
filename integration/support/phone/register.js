// Preloaded into every sandbox: lets Node load src/ and the socket libraries,
// with Node's sockets in the place of their Java and Objective-C.
const path = require('node:path');

const {deviceEvents} = require('./deviceEvents');
const {networkModule} = require('./networkModule');
const {tcpModule} = require('./tcpModule');
const {udpModule} = require('./udpModule');
const {XMLHttpRequest} = require('./XMLHttpRequest');
const {zeroconfModule} = require('./zeroconfModule');

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

require('@babel/register')({
  cwd: PROJECT_DIRECTORY,
  only: [
    'src',
    'dev',
    'node_modules/react-native-tcp-socket/src',
    'node_modules/react-native-udp/src',
  ],
  // Concurrent runs would share one cache file.
  cache: false,
});

require.cache[require.resolve('react-native')] = {
  loaded: true,
  exports: {
    DeviceEventEmitter: deviceEvents,
    NativeEventEmitter: class {
      addListener = deviceEvents.addListener;
    },
    NativeModules: {
      PorchlightNetwork: networkModule,
      RNZeroconf: zeroconfModule,
      TcpSockets: tcpModule,
      UdpSockets: udpModule,
    },
    Platform: {OS: 'android'},
  },
};

Object.assign(globalThis, {__DEV__: false, XMLHttpRequest});
