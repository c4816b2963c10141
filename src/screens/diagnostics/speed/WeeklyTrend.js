import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {BarChart} from '../../../components/charts/BarChart';
import {ChartCard} from '../../../components/charts/ChartCard';
import {getDailyAverages} from '../../../core/diagnostics/speedHistory';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSpeedFormatters} from '../../../hooks/useSpeedFormatters';

// Memoised because the screen renders ten times a second during a test.
export const WeeklyTrend = memo(function WeeklyTrendCard({runs, today}) {
  const {t} = useTranslation();
  const {formatWeekday} = useFormatters();
  const {formatFigure, formatSpeed} = useSpeedFormatters();

  const bars = getDailyAverages(runs, today).map(({date, mbps}) => {
    const label = date === today ? t('speed:week.today') : formatWeekday(date);
    const hasRun = mbps !== null;
    return {
      key: date,
      label,
      value: mbps,
      valueText: hasRun ? formatFigure(mbps) : '–',
      description: `${label}, ${hasRun ? formatSpeed(mbps) : t('speed:week.noTest')}`,
      isHighlighted: date === today,
    };
  });

  return (
    <ChartCard title={t('speed:week.title')} legend={t('speed:week.legend')}>
      {bars.every(({value}) => value === null) && (
        <AppText variant="secondary" color="textSecondary">
          {t('speed:week.empty')}
        </AppText>
      )}
      <BarChart bars={bars} />
    </ChartCard>
  );
});
