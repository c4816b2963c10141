import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Screen} from '../../../components/Screen';
import {SectionTitle} from '../../../components/SectionTitle';
import {ShareResultButton} from '../../../components/ShareResultButton';
import {useFormatters} from '../../../hooks/useFormatters';
import {selectHealthRuns} from '../../../store/healthSlice';
import {HealthResult} from './HealthResult';
import {useHealthText} from './useHealthText';

/** A stored run, opened from the list of recent tests. */
export function HealthRunScreen({route}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {formatRun} = useHealthText();
  const run = useSelector(selectHealthRuns).find(
    ({id}) => id === route.params.runId,
  );
  const startTime = formatDateTime(run.startedAt);
  const sharedText = [t('health:title'), startTime, formatRun(run)].join('\n');

  return (
    <Screen
      title={t('health:storedRunTitle')}
      actions={<ShareResultButton text={sharedText} />}>
      <SectionTitle>{startTime}</SectionTitle>
      <HealthResult run={run} />
    </Screen>
  );
}
