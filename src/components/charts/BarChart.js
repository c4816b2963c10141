import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {ChartLabel} from './ChartLabel';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 6;
const GAP_HEIGHT = 2;
const BAR_RADIUS = 6;

function getBarAppearance({value, isHighlighted}, maxValue) {
  if (value === null) {
    return {height: GAP_HEIGHT, color: 'divider'};
  }
  return {
    height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT),
    color: isHighlighted ? 'primary' : 'chartSecondary',
  };
}

/**
 * Each of `bars` is `{key, label, value, valueText, description, isHighlighted}`.
 * A `value` of `null` is drawn as a gap. Screen readers speak `description`.
 */
export function BarChart({bars}) {
  const {colors} = useTheme();
  const maxValue = Math.max(1, ...bars.map(({value}) => value ?? 0));

  return (
    <View style={styles.chart}>
      {bars.map(bar => {
        const {height, color} = getBarAppearance(bar, maxValue);
        return (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={bar.description}
            style={styles.column}>
            <ChartLabel color="text">{bar.valueText}</ChartLabel>
            <Svg width="100%" height={height}>
              <Rect
                x="15%"
                width="70%"
                height={height}
                rx={Math.min(BAR_RADIUS, height / 2)}
                fill={colors[color]}
              />
            </Svg>
            <ChartLabel
              color={bar.isHighlighted ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxScale={1}>
              {bar.label}
            </ChartLabel>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: -SPACING.sm,
  },
  column: {flex: 1, alignItems: 'center', gap: SPACING.xs},
});
