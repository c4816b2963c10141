import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {AppText} from '../../../components/AppText';
import {useTheme} from '../../../theme/ThemeProvider';
import {TONES} from '../../../theme/tokens';

const SIZE = 92;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
// The largest scale at which three digits fit inside the ring.
const MAX_FIGURE_SCALE = 1.2;

export function ScoreRing({score, tone}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {color, container} = TONES[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={t('lookups:score.label', {score})}
      style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors[container]} />
        {score > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText variant="figure" maxScale={MAX_FIGURE_SCALE}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
