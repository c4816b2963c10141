import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {parseWifiPayload} from '../../core/wifi/payload';
import {useServices} from '../../hooks/useServices';
import {ROUTES} from '../../navigation/routeNames';
import {ScannedNetwork} from './ScannedNetwork';
import {UnsupportedCode} from './UnsupportedCode';
import {useCameraPermission} from './useCameraPermission';
import {Viewfinder} from './Viewfinder';

export function ScanQrScreen({navigation}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const {status, requestPermission} = useCameraPermission();
  const [scannedText, setScannedText] = useState(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const title = t('tools:scanQr.name');

  if (scannedText !== null) {
    const network = parseWifiPayload(scannedText);
    const Result =
      network && network.security !== 'ENTERPRISE'
        ? ScannedNetwork
        : UnsupportedCode;
    return (
      <Result network={network} onScanAgain={() => setScannedText(null)} />
    );
  }
  if (status === 'unavailable' || hasCameraFailed) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('sharing:scan.typeInstead')}
            onPress={() => navigation.popTo(ROUTES.share)}
          />
        }
        secondaryFooter={
          hasCameraFailed && (
            <Button
              variant="secondary"
              label={t('common:actions.tryAgain')}
              onPress={() => setHasCameraFailed(false)}
            />
          )
        }>
        <EmptyState
          icon="no-photography"
          title={t('sharing:scan.unavailableTitle')}
          message={t('sharing:scan.unavailableMessage')}
        />
      </Screen>
    );
  }
  if (status === 'granted' || status === 'pending') {
    return (
      <Viewfinder
        hasPermission={status === 'granted'}
        onCodeScanned={setScannedText}
        onError={() => setHasCameraFailed(true)}
      />
    );
  }

  const canAskAgain = status === 'denied';
  const settingsButton = (
    <Button
      variant={canAskAgain ? 'secondary' : 'primary'}
      label={t('common:actions.openSettings')}
      onPress={links.openAppSettings}
    />
  );
  return (
    <Screen
      title={title}
      footer={
        canAskAgain ? (
          <Button
            label={t('sharing:scan.allowCamera')}
            onPress={requestPermission}
          />
        ) : (
          settingsButton
        )
      }
      secondaryFooter={canAskAgain && settingsButton}>
      <EmptyState
        icon="photo-camera"
        title={t('sharing:scan.permissionTitle')}
        message={t('sharing:scan.permissionMessage')}
      />
    </Screen>
  );
}
