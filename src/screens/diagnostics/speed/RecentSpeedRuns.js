import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSpeedFormatters} from '../../../hooks/useSpeedFormatters';

const VISIBLE_RUN_COUNT = 5;

// Memoised because the screen renders ten times a second during a test.
export const RecentSpeedRuns = memo(function RecentSpeedRunList({runs}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {formatSpeed, formatSize} = useSpeedFormatters();
  return (
    <>
      <SectionTitle>{t('speed:recentTitle')}</SectionTitle>
      <RowGroup>
        {runs.slice(0, VISIBLE_RUN_COUNT).map(run => (
          <ListRow
            key={run.id}
            icon="speed"
            title={formatSpeed(run.mbps)}
            subtitle={formatDateTime(run.at)}
            badge={
              <AppText variant="secondary" color="textSecondary">
                {formatSize(run.bytes)}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
});
