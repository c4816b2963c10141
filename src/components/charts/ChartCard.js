import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Surface} from '../Surface';

/** A card with a `title`, a `legend` after its optional `legendIcon`, and the chart. */
export function ChartCard({title, legend, legendIcon, children}) {
  return (
    <Surface>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyStrong" style={styles.text}>
          {title}
        </AppText>
        <View style={styles.legend}>
          {legendIcon}
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.text}>
            {legend}
          </AppText>
        </View>
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  legend: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2},
  text: {flexShrink: 1},
});
