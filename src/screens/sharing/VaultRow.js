import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {joinDetails} from '../../core/joinDetails';
import {ROUTES} from '../../navigation/routeNames';
import {useRelativeTime} from './useRelativeTime';

export const VaultRow = memo(({entry, onOpenOptions}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const security = t(`sharing:vault.security.${entry.security}`);
  const relativeTime = useRelativeTime(entry.lastUsedAt);
  const lastUse = relativeTime
    ? t('sharing:vault.lastUsed', {time: relativeTime})
    : t('sharing:vault.neverUsed');

  return (
    <ListRow
      icon="qr-code-2"
      title={entry.ssid}
      subtitle={joinDetails([security, lastUse])}
      onPress={() => navigation.navigate(ROUTES.qrDisplay, {entryId: entry.id})}
      action={
        <IconButton
          icon="more-vert"
          color="textSecondary"
          label={t('sharing:vault.options', {name: entry.ssid})}
          onPress={() => onOpenOptions(entry)}
        />
      }
    />
  );
});
