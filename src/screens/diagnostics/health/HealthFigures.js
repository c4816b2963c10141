import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Columns} from '../../../components/Columns';
import {Surface} from '../../../components/Surface';
import {SPACING} from '../../../theme/tokens';
import {useHealthText} from './useHealthText';

/** The average, jitter and loss of `summary`. */
export function HealthFigures({summary}) {
  const {describeFigures} = useHealthText();
  return (
    <Surface>
      <Columns>
        {describeFigures(summary).map(({label, value, unit, text}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={text}
            style={styles.figure}>
            <View style={styles.value}>
              <AppText variant="figure">{value}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {unit}
              </AppText>
            </View>
            <AppText variant="secondary" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </Columns>
    </Surface>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'center'},
  value: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
});
