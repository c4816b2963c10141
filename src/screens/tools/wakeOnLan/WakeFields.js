import {useTranslation} from 'react-i18next';

import {Surface} from '../../../components/Surface';
import {TextField} from '../../../components/TextField';
import {getMacInputProps} from '../../devices/macInputProps';

/** The fields of `form`, the value of `useWakeForm`. */
export function WakeFields({form, onSubmit}) {
  const {t} = useTranslation();
  const getProps = fieldName => ({
    ...form.getFieldProps(fieldName),
    returnKeyType: 'go',
    onSubmitEditing: () => onSubmit(),
  });

  return (
    <Surface>
      <TextField {...getMacInputProps(t)} {...getProps('mac')} />
      <TextField
        label={t('lanTools:wake.name')}
        autoCapitalize="words"
        {...getProps('name')}
      />
      <TextField
        label={t('lanTools:wake.broadcastAddress')}
        keyboardType="decimal-pad"
        {...getProps('broadcastAddress')}
      />
    </Surface>
  );
}
