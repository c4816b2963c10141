import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';

/** Lays `children` out in equal columns, or stacks them when text is large. */
export function Columns({children}) {
  const {isSingleColumn} = useTheme();
  return (
    <View style={[styles.container, !isSingleColumn && styles.row]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={!isSingleColumn && styles.column}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
