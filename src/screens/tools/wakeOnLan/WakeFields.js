import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {getMacInputProps} from '../../../components/macInputProps';
import {Surface} from '../../../components/Surface';
import {TextField} from '../../../components/TextField';

// In regions with a decimal comma, the decimal pad of iOS has no full stop.
const ADDRESS_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'decimal-pad',
});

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
        keyboardType={ADDRESS_KEYBOARD_TYPE}
        {...getProps('broadcastAddress')}
      />
    </Surface>
  );
}
