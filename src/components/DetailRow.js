import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {CopyIconButton} from './CopyIconButton';

/** A `label` above its `value`, with a copy button when `isCopyable`. */
export function DetailRow({
  label,
  value,
  note,
  variant = 'bodyStrong',
  isCopyable = false,
}) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        {value ? <AppText variant={variant}>{value}</AppText> : null}
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </View>
      {isCopyable && <CopyIconButton name={label} text={value} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: {
    flex: 1,
    gap: 2,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
  },
});
