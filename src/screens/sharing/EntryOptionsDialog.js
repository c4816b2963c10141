import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Note} from '../../components/Note';
import {useAction} from '../../hooks/useAction';
import {ROUTES} from '../../navigation/routeNames';
import {deleteWifiEntry} from '../../store/vaultThunks';

/** Offers to edit or delete `entry`. The same dialog then asks to confirm a deletion. */
export function EntryOptionsDialog({entry, onHidden}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const hideDialog = () => setIsVisible(false);

  const deleteAction = useAction(async () => {
    await dispatch(deleteWifiEntry(entry.id));
    hideDialog();
  });

  function openEditor() {
    hideDialog();
    navigation.navigate(ROUTES.editNetwork, {entryId: entry.id});
  }

  function dismissDialog() {
    // The dialog reports a failure, so it stays open until the deletion settles.
    if (!deleteAction.isRunning) {
      hideDialog();
    }
  }

  const dialogProps = {isVisible, onDismiss: dismissDialog, onHidden};
  const cancelButton = (
    <Button
      variant="text"
      label={t('common:actions.cancel')}
      onPress={dismissDialog}
    />
  );

  // The confirmation is centred, so a double tap on the sheet cannot reach its button.
  return isConfirming ? (
    <Dialog
      {...dialogProps}
      icon="delete"
      tone="error"
      title={t('sharing:delete.title')}
      message={t('sharing:delete.message', {name: entry.ssid})}>
      {deleteAction.hasFailed && (
        <Note tone="error">{t('sharing:delete.failed')}</Note>
      )}
      <Button
        variant="destructive"
        label={t('common:actions.delete')}
        isBusy={deleteAction.isRunning}
        onPress={deleteAction.run}
      />
      {cancelButton}
    </Dialog>
  ) : (
    <Dialog {...dialogProps} isSheet title={entry.ssid}>
      <Button
        variant="secondary"
        icon="edit"
        label={t('sharing:edit.title')}
        onPress={openEditor}
      />
      <Button
        variant="destructive"
        icon="delete"
        label={t('sharing:delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {cancelButton}
    </Dialog>
  );
}
