// The services that DeviceModule.kt and DeviceModule.swift implement.
import Clipboard from '@react-native-clipboard/clipboard';
import {NativeModules} from 'react-native';

import {createWakeLock} from '../core/wakeLock';

export const brightness = {
  setBoosted(isBoosted) {
    NativeModules.PorchlightDevice.setBrightnessBoost(isBoosted);
  },
};

export const clipboard = {
  copyText: async text => Clipboard.setString(text),
  // The clipboard library cannot mark text as sensitive or local-only.
  copySensitiveText: text =>
    NativeModules.PorchlightDevice.copySensitiveText(text),
};

export const printer = {
  printHtml: ({html, jobName}) =>
    NativeModules.PorchlightDevice.printHtml(html, jobName),
};

export const wakeLock = createWakeLock(isEnabled =>
  NativeModules.PorchlightDevice.setKeepAwake(isEnabled),
);
