import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {TextField} from '../../../components/TextField';
import {useAction} from '../../../hooks/useAction';
import {updateDevice} from '../../../store/deviceThunks';
import {SPACING} from '../../../theme/tokens';

/**
 * Edits `device[fieldName]`. `validate(text)` returns `{value}` or `{errorCode}`,
 * and `inputProps` go to the `TextField`.
 */
export function EditFieldDialog({
  device,
  fieldName,
  validate,
  inputProps,
  ...dialogProps
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const savedText = device[fieldName] ?? '';
  const [isVisible, setIsVisible] = useState(true);
  const [text, setText] = useState(savedText);
  const [inputError, setInputError] = useState(null);
  const hideDialog = () => setIsVisible(false);

  const saveAction = useAction(async () => {
    const {value, errorCode, ...details} = validate(text);
    if (errorCode) {
      setInputError(t(`devices:inputErrors.${errorCode}`, details));
      return;
    }
    await dispatch(updateDevice(device, {[fieldName]: value}));
    hideDialog();
  });

  function changeText(changedText) {
    setText(changedText);
    setInputError(null);
  }

  // Only Cancel discards typed text; a stray tap on the backdrop does not.
  function dismissIfUnchanged() {
    if (text === savedText) {
      hideDialog();
    }
  }

  return (
    <Dialog
      isVisible={isVisible}
      onDismiss={dismissIfUnchanged}
      {...dialogProps}>
      <TextField
        autoFocus
        returnKeyType="done"
        value={text}
        error={inputError ?? (saveAction.hasFailed && t('common:saveFailed'))}
        onChangeText={changeText}
        onSubmitEditing={() => saveAction.run()}
        {...inputProps}
      />
      <Button
        label={t('common:actions.save')}
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
        style={styles.saveButton}
      />
      <Button
        variant="text"
        label={t('common:actions.cancel')}
        onPress={hideDialog}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  saveButton: {marginTop: SPACING.md},
});
