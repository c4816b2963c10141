import {Linking, Platform, Share} from 'react-native';

// These calls reject only when no app handles the request, which a screen cannot remedy.
function ignoreRejection(promise) {
  return promise.catch(() => {});
}

function openAppSettings() {
  return ignoreRejection(Linking.openSettings());
}

export const links = {
  openUrl: url => ignoreRejection(Linking.openURL(url)),
  openAppSettings,
  // iOS has no public URL for its Wi-Fi page, so the app's page in Settings is the nearest.
  openWifiSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.WIFI_SETTINGS').catch(
          openAppSettings,
        )
      : openAppSettings(),
};

export const shareSheet = {
  shareText: text => ignoreRejection(Share.share({message: text})),
};
