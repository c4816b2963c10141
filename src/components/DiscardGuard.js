import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the back button or gesture discards unsaved input. */
export function DiscardGuard({hasUnsavedInput}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardInput() {
    if (blockedAction) {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      icon="edit-off"
      title={t('common:discard.title')}
      message={t('common:discard.message')}
      confirmLabel={t('common:discard.confirm')}
      cancelLabel={t('common:discard.cancel')}
      onConfirm={discardInput}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
