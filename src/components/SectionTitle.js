import {StyleSheet} from 'react-native';

import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';

export function SectionTitle({children}) {
  return (
    <AppText
      role="heading"
      variant="secondaryStrong"
      color="textSecondary"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    marginHorizontal: SPACING.xs,
  },
});
