import {StyleSheet} from 'react-native';

import {RADIUS, SIZES} from '../theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'accent',
  onPress,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
