import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {validateHostInput} from '../core/hostInput';

/**
 * State of a field that takes a host. `readValue()` returns what `validate`
 * parsed, or shows the message for its `errorCode` and returns `null`.
 */
export function useHostField(validate = validateHostInput) {
  const {t} = useTranslation();
  const [value, setValue] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  function onChangeText(text) {
    setValue(text);
    setErrorCode(null);
  }

  function readValue() {
    const result = validate(value);
    setErrorCode(result.errorCode);
    return result.errorCode ? null : result;
  }

  const error = errorCode ? t(`common:hostErrors.${errorCode}`) : null;
  return {fieldProps: {value, onChangeText, error}, readValue};
}
