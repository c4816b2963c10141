import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const MAX_TEXT_SCALE = 1.1;

/** A short `text` in the header that opens a screen. A screen reader adds `description`. */
export function HeaderPill({icon, text, description, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={description ? `${text}, ${description}` : text}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.pill, {backgroundColor: colors.headerOverlay}]}>
        {icon && <Icon name={icon} size={18} color="onPrimary" />}
        <AppText
          variant="secondaryStrong"
          color="onPrimary"
          maxScale={MAX_TEXT_SCALE}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginRight: SPACING.md,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
