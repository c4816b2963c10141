import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {SIZES, SPACING} from '../theme/tokens';
import {IconButton} from './IconButton';

/**
 * A slider over the integers from `min` to `max`, between two buttons that move
 * it one step. Screen readers use the buttons. With `onPreview`, a drag reports
 * to it and calls `onChange` only on release.
 */
export function StepSlider({
  value,
  min,
  max,
  decreaseLabel,
  increaseLabel,
  onChange,
  onPreview,
}) {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View aria-hidden style={styles.track}>
        <Slider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onValueChange={onPreview ?? onChange}
          onSlidingComplete={onPreview && onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <IconButton
        icon="add"
        label={increaseLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
  },
  track: {flex: 1},
  slider: {height: SIZES.touchTarget},
});
