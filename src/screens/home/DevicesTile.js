import {useTranslation} from 'react-i18next';

import {useStoredValue} from '../../hooks/useStoredValue';
import {ROUTES} from '../../navigation/routeNames';
import {selectConnection} from '../../store/connectionSlice';
import {loadScanSummaries, selectScanSummaries} from '../../store/devicesSlice';
import {HomeTile} from './HomeTile';

function selectLatestSummary(state) {
  const {wifi} = selectConnection(state);
  return selectScanSummaries(state).find(
    summary => !wifi || summary.gateway === wifi.gateway,
  );
}

function getSubtitle(t, summary) {
  if (!summary) {
    return t('devices:tile.invitation');
  }
  const foundText = t('devices:tile.foundCount', {count: summary.deviceCount});
  return summary.newCount > 0
    ? t('devices:tile.withNewCount', {foundText, count: summary.newCount})
    : foundText;
}

export function DevicesTile() {
  const {t} = useTranslation();
  const summary = useStoredValue(selectLatestSummary, loadScanSummaries);

  return (
    <HomeTile
      icon="devices"
      title={t('devices:title')}
      subtitle={getSubtitle(t, summary)}
      route={ROUTES.devices}
    />
  );
}
