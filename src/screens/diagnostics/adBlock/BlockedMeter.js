import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SPACING, TONES} from '../../../theme/tokens';

/** `segmentCount` segments, of which the first `filledCount` are filled. */
export function BlockedMeter({segmentCount, filledCount, tone}) {
  const {colors} = useTheme();
  const color = colors[TONES[tone].color];
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {borderColor: color},
            index < filledCount && {backgroundColor: color},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {flexDirection: 'row', gap: SPACING.xs},
  segment: {flex: 1, height: 10, borderWidth: 1, borderRadius: RADIUS.pill},
});
