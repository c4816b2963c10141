import {useTranslation} from 'react-i18next';

import {useAvailableUpdate} from '../../hooks/useAvailableUpdate';
import {ROUTES} from '../../navigation/routeNames';
import {HomeTile} from './HomeTile';

export function SettingsTile() {
  const {t} = useTranslation();
  const update = useAvailableUpdate();
  return (
    <HomeTile
      icon="settings"
      title={t('common:tabs.settings')}
      subtitle={update?.label ?? t('settings:tileSubtitle')}
      route={ROUTES.settings}
    />
  );
}
