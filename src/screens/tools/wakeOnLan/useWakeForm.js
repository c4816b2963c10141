import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  validateBroadcastAddress,
  validateDeviceName,
  validateRequiredMac,
} from '../../../core/devices/deviceInput';

const VALIDATORS = {
  mac: validateRequiredMac,
  name: validateDeviceName,
  broadcastAddress: validateBroadcastAddress,
};

/**
 * State of the form for a wake target `{mac, name, broadcastAddress}`.
 * `readTarget()` returns the target, or shows the errors and returns `null`.
 */
export function useWakeForm(initialTarget, defaultBroadcastAddress) {
  const {t} = useTranslation();
  const [texts, setTexts] = useState(initialTarget ?? {});
  const [results, setResults] = useState({});
  const defaultTexts = {
    mac: '',
    name: '',
    broadcastAddress: defaultBroadcastAddress,
  };
  const getText = fieldName => texts[fieldName] ?? defaultTexts[fieldName];

  function getFieldProps(fieldName) {
    const {errorCode, ...details} = results[fieldName] ?? {};
    return {
      value: getText(fieldName),
      error: errorCode && t(`devices:inputErrors.${errorCode}`, details),
      onChangeText(text) {
        setTexts({...texts, [fieldName]: text});
        setResults({...results, [fieldName]: null});
      },
    };
  }

  function readTarget() {
    const fieldResults = Object.fromEntries(
      Object.entries(VALIDATORS).map(([fieldName, validate]) => [
        fieldName,
        validate(getText(fieldName)),
      ]),
    );
    setResults(fieldResults);
    if (Object.values(fieldResults).some(result => result.errorCode)) {
      return null;
    }
    const {mac, name, broadcastAddress} = fieldResults;
    const isDefaultAddress = broadcastAddress.value === defaultBroadcastAddress;
    return {
      mac: mac.value,
      name: name.value,
      broadcastAddress: isDefaultAddress ? null : broadcastAddress.value,
    };
  }

  function showTarget(target) {
    setTexts(target);
    setResults({});
  }

  return {getFieldProps, readTarget, showTarget};
}
