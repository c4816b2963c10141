import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS} from '../theme/tokens';

/** `fraction` runs from 0 to 1. `color` is a colour token. */
export function ProgressBar({label, fraction, color = 'primary'}) {
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.divider}]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: RADIUS.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: RADIUS.pill},
});
