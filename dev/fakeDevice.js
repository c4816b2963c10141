// Stand-ins for small device services. Each records its calls for tests.
import {createWakeLock} from '../src/core/wakeLock';
import {createOutcomeSwitch} from './outcomeSwitch';

const CAMERA_STATUSES = {
  cameraDenied: 'denied',
  cameraBlocked: 'blocked',
  cameraUnavailable: 'unavailable',
};

export function createFakePermissions() {
  const outcomeSwitch = createOutcomeSwitch([
    'granted',
    ...Object.keys(CAMERA_STATUSES),
    'localNetworkDenied',
  ]);
  const getCameraStatus = () =>
    CAMERA_STATUSES[outcomeSwitch.getOutcome()] ?? 'granted';
  const requests = [];
  return {
    ...outcomeSwitch,
    requests,
    isCameraGranted: async () => getCameraStatus() === 'granted',
    async requestCamera() {
      requests.push('camera');
      return getCameraStatus();
    },
    async requestLocalNetwork() {
      requests.push('localNetwork');
      return outcomeSwitch.getOutcome() === 'localNetworkDenied'
        ? 'denied'
        : 'granted';
    },
  };
}

export function createFakeAppState() {
  const outcomeSwitch = createOutcomeSwitch([
    'active',
    'inactive',
    'background',
  ]);
  return {
    ...outcomeSwitch,
    getState: outcomeSwitch.getOutcome,
    subscribe: outcomeSwitch.subscribeToOutcome,
  };
}

export function createFakeClipboard() {
  const copies = [];
  return {
    copies,
    copyText: async text => copies.push({text, isSensitive: false}),
    copySensitiveText: async text => copies.push({text, isSensitive: true}),
  };
}

export function createFakeBrightness() {
  const brightness = {
    isBoosted: false,
    setBoosted(isBoosted) {
      brightness.isBoosted = isBoosted;
    },
  };
  return brightness;
}

export function createFakeWakeLock() {
  let isHeld = false;
  const wakeLock = createWakeLock(isEnabled => {
    isHeld = isEnabled;
  });
  return {...wakeLock, isHeld: () => isHeld};
}

export function createFakePrinter() {
  const jobs = [];
  return {jobs, printHtml: async job => jobs.push(job)};
}

export function createFakeShareSheet() {
  const sharedTexts = [];
  return {sharedTexts, shareText: async text => sharedTexts.push(text)};
}

export function createFakeLinks() {
  const openedTargets = [];
  return {
    openedTargets,
    openUrl: async url => openedTargets.push(url),
    openAppSettings: async () => openedTargets.push('appSettings'),
    openWifiSettings: async () => openedTargets.push('wifiSettings'),
  };
}
