import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {Surface} from '../../../components/Surface';
import {SPACING, TONES} from '../../../theme/tokens';

const MAX_TITLE_SCALE = 1.4;

/** The time left on a certificate or a registration, between its two dates. */
export function PeriodCard({tone, title, fraction, rows}) {
  return (
    <Surface>
      <AppText variant="figure" maxScale={MAX_TITLE_SCALE}>
        {title}
      </AppText>
      {fraction !== null && (
        <ProgressBar
          label={title}
          fraction={fraction}
          color={TONES[tone].color}
        />
      )}
      <View style={styles.dates}>
        {rows.map(({label, value}) => (
          <View key={label} accessible style={styles.date}>
            <AppText variant="secondary" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  date: {flexShrink: 1},
});
