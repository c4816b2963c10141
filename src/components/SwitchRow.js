import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING} from '../theme/tokens';
import {ListRow} from './ListRow';

/** A `ListRow` that is one large switch, so a tap anywhere on it toggles `value`. */
export function SwitchRow({value, onChange, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailingIcon={null}
      badge={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            {backgroundColor: value ? colors.primary : colors.outline},
          ]}>
          <View style={[styles.thumb, {backgroundColor: colors.onPrimary}]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 52, padding: SPACING.xs, borderRadius: RADIUS.pill},
  checkedTrack: {alignItems: 'flex-end'},
  thumb: {width: 24, height: 24, borderRadius: RADIUS.pill},
});
