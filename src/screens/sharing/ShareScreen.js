import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {HeaderButton} from '../../components/HeaderButton';
import {Note} from '../../components/Note';
import {Screen} from '../../components/Screen';
import {useWifiDraft} from '../../hooks/useWifiDraft';
import {ROUTES} from '../../navigation/routeNames';
import {NetworkFields} from './NetworkFields';
import {SaveNetworkButton} from './SaveNetworkButton';
import {showSavedCode} from './showSavedCode';
import {useGenerateCode} from './useGenerateCode';
import {useNetworkForm} from './useNetworkForm';

export function ShareScreen({navigation, route}) {
  const {t} = useTranslation();
  const form = useNetworkForm(useWifiDraft());
  const generateCode = useGenerateCode(form);

  return (
    <Screen
      title={t('sharing:form.title')}
      actions={
        <HeaderButton
          icon="qr-code-scanner"
          label={t('tools:scanQr.name')}
          onPress={() => navigation.navigate(ROUTES.scanQr)}
        />
      }
      footer={
        <Button
          icon="qr-code-2"
          label={t('sharing:form.generate')}
          onPress={generateCode}
        />
      }
      secondaryFooter={
        <SaveNetworkButton
          variant="secondary"
          getNetwork={form.submit}
          onSaved={entryId => showSavedCode(navigation, entryId)}
        />
      }>
      {route.params?.hasNewPassword && (
        <Note tone="warning">{t('sharing:form.newPassword')}</Note>
      )}
      <NetworkFields form={form} onSubmit={generateCode} />
      <Note icon="lock">{t('sharing:form.privacyNote')}</Note>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
