import {useTranslation} from 'react-i18next';

import {ChartCard} from '../../../components/charts/ChartCard';
import {RttChart} from '../../../components/charts/RttChart';
import {Icon} from '../../../components/Icon';
import {
  HEALTH_INTERVAL_MS,
  HEALTH_PROBE_COUNT,
} from '../../../core/diagnostics/healthTest';
import {useHealthText} from './useHealthText';

export function HealthChartCard({samples}) {
  const {t} = useTranslation();
  const {describeChart} = useHealthText();
  return (
    <ChartCard
      title={t('health:chart.title')}
      legend={t('health:chart.noAnswer')}
      legendIcon={<Icon name="close" size={16} color="error" />}>
      <RttChart
        label={describeChart(samples)}
        samples={samples}
        intervalMs={HEALTH_INTERVAL_MS}
        durationMs={HEALTH_PROBE_COUNT * HEALTH_INTERVAL_MS}
        formatTime={timeMs =>
          t('health:chart.seconds', {seconds: timeMs / 1000})
        }
      />
    </ChartCard>
  );
}
