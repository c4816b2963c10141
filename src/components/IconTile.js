import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, TONES} from '../theme/tokens';
import {Icon} from './Icon';

export function IconTile({icon, tone = 'accent', size = 44}) {
  const {colors} = useTheme();
  const {color, container} = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[container]},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
