import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING} from '../theme/tokens';

/** A raised card. */
export function Surface({isPadded = true, style, ...viewProps}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.surface,
        isPadded && styles.padded,
        {backgroundColor: colors.surface},
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    borderRadius: RADIUS.card,
    boxShadow: '0 1px 2px rgba(36, 28, 26, 0.1)',
  },
  padded: {padding: SPACING.lg, gap: SPACING.md},
});
