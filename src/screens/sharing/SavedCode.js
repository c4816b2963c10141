import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Note} from '../../components/Note';
import {Screen} from '../../components/Screen';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ROUTES} from '../../navigation/routeNames';
import {updateWifiEntry} from '../../store/vaultThunks';
import {CodeView} from './CodeView';
import {useSavedNetwork} from './useSavedNetwork';

export function SavedCode({entryId, isJustSaved = false}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const network = useSavedNetwork(entryId);
  const isCodeShown = network !== null && !network.isPasswordMissing;
  const savedMessage = isJustSaved && t('sharing:save.saved');
  useAnnouncement(savedMessage);

  useEffect(() => {
    if (isCodeShown) {
      // `lastUsedAt` only sorts and labels the Vault, so a failed write is not reported.
      dispatch(
        updateWifiEntry(entryId, {lastUsedAt: new Date().toISOString()}),
      ).catch(() => {});
    }
  }, [dispatch, entryId, isCodeShown]);

  if (!network) {
    return <Screen title={t('sharing:code.title')} />;
  }
  if (network.isPasswordMissing) {
    return (
      <Screen
        title={t('sharing:code.title')}
        footer={
          <Button
            label={t('sharing:missingPassword.action')}
            onPress={() => navigation.navigate(ROUTES.editNetwork, {entryId})}
          />
        }>
        <EmptyState
          icon="key"
          title={t('sharing:missingPassword.title')}
          message={t('sharing:missingPassword.message', {name: network.ssid})}
        />
      </Screen>
    );
  }
  return (
    <CodeView
      network={network}
      onChangeColorPreset={colorPreset =>
        dispatch(updateWifiEntry(entryId, {colorPreset}))
      }
      notice={savedMessage && <Note tone="success">{savedMessage}</Note>}
    />
  );
}
