import {NativeModules} from 'react-native';

const nativeClipboard = {
  setString: jest.fn(),
  addListener() {},
  removeListeners() {},
};
const nativeDevice = {
  copySensitiveText: jest.fn(),
  printHtml: jest.fn(),
  setBrightnessBoost: jest.fn(),
  setKeepAwake: jest.fn(),
};
NativeModules.RNCClipboard = nativeClipboard;
NativeModules.PorchlightDevice = nativeDevice;
const {
  brightness,
  clipboard,
  printer,
  wakeLock,
} = require('../../src/native/device');

beforeEach(() => jest.clearAllMocks());

test('copyText writes to the ordinary clipboard', async () => {
  await clipboard.copyText('192.168.1.1');

  expect(nativeClipboard.setString).toHaveBeenCalledWith('192.168.1.1');
});

test('copySensitiveText bypasses the ordinary clipboard', async () => {
  await clipboard.copySensitiveText('abcd1234');

  expect(nativeDevice.copySensitiveText).toHaveBeenCalledWith('abcd1234');
  expect(nativeClipboard.setString).not.toHaveBeenCalled();
});

test.each([true, false])(
  'setBoosted passes %p to the native module',
  isBoosted => {
    brightness.setBoosted(isBoosted);

    expect(nativeDevice.setBrightnessBoost).toHaveBeenCalledWith(isBoosted);
  },
);

test('the wake lock sets the native flag and then clears it', () => {
  const releaseWakeLock = wakeLock.acquire();
  releaseWakeLock();

  expect(nativeDevice.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test('printHtml passes the page and then the job name', async () => {
  await printer.printHtml({html: '<p>Guest</p>', jobName: 'Wi-Fi code'});

  expect(nativeDevice.printHtml).toHaveBeenCalledWith(
    '<p>Guest</p>',
    'Wi-Fi code',
  );
});

test('printHtml rejects when printing is unavailable', async () => {
  const error = new Error('isPrintingAvailable is false');
  nativeDevice.printHtml.mockRejectedValueOnce(error);

  await expect(
    printer.printHtml({html: '', jobName: 'Wi-Fi code'}),
  ).rejects.toBe(error);
});
