import {useTranslation} from 'react-i18next';

import {useServices} from '../hooks/useServices';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** Replaces a screen that works only on Wi-Fi, with its main action `actionLabel` disabled. */
export function JoinWifiScreen({title, actions, actionLabel}) {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <Screen
      title={title}
      actions={actions}
      footer={<Button disabled label={actionLabel} />}>
      <EmptyState
        icon="wifi-off"
        title={t('errors:wifiRequired.title')}
        message={t('errors:wifiRequired.message')}>
        <Button
          variant="secondary"
          icon="settings"
          label={t('common:actions.openSettings')}
          onPress={links.openWifiSettings}
        />
      </EmptyState>
    </Screen>
  );
}
