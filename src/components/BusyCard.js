import {ActivityIndicator, StyleSheet} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Surface} from './Surface';

/** Says what a task of unknown length is doing. */
export function BusyCard({label}) {
  const {colors} = useTheme();
  useAnnouncement(label);
  return (
    <Surface style={styles.card}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.accent}
      />
      <AppText variant="bodyStrong" align="center">
        {label}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.xxl},
});
