import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../hooks/useServices';

/** Explains an enterprise `network`, or with `null` a code that is not for Wi-Fi. */
export function UnsupportedCode({network, onScanAgain}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const explanation = network
    ? {
        icon: 'business',
        title: t('sharing:scan.enterpriseTitle'),
        message: t('sharing:scan.enterpriseMessage', {name: network.ssid}),
      }
    : {
        icon: 'help-outline',
        title: t('sharing:scan.notWifiTitle'),
        message: t('sharing:scan.notWifiMessage'),
      };
  useAnnouncement(explanation.title);

  return (
    <Screen
      title={t('tools:scanQr.name')}
      footer={<Button label={t('sharing:scan.again')} onPress={onScanAgain} />}
      secondaryFooter={
        network && (
          <Button
            variant="secondary"
            label={t('common:actions.openSettings')}
            onPress={links.openWifiSettings}
          />
        )
      }>
      <EmptyState {...explanation} />
    </Screen>
  );
}
