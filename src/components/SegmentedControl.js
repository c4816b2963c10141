import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A single choice among `options`, each `{value, label}`. */
export function SegmentedControl({label, options, value, onChange}) {
  const {colors, isSingleColumn} = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[
          styles.track,
          !isSingleColumn && styles.row,
          {backgroundColor: colors.background},
        ]}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                {
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.background,
                },
              ]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
                maxScale={1.7}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  track: {padding: SPACING.xs, borderRadius: RADIUS.button},
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  segment: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
