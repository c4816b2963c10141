import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {AppModal} from './AppModal';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

// In a shorter window the icon would push the last button out of view.
const MIN_HEIGHT_FOR_ICON = 480;

/**
 * A modal question, centred or, with `isSheet`, at the bottom. `children` are its
 * fields and buttons. The backdrop and Android's back button call `onDismiss`.
 * iOS presents one modal at a time, so open the next one from `onHidden`.
 */
export function Dialog({
  isVisible,
  isSheet = false,
  icon,
  tone,
  title,
  message,
  onDismiss,
  onHidden,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  return (
    <AppModal
      isVisible={isVisible}
      aria-label={title}
      animationIn={isSheet ? 'fadeInUp' : 'fadeIn'}
      animationOut={isSheet ? 'fadeOutDown' : 'fadeOut'}
      backdropOpacity={0.55}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onHidden={onHidden}
      style={[
        styles.modal,
        {
          marginTop: insets.top + SPACING.lg,
          marginBottom: insets.bottom + SPACING.lg,
        },
      ]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top + SPACING.xxl}
        style={[styles.area, isSheet && styles.sheetArea]}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, {backgroundColor: colors.surface}]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {icon && frame.height >= MIN_HEIGHT_FOR_ICON && (
              <IconTile icon={icon} tone={tone} size={52} />
            )}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message && <AppText color="textSecondary">{message}</AppText>}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  modal: {marginHorizontal: SPACING.lg},
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  sheetArea: {justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: SPACING.xl,
    overflow: 'hidden',
  },
  content: {gap: SPACING.md, padding: SPACING.xl},
  actions: {gap: SPACING.sm, marginTop: SPACING.sm},
});
