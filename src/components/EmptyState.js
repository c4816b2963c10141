import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Logo} from './Logo';

const MIN_HEIGHT_FOR_LARGE_DISC = 700;

/** Fills a screen that has no content yet. Without `icon` it shows the logo. `children` are actions. */
export function EmptyState({
  icon,
  title,
  message,
  isCompact = false,
  children,
}) {
  const {colors, isSingleColumn} = useTheme();
  const {height} = useWindowDimensions();
  const discSize =
    isCompact || isSingleColumn || height < MIN_HEIGHT_FOR_LARGE_DISC
      ? 80
      : 136;

  return (
    <View style={[styles.container, !isCompact && styles.expanded]}>
      <View
        style={[
          styles.ring,
          {padding: discSize / 8, borderColor: colors.accentContainer},
        ]}>
        <View
          style={[
            styles.disc,
            {
              width: discSize,
              height: discSize,
              backgroundColor: colors.accentContainer,
            },
          ]}>
          {icon ? (
            <Icon name={icon} size={discSize / 2} />
          ) : (
            <Logo size={discSize * 0.56} />
          )}
        </View>
      </View>
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  expanded: {flexGrow: 1},
  ring: {marginBottom: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.pill},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: {alignSelf: 'stretch'},
  actions: {maxWidth: '100%', gap: SPACING.sm, marginTop: SPACING.md},
});
