import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {useTheme} from '../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../theme/tokens';

/** A `ListRow` that shows `children` in a panel below it while `isExpanded`. */
export function ExpandableRow({isExpanded, onToggle, children, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'expand-less' : 'expand-more'}
        onPress={onToggle}
      />
      {isExpanded && (
        <View style={[styles.panel, {backgroundColor: colors.background}]}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
