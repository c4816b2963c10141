import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', color: 'onPrimary'},
  secondary: {background: 'accentContainer', color: 'accent'},
  destructive: {background: 'errorContainer', color: 'error'},
  text: {color: 'accent'},
};

// Keeps a pinned footer from covering the content at the largest text size.
const MAX_LABEL_SCALE = 1.5;

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  onPress,
  style,
}) {
  const {colors, isSingleColumn} = useTheme();
  const {background, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !isSingleColumn && (
        <Icon name={icon} size={22} color={color} />
      )}
      <AppText
        variant="button"
        color={color}
        align="center"
        maxScale={MAX_LABEL_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1},
});
