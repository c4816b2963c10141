import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Note} from '../../components/Note';
import {Screen} from '../../components/Screen';
import {useAction} from '../../hooks/useAction';
import {saveNetwork} from '../../store/vaultThunks';
import {NetworkFields} from './NetworkFields';
import {useNetworkForm} from './useNetworkForm';

export function EditNetworkForm({initialNetwork}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const form = useNetworkForm(initialNetwork);
  const [saveStatus, setSaveStatus] = useState(null);
  const isSaved = saveStatus === 'saved';

  const saveAction = useAction(async () => {
    setSaveStatus(null);
    const network = form.submit();
    if (network) {
      const {status} = await dispatch(saveNetwork(network, initialNetwork.id));
      setSaveStatus(status);
    }
  });

  // Runs after the render that disables DiscardGuard.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <Screen
      title={t('sharing:edit.title')}
      footer={
        <>
          {saveStatus === 'duplicate' && (
            <Note tone="error">{t('sharing:edit.duplicateName')}</Note>
          )}
          {saveAction.hasFailed && (
            <Note tone="error">{t('common:saveFailed')}</Note>
          )}
          <Button
            label={t('common:actions.save')}
            isBusy={saveAction.isRunning}
            onPress={saveAction.run}
          />
        </>
      }>
      {initialNetwork.isPasswordMissing && (
        <Note tone="warning">
          {t('sharing:missingPassword.message', {name: initialNetwork.ssid})}
        </Note>
      )}
      <NetworkFields form={form} onSubmit={saveAction.run} />
      <DiscardGuard hasUnsavedInput={form.isDirty && !isSaved} />
    </Screen>
  );
}
