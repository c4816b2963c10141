import {setMaxListeners} from 'node:events';

import {
  AccessibilityInfo,
  Dimensions,
  Platform,
  ReactNativeVersion,
} from 'react-native';

const PHONE_WINDOW = {width: 390, height: 844, scale: 2, fontScale: 1};

// The preset reports version 1000.0.0, which sends the navigator down a deprecated path.
const {major, minor, patch} = ReactNativeVersion;
Platform.constants.reactNativeVersion = {major, minor, patch};

// A scan has more than ten requests on one AbortSignal, which Node reports as a leak.
setMaxListeners(100);

beforeEach(() => {
  // Not in afterEach: a tree rendered on fake timers must also unmount on them.
  jest.useRealTimers();
  Dimensions.set({window: PHONE_WINDOW, screen: PHONE_WINDOW});
  // Screens and dialogs then change without a transition.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});
