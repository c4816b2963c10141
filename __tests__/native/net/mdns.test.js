import {DeviceEventEmitter, NativeModules} from 'react-native';

import {createNativeNet} from '../../support/nativeNet';

const {RNZeroconf} = NativeModules;
const TIMEOUT_MS = 1500;
const PRINTER = {
  name: 'Study Printer',
  host: 'printer.local',
  port: 631,
  addresses: ['192.168.1.50'],
  txt: {rp: 'ipp/print'},
};

const onService = jest.fn();
let browse;
let controller;
beforeEach(() => {
  controller = new AbortController();
  browse = createNativeNet().browseMdns({
    serviceType: '_ipp._tcp',
    onService,
    timeoutMs: TIMEOUT_MS,
    signal: controller.signal,
  });
});

function emitScanEvent(eventName, fields) {
  const [scanId] = RNZeroconf.scan.mock.lastCall;
  DeviceEventEmitter.emit(eventName, {scanId, ...fields});
}

test('browseMdns scans serviceType without its underscores', () => {
  expect(RNZeroconf.scan.mock.lastCall.slice(1, 3)).toEqual(['ipp', 'tcp']);
});

test('onService receives a resolved service without the trailing dot', () => {
  emitScanEvent('RNZeroconfResolved', {...PRINTER, host: 'printer.local.'});

  expect(onService).toHaveBeenCalledWith(PRINTER);
});

test('a service without an address has an empty host', () => {
  emitScanEvent('RNZeroconfResolved', {
    ...PRINTER,
    host: undefined,
    addresses: undefined,
  });

  expect(onService).toHaveBeenCalledWith({...PRINTER, host: '', addresses: []});
});

test('a service from another browse is ignored', () => {
  emitScanEvent('RNZeroconfResolved', {...PRINTER, scanId: 'other'});

  expect(onService).not.toHaveBeenCalled();
});

test('one service that does not resolve leaves the browse running', async () => {
  emitScanEvent('RNZeroconfError', {
    code: 'TIMEOUT',
    serviceName: PRINTER.name,
  });
  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(browse).resolves.toBeUndefined();
});

test('a browse that the system refuses rejects', async () => {
  emitScanEvent('RNZeroconfError', {code: -65570, message: 'Browsing failed'});

  await expect(browse).rejects.toMatchObject({code: 'networkError'});
});

test('an abort stops the scan and removes its listeners', async () => {
  controller.abort();

  await expect(browse).rejects.toMatchObject({code: 'aborted'});
  expect(RNZeroconf.stop).toHaveBeenCalledTimes(1);
  expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
});
