import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Surface} from '../../components/Surface';
import {useTheme} from '../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../theme/tokens';
import {BENEFITS} from './benefits';

/** Lists what Premium adds. The benefit at `highlightedId` is tinted. */
export function BenefitList({highlightedId, isOwned = false}) {
  const {t} = useTranslation();
  const {colors, isSingleColumn} = useTheme();
  const highlightStyle = {backgroundColor: colors.accentContainer};

  return (
    <Surface
      isPadded={false}
      style={[styles.list, isSingleColumn && styles.spacedList]}>
      {BENEFITS.map(({id, icon, ...limits}) => (
        <View
          key={id}
          accessible
          style={[styles.row, id === highlightedId && highlightStyle]}>
          {!isSingleColumn && <Icon name={icon} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">
              {t(`premium:benefits.${id}.title`, limits)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`premium:benefits.${id}.detail`, limits)}
            </AppText>
          </View>
          {isOwned && <Icon name="check" color="success" />}
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  list: {padding: SPACING.xs},
  spacedList: {gap: SPACING.md},
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  text: {flex: 1},
});
