import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useFormatters} from '../../../hooks/useFormatters';
import {ROUTES} from '../../../navigation/routeNames';
import {TONES} from '../../../theme/tokens';
import {useHealthText} from './useHealthText';

export function RecentHealthRuns({runs}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const {describeRun} = useHealthText();
  const navigation = useNavigation();

  function renderRun(run) {
    const {targetName, tone, title} = describeRun(run);
    return (
      <ListRow
        key={run.id}
        title={targetName}
        subtitle={formatRelativeTime(run.startedAt)}
        badge={<Badge label={title} tone={tone} icon={TONES[tone].icon} />}
        onPress={() => navigation.navigate(ROUTES.healthRun, {runId: run.id})}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('health:recentTitle')}</SectionTitle>
      <RowGroup>{runs.map(renderRun)}</RowGroup>
    </>
  );
}
