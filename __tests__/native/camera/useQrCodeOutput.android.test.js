import {renderHook} from '@testing-library/react-native';

import {installFakeNitroCamera} from '../../support/fakeNitroCamera';

const {listeners} = installFakeNitroCamera();
const {
  useQrCodeOutput,
} = require('../../../src/native/camera/useQrCodeOutput.android');

function renderOutput() {
  const onCodeScanned = jest.fn();
  return {
    onCodeScanned,
    ...renderHook(() => useQrCodeOutput({onCodeScanned, onError() {}})),
  };
}

test('the first barcode that holds text is reported', () => {
  const {onCodeScanned} = renderOutput();

  listeners.onBarcodeScanned([
    {rawValue: undefined},
    {rawValue: 'WIFI:S:Home;;', displayValue: 'Home'},
  ]);

  expect(onCodeScanned.mock.calls).toEqual([['WIFI:S:Home;;']]);
});

test('a frame without a barcode reports nothing', () => {
  const {onCodeScanned} = renderOutput();

  listeners.onBarcodeScanned([]);

  expect(onCodeScanned).not.toHaveBeenCalled();
});

test('the output is stable across renders', () => {
  const {result, rerender} = renderOutput();
  const initialOutput = result.current;

  rerender();

  expect(result.current).toBe(initialOutput);
});
