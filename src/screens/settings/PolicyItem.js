import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';

/** One paragraph of the privacy policy, followed by the `endpoints` that it covers. */
export function PolicyItem({icon, title, text, endpoints = []}) {
  const {isSingleColumn} = useTheme();
  return (
    <View style={styles.item}>
      <View style={styles.heading}>
        {!isSingleColumn && <Icon name={icon} />}
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
      {endpoints.length > 0 && (
        <View accessible style={styles.endpoints}>
          {endpoints.map(endpoint => (
            <Badge key={endpoint} tone="neutral" label={endpoint} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {gap: SPACING.sm, padding: SPACING.lg},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
  endpoints: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
});
