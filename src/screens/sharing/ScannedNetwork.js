import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {CopyButton} from '../../components/CopyButton';
import {DetailRow} from '../../components/DetailRow';
import {HeaderButton} from '../../components/HeaderButton';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {VerdictCard} from '../../components/VerdictCard';
import {validateNetwork} from '../../core/wifi/validation';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePasswordVisibility} from '../../hooks/usePasswordVisibility';
import {useServices} from '../../hooks/useServices';
import {useNavigateWithDraft} from '../../hooks/useWifiDraft';
import {ROUTES} from '../../navigation/routeNames';
import {PasswordRow} from './PasswordRow';
import {SaveNetworkButton} from './SaveNetworkButton';

export function ScannedNetwork({network, onScanAgain}) {
  const {t} = useTranslation();
  const {links} = useServices();
  const navigation = useNavigation();
  const navigateWithDraft = useNavigateWithDraft();
  const [isPasswordVisible, setIsPasswordVisible] = usePasswordVisibility();
  const [isSaved, setIsSaved] = useState(false);
  const {isValid} = validateNetwork(network);
  const isOpen = network.security === 'OPEN';
  useAnnouncement(isSaved && t('sharing:save.saved'));

  function openInShare() {
    navigateWithDraft(StackActions.replace(ROUTES.share), network);
  }

  function renderSaveButton() {
    if (!isValid) {
      return <Button label={t('sharing:scan.correct')} onPress={openInShare} />;
    }
    if (isSaved) {
      return (
        <Button
          variant="secondary"
          icon="check"
          label={t('sharing:save.saved')}
          onPress={() => navigation.popTo(ROUTES.tabs, {screen: ROUTES.vault})}
        />
      );
    }
    return (
      <SaveNetworkButton
        getNetwork={() => network}
        onSaved={() => setIsSaved(true)}
      />
    );
  }

  return (
    <Screen
      title={t('tools:scanQr.name')}
      actions={
        <HeaderButton
          icon="qr-code-scanner"
          label={t('sharing:scan.again')}
          onPress={onScanAgain}
        />
      }
      footer={renderSaveButton()}>
      {isValid ? (
        <VerdictCard
          tone="success"
          title={t('sharing:scan.foundTitle')}
          message={
            isOpen
              ? t('sharing:scan.foundOpenMessage')
              : t('sharing:scan.foundMessage')
          }
        />
      ) : (
        <VerdictCard
          tone="warning"
          title={t('sharing:scan.invalidTitle')}
          message={t('sharing:scan.invalidMessage')}
        />
      )}
      <RowGroup>
        <DetailRow
          isCopyable
          label={t('sharing:form.name')}
          value={network.ssid}
          note={network.hidden && t('sharing:form.hidden')}
        />
        <DetailRow
          label={t('sharing:form.security')}
          value={t(`sharing:vault.security.${network.security}`)}
        />
        {(isOpen || network.password) && (
          <PasswordRow
            password={network.password}
            isVisible={isPasswordVisible}
            onChangeVisibility={setIsPasswordVisible}
          />
        )}
      </RowGroup>
      {network.password && (
        <CopyButton
          isSensitive
          label={t('common:password.copy')}
          text={network.password}
        />
      )}
      <Button
        variant="secondary"
        icon="settings"
        label={t('common:actions.openSettings')}
        onPress={links.openWifiSettings}
      />
    </Screen>
  );
}
