import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {SIZES, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

/**
 * A row with an icon, a title and a subtitle. `badge` is read as part of the row;
 * `action` is a separate control that replaces the chevron. With large text the
 * icon is dropped and the badge moves below the subtitle.
 */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  badge,
  action,
  trailingIcon = 'chevron-right',
  onPress,
  ...touchableProps
}) {
  const {isSingleColumn} = useTheme();
  const contentStyle = [styles.content, action && styles.contentBeforeAction];
  const content = (
    <>
      {icon && !isSingleColumn && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {badge && isSingleColumn && (
          <View style={styles.stackedBadge}>{badge}</View>
        )}
      </View>
      {!isSingleColumn && badge}
      {onPress && trailingIcon && !action && (
        <Icon name={trailingIcon} color="textSecondary" />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={contentStyle}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  content: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  contentBeforeAction: {paddingRight: SPACING.xs},
  text: {flex: 1},
  stackedBadge: {alignItems: 'flex-start', marginTop: SPACING.xs},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.sm,
  },
});
