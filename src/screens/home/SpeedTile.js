import {useTranslation} from 'react-i18next';

import {useSpeedFormatters} from '../../hooks/useSpeedFormatters';
import {useStoredValue} from '../../hooks/useStoredValue';
import {ROUTES} from '../../navigation/routeNames';
import {loadSpeedHistory, selectSpeedHistory} from '../../store/speedSlice';
import {HomeTile} from './HomeTile';

export function SpeedTile() {
  const {t} = useTranslation();
  const {formatSpeed} = useSpeedFormatters();
  const [lastRun] = useStoredValue(selectSpeedHistory, loadSpeedHistory).runs;
  return (
    <HomeTile
      icon="speed"
      title={t('speed:tile.title')}
      subtitle={
        lastRun ? formatSpeed(lastRun.mbps) : t('speed:tile.invitation')
      }
      route={ROUTES.speedTest}
    />
  );
}
