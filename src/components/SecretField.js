import {Platform} from 'react-native';

import {usePasswordVisibility} from '../hooks/usePasswordVisibility';
import {TextField} from './TextField';
import {VisibilityButton} from './VisibilityButton';

// Neither keyboard suggests or learns words.
const VISIBLE_KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  default: 'ascii-capable',
});

/** A `TextField` for a password, with a button that masks it. A prefilled one starts masked. */
export function SecretField(fieldProps) {
  const [isVisible, setIsVisible] = usePasswordVisibility(
    fieldProps.value === '',
  );
  return (
    <TextField
      variant="password"
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPE : 'default'}
      accessory={
        <VisibilityButton
          color="textSecondary"
          isVisible={isVisible}
          onChange={setIsVisible}
        />
      }
      {...fieldProps}
    />
  );
}
