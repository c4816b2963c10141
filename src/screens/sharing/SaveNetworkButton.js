import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Note} from '../../components/Note';
import {useAction} from '../../hooks/useAction';
import {ROUTES} from '../../navigation/routeNames';
import {saveNetwork} from '../../store/vaultThunks';

/**
 * Saves the network that `getNetwork()` returns, unless that is `null`. It offers
 * to update an entry of the same name and opens Premium when the Vault is full.
 */
export function SaveNetworkButton({variant, getNetwork, onSaved}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [duplicate, setDuplicate] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const saveAction = useAction(async replacedEntryId => {
    setIsConfirming(false);
    const network = getNetwork();
    if (!network) {
      return;
    }
    const {status, entryId} = await dispatch(
      saveNetwork(network, replacedEntryId),
    );
    // The user can leave during the write, and must not be taken off the next screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (status === 'duplicate') {
      setDuplicate({entryId, ssid: network.ssid});
      setIsConfirming(true);
    } else if (status === 'limitReached') {
      navigation.navigate(ROUTES.premium, {reason: 'vault'});
    } else {
      onSaved(entryId);
    }
  });

  return (
    <>
      {saveAction.hasFailed && (
        <Note tone="error">{t('common:saveFailed')}</Note>
      )}
      <Button
        variant={variant}
        label={t('sharing:save.action')}
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="sync"
        title={t('sharing:save.duplicateTitle')}
        message={t('sharing:save.duplicateMessage', {name: duplicate?.ssid})}
        confirmLabel={t('sharing:save.update')}
        onConfirm={() => saveAction.run(duplicate.entryId)}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
