import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {CopyIconButton} from './CopyIconButton';

/**
 * A `label` above its `value`, with a copy button when `isCopyable` and any other
 * `actions`. With large text the buttons move below, so the value gets the full width.
 */
export function DetailRow({
  label,
  value,
  note,
  variant = 'bodyStrong',
  isCopyable = false,
  actions,
}) {
  const {isSingleColumn} = useTheme();
  return (
    <View style={[styles.container, !isSingleColumn && styles.row]}>
      <View accessible style={[styles.text, !isSingleColumn && styles.rowText]}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        {value ? <AppText variant={variant}>{value}</AppText> : null}
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </View>
      <View style={styles.actions}>
        {actions}
        {isCopyable && <CopyIconButton name={label} text={value} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: SIZES.row,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {gap: 2, paddingVertical: SPACING.xs, paddingRight: SPACING.sm},
  rowText: {flex: 1},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
});
