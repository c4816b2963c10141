import {useTranslation} from 'react-i18next';

import {useServices} from '../hooks/useServices';
import {Button} from './Button';
import {VerdictCard} from './VerdictCard';

// Conditions on the user's side, which are shown as warnings rather than errors.
const WARNING_ICONS = {
  offline: 'cloud-off',
  wifiRequired: 'wifi-off',
  localNetworkDenied: 'lock',
  appSuspended: 'pause-circle-filled',
  networkChanged: 'swap-horiz',
};

/** Explains a failed task from `error.code` and `error.details`. */
export function FailureCard({error}) {
  const {t, i18n} = useTranslation();
  const {links} = useServices();
  const code = i18n.exists(`errors:${error.code}.title`)
    ? error.code
    : 'unexpected';
  const warningIcon = WARNING_ICONS[code];

  return (
    <VerdictCard
      tone={warningIcon ? 'warning' : 'error'}
      icon={warningIcon}
      title={t(`errors:${code}.title`)}
      message={t(`errors:${code}.message`, {replace: error.details})}>
      {code === 'localNetworkDenied' && (
        <Button
          variant="text"
          icon="settings"
          label={t('common:actions.openSettings')}
          onPress={links.openAppSettings}
        />
      )}
      {code === 'wifiRequired' && (
        <Button
          variant="text"
          icon="settings"
          label={t('common:actions.openSettings')}
          onPress={links.openWifiSettings}
        />
      )}
    </VerdictCard>
  );
}
