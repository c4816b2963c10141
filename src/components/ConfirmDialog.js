import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Dialog} from './Dialog';
import {Note} from './Note';

/** A `Dialog` with one action and Cancel. `error` reports that the action failed. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onDismiss,
  ...dialogProps
}) {
  const {t} = useTranslation();
  return (
    <Dialog
      tone={isDestructive ? 'error' : 'accent'}
      onDismiss={onDismiss}
      {...dialogProps}>
      {error && <Note tone="error">{error}</Note>}
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('common:actions.cancel')}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
