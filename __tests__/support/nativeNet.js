import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createFakeConnection} from '../../dev/fakeConnection';

function createNativeModule(methodNames) {
  return Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
}

Object.assign(NativeModules, {
  PorchlightNetwork: createNativeModule(['resolveHost', 'getCertificateChain']),
  RNZeroconf: createNativeModule(['scan', 'stop']),
  TcpSockets: createNativeModule([
    'addListener',
    'removeListeners',
    'connect',
    'write',
    'end',
    'destroy',
  ]),
  UdpSockets: createNativeModule([
    'createSocket',
    'bind',
    'setBroadcast',
    'send',
    'close',
  ]),
});

/** Returns the real `net` on fake timers and fake native modules that have no calls yet. */
export function createNativeNet(connection = createFakeConnection()) {
  jest.useFakeTimers();
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  // The libraries read their native modules as they load.
  const {createNet} = require('../../src/native/net/createNet');
  return createNet({connection});
}
