import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColumnStyle} from '../hooks/useColumnStyle';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {AppBar} from './AppBar';

// Below this height, as in landscape or above the keyboard, the footers share one row.
const MIN_STACKED_FOOTER_HEIGHT = 560;
// Below this height, as in landscape above the keyboard, a footer leaves no room for the field.
const MIN_HEIGHT_FOR_FOOTER = 210;

/**
 * The header, a body that does not scroll, and a `footer` with the main action
 * that stays above the keyboard. `secondaryFooter` holds a second action.
 */
export function ScreenFrame({
  title,
  leading,
  actions,
  footer,
  secondaryFooter,
  children,
}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const [isShort, setIsShort] = useState(false);
  const [isFooterHidden, setIsFooterHidden] = useState(false);
  const paddingBottom = Math.max(insets.bottom + SPACING.xs, SPACING.lg);
  const slotStyle = [styles.slot, isShort && styles.fill];

  function updateFooterLayout({nativeEvent: {layout}}) {
    setIsShort(layout.height < MIN_STACKED_FOOTER_HEIGHT);
    setIsFooterHidden(layout.height < MIN_HEIGHT_FOR_FOOTER);
  }

  function goBackIfPossible() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  return (
    // The app draws edge to edge, so Android does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <View
        style={styles.fill}
        // VoiceOver's escape gesture reaches only native ancestors of the focused view.
        collapsable={false}
        onAccessibilityEscape={goBackIfPossible}
        onLayout={updateFooterLayout}>
        <AppBar title={title} leading={leading} actions={actions} />
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View
            style={[
              columnStyle,
              styles.footer,
              isShort && styles.footerRow,
              isFooterHidden && styles.hidden,
              {paddingBottom},
            ]}>
            <View style={slotStyle}>{footer}</View>
            {secondaryFooter && (
              <View style={slotStyle}>{secondaryFooter}</View>
            )}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {gap: SPACING.sm, paddingTop: SPACING.md},
  footerRow: {flexDirection: 'row-reverse', alignItems: 'flex-end'},
  hidden: {display: 'none'},
  slot: {gap: SPACING.sm},
});
