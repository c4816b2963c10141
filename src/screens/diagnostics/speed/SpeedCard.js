import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Gauge} from '../../../components/charts/Gauge';
import {Icon} from '../../../components/Icon';
import {Surface} from '../../../components/Surface';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useSpeedFormatters} from '../../../hooks/useSpeedFormatters';
import {SPACING, TYPOGRAPHY} from '../../../theme/tokens';
import {SpeedVerdict} from './SpeedVerdict';

const GAUGE_MAX_MBPS = 1000;
const MAX_UNIT_SCALE = 1.2;

/** The scale is logarithmic, so that both 5 and 500 Mbps move the gauge. */
function getGaugeFraction(mbps) {
  return Math.min(1, Math.log1p(mbps) / Math.log1p(GAUGE_MAX_MBPS));
}

/** The gauge. `measurement` is the live or final result, or `null` before a test. */
export function SpeedCard({isRunning, measurement}) {
  const {t} = useTranslation();
  const {formatFigure} = useSpeedFormatters();
  const mbps = measurement?.mbps ?? 0;
  useAnnouncement(isRunning ? t('speed:gauge.running') : null);

  return (
    <Surface style={styles.card}>
      <Gauge fraction={getGaugeFraction(mbps)}>
        <View accessible style={styles.reading}>
          {isRunning || measurement ? (
            <AppText variant="hero" maxScale={1}>
              {formatFigure(mbps)}
            </AppText>
          ) : (
            <Icon name="speed" size={TYPOGRAPHY.hero.lineHeight} />
          )}
          <AppText
            color="textSecondary"
            align="center"
            maxScale={MAX_UNIT_SCALE}>
            {t('speed:gauge.unit')}
          </AppText>
        </View>
      </Gauge>
      <View style={styles.caption}>
        {measurement && !isRunning ? (
          <SpeedVerdict measurement={measurement} />
        ) : (
          <AppText variant="secondary" color="textSecondary" align="center">
            {isRunning ? t('speed:gauge.running') : t('speed:gauge.idle')}
          </AppText>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.sm},
  reading: {alignItems: 'center'},
  // As high as the verdict, so that the card keeps its size when a test ends.
  caption: {
    alignSelf: 'stretch',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
