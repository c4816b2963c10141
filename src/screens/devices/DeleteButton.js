import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {HeaderButton} from '../../components/HeaderButton';
import {useAction} from '../../hooks/useAction';

/** A header button that confirms, dispatches `createThunk()` to delete what the screen shows, and goes back. */
export function DeleteButton({label, title, message, createThunk}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAction = useAction(async () => {
    await dispatch(createThunk());
    setIsConfirming(false);
    navigation.goBack();
  });

  return (
    <>
      <HeaderButton
        icon="delete-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="delete"
        title={title}
        message={message}
        confirmLabel={label}
        isBusy={deleteAction.isRunning}
        error={deleteAction.hasFailed && t('common:saveFailed')}
        onConfirm={deleteAction.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
