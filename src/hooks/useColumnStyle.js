import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SIZES, SPACING} from '../theme/tokens';

/** Returns the style of the centred content column, clear of a notch in landscape. */
export function useColumnStyle() {
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentMaxWidth + 2 * sideInset,
    paddingHorizontal: SPACING.lg + sideInset,
  };
}
