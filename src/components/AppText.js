import {Text} from 'react-native';

import {getTextStyle} from '../theme/textStyle';
import {useTheme} from '../theme/ThemeProvider';

/** `variant` is a `TYPOGRAPHY` key and `color` a colour token. The theme applies system font scaling. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxScale = Infinity,
  style,
  ...textProps
}) {
  const {colors, textScale} = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(textScale, maxScale)),
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
