import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Replaces the whole app, so it depends on no navigator. */
export function FullScreenError({title, message, actionLabel, onAction}) {
  const {colors} = useTheme();
  return (
    <SafeAreaView
      edges={['top']}
      style={[styles.screen, {backgroundColor: colors.header}]}>
      <ScrollView
        style={{backgroundColor: colors.background}}
        contentContainerStyle={styles.content}>
        <EmptyState icon="error-outline" title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
});
