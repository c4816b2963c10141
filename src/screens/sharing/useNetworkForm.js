import {useState} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';

import {validateNetwork} from '../../core/wifi/validation';

const EMPTY_NETWORK = {ssid: '', security: 'WPA', password: '', hidden: false};

// More typing cannot fix these errors, so they are shown before the first submission.
const IMMEDIATE_ERROR_CODES = ['nameTooLong', 'passwordCharacter'];

/** State of `NetworkFields`. `submit()` returns the network, or shows the errors and returns `null`. */
export function useNetworkForm(initialNetwork) {
  const [initialValues] = useState({
    ...EMPTY_NETWORK,
    ...initialNetwork,
    password: initialNetwork?.password ?? '',
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {ssidError, passwordError, isValid} = validateNetwork(values);

  function getVisibleError(error) {
    return isSubmitted || IMMEDIATE_ERROR_CODES.includes(error?.code)
      ? error
      : null;
  }

  function submit() {
    setIsSubmitted(true);
    // The keyboard would cover an error as well as the next screen.
    Keyboard.dismiss();
    if (!isValid) {
      return null;
    }
    return {
      ...values,
      password: values.security === 'OPEN' ? null : values.password,
    };
  }

  return {
    values,
    updateValues: changes =>
      setValues(previousValues => ({...previousValues, ...changes})),
    ssidError: getVisibleError(ssidError),
    passwordError: getVisibleError(passwordError),
    isDirty: !shallowEqual(values, initialValues),
    submit,
  };
}
