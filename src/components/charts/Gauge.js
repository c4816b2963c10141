import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {useTheme} from '../../theme/ThemeProvider';
import {useEasedValue} from './useEasedValue';

const WIDTH = 252;
const HEIGHT = 196;
const STROKE_WIDTH = 18;
const CENTER = WIDTH / 2;
const ARC_RADIUS = CENTER - STROKE_WIDTH / 2;
const SWEEP_RADIANS = (4 / 3) * Math.PI;

function getArcPoint(fraction) {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  const x = CENTER + ARC_RADIUS * Math.sin(angle);
  const y = CENTER - ARC_RADIUS * Math.cos(angle);
  return `${x} ${y}`;
}

function buildArcPath(fraction) {
  const largeArcFlag = fraction * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${getArcPoint(0)}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${getArcPoint(fraction)}`;
}

/** An arc filled to `fraction`, from 0 to 1, around `children`. */
export function Gauge({fraction, children}) {
  const {colors} = useTheme();
  const easedFraction = useEasedValue(fraction);

  return (
    <View style={styles.gauge}>
      <Svg
        aria-hidden
        width={WIDTH}
        height={HEIGHT}
        fill="none"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        style={styles.arc}>
        <Defs>
          <LinearGradient
            id="gaugeFill"
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={WIDTH}>
            <Stop offset={0} stopColor={colors.chartHighlight} />
            <Stop offset={1} stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Path d={buildArcPath(1)} stroke={colors.divider} />
        {easedFraction > 0 && (
          <Path d={buildArcPath(easedFraction)} stroke="url(#gaugeFill)" />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: WIDTH,
    minHeight: HEIGHT,
    alignItems: 'center',
    paddingTop: 80,
    paddingHorizontal: 2 * STROKE_WIDTH,
  },
  arc: {position: 'absolute', top: 0, left: 0},
});
