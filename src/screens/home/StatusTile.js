import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ROUTES} from '../../navigation/routeNames';
import {selectConnection} from '../../store/connectionSlice';
import {HomeTile} from './HomeTile';

export function StatusTile() {
  const {t} = useTranslation();
  const {type, wifi} = useSelector(selectConnection);
  const subtitleWithoutWifi = type
    ? t(`status:types.${type}`)
    : t('status:checking');
  return (
    <HomeTile
      icon={type && !wifi ? 'wifi-off' : 'wifi'}
      title={t('status:tileTitle')}
      subtitle={wifi?.ip ?? subtitleWithoutWifi}
      route={ROUTES.status}
    />
  );
}
