import {Linking, NativeModules, Platform} from 'react-native';

import {links, shareSheet} from '../../src/native/systemUi';

const showShareActionSheetWithOptions = jest.fn();
NativeModules.ActionSheetManager = {showShareActionSheetWithOptions};

beforeEach(() => {
  Platform.OS = 'ios';
  Linking.openSettings.mockReset().mockResolvedValue();
  Linking.openURL.mockReset().mockResolvedValue();
  Linking.sendIntent.mockReset().mockResolvedValue();
});

test('openUrl opens the URL', async () => {
  await links.openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test('openWifiSettings opens the Wi-Fi page on Android', async () => {
  Platform.OS = 'android';

  await links.openWifiSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.WIFI_SETTINGS',
  );
});

test("openWifiSettings opens the app's settings on iOS, without a private URL", async () => {
  await links.openWifiSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(Object.keys(links))(
  '%s resolves when no app handles it',
  async methodName => {
    Platform.OS = 'android';
    const error = new Error('No Activity found to handle Intent');
    Linking.openSettings.mockRejectedValue(error);
    Linking.openURL.mockRejectedValue(error);
    Linking.sendIntent.mockRejectedValue(error);

    await expect(
      links[methodName]('https://example.com/'),
    ).resolves.toBeUndefined();
  },
);

test('shareText passes the text to the share sheet', () => {
  shareSheet.shareText('Score: 100');

  expect(showShareActionSheetWithOptions.mock.lastCall[0].message).toBe(
    'Score: 100',
  );
});

test('shareText resolves when the share sheet fails', async () => {
  showShareActionSheetWithOptions.mockImplementation((options, onFailure) =>
    onFailure(new Error('Share extension failed')),
  );

  await expect(shareSheet.shareText('Score: 100')).resolves.toBeUndefined();
});
