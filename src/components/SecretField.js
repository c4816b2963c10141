import {useState} from 'react';
import {Platform} from 'react-native';

import {TextField} from './TextField';
import {VisibilityButton} from './VisibilityButton';

// Neither keyboard suggests or learns words.
const VISIBLE_KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  default: 'ascii-capable',
});

/** A `TextField` for a password, with a button that masks it. */
export function SecretField(fieldProps) {
  const [isVisible, setIsVisible] = useState(true);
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
