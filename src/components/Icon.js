import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';

import {useTheme} from '../theme/ThemeProvider';

/** A decorative Material icon. `color` is a colour token. */
export function Icon({name, size = 24, color = 'accent'}) {
  const {colors} = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      accessible={false}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
