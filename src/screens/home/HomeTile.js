import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Surface} from '../../components/Surface';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';

export function HomeTile({icon, title, subtitle, route}) {
  const navigation = useNavigation();
  const {isSingleColumn} = useTheme();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate(route)}
      style={isSingleColumn ? styles.fullWidth : styles.halfWidth}>
      <Surface style={styles.surface}>
        <View style={styles.heading}>
          <Icon name={icon} size={26} />
          <AppText variant="subtitle" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fullWidth: {width: '100%'},
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  surface: {
    flexGrow: 1,
    paddingTop: SPACING.xl,
    gap: SPACING.sm,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: {flexShrink: 1},
});
