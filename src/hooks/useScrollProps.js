import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../theme/tokens';
import {useColumnStyle} from './useColumnStyle';

/** Returns the props that a screen's scroll view and virtualised list share. */
export function useScrollProps({hasFooter}) {
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasFooter || hasTabBar ? 0 : insets.bottom;
  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll content that has no control in it.
    tabIndex: 0,
    contentContainerStyle: {
      ...columnStyle,
      flexGrow: 1,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.lg + bottomInset,
    },
  };
}
