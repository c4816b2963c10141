import {useTranslation} from 'react-i18next';

import {getHealthVerdict} from '../../core/diagnostics/healthVerdict';
import {useStoredValue} from '../../hooks/useStoredValue';
import {ROUTES} from '../../navigation/routeNames';
import {loadHealthRuns, selectHealthRuns} from '../../store/healthSlice';
import {HomeTile} from './HomeTile';

export function HealthTile() {
  const {t} = useTranslation();
  const [lastRun] = useStoredValue(selectHealthRuns, loadHealthRuns);
  const subtitle = lastRun
    ? t('health:tile.lastResult', {
        verdict: t(`health:verdict.${getHealthVerdict(lastRun)}`),
      })
    : t('health:tile.invitation');
  return (
    <HomeTile
      icon="monitor-heart"
      title={t('health:tile.title')}
      subtitle={subtitle}
      route={ROUTES.healthTest}
    />
  );
}
