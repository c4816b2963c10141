import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {Surface} from '../../../components/Surface';
import {HEALTH_PROBE_COUNT} from '../../../core/diagnostics/healthTest';
import {summarizeSamples} from '../../../core/diagnostics/sampleStatistics';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {SPACING} from '../../../theme/tokens';
import {HealthChartCard} from './HealthChartCard';
import {HealthFigures} from './HealthFigures';

const EMPTY_SUMMARY = summarizeSamples([]);

export function HealthProgress({
  targetName,
  summary = EMPTY_SUMMARY,
  isComparing,
}) {
  const {t} = useTranslation();
  const sampleCount = summary.samples.length;
  const label = isComparing
    ? t('health:progress.comparing')
    : t('health:progress.probing', {target: targetName});
  useAnnouncement(label);

  return (
    <>
      <Surface>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('health:progress.count', {
              done: sampleCount,
              total: HEALTH_PROBE_COUNT,
            })}
          </AppText>
        </View>
        <ProgressBar
          label={label}
          fraction={sampleCount / HEALTH_PROBE_COUNT}
        />
      </Surface>
      <HealthChartCard samples={summary.samples} />
      <HealthFigures summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  label: {flexGrow: 1, flexShrink: 1},
});
