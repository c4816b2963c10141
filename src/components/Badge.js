import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING, TONES} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function Badge({label, icon, tone = 'accent'}) {
  const {colors} = useTheme();
  const {color, container} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[container]}]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: {flexShrink: 1},
});
