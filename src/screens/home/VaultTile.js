import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ROUTES} from '../../navigation/routeNames';
import {selectLimits} from '../../store/entitlementSlice';
import {selectWifiEntryCount} from '../../store/vaultSlice';
import {HomeTile} from './HomeTile';

function getSubtitle(t, count, limit) {
  if (count === 0) {
    return t('sharing:vault.emptyTitle');
  }
  if (Number.isFinite(limit) && count <= limit) {
    return t('sharing:vault.usage', {used: count, limit});
  }
  return t('home:savedCount', {count});
}

export function VaultTile() {
  const {t} = useTranslation();
  const count = useSelector(selectWifiEntryCount);
  const limit = useSelector(selectLimits).wifiEntryCount;
  return (
    <HomeTile
      icon="lock"
      title={t('common:tabs.vault')}
      subtitle={getSubtitle(t, count, limit)}
      route={ROUTES.vault}
    />
  );
}
