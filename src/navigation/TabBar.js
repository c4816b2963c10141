import {Platform, StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SIZES, SPACING} from '../theme/tokens';

// Four labels must fit side by side on the narrowest phone.
const MAX_LABEL_SCALE = 1.15;

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the children of a `tabbar` as tabs.
const TAB_LIST_PROPS = Platform.select({
  ios: {accessibilityRole: 'tabbar', collapsable: false},
  default: {role: 'tablist'},
});

/** Reads each screen's `title`, `icon` and optional `badgeLabel` options. */
export function TabBar({state, descriptors, navigation, insets}) {
  const {colors} = useTheme();

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}>
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const {title, icon, badgeLabel} = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badgeLabel ? `${title}, ${badgeLabel}` : title}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}>
              <View
                style={[
                  styles.indicator,
                  {
                    backgroundColor: isSelected
                      ? colors.accentContainer
                      : colors.surface,
                  },
                ]}>
                <Icon name={icon} color={color} />
                {badgeLabel && (
                  <View
                    style={[styles.badge, {backgroundColor: colors.error}]}
                  />
                )}
              </View>
              <AppText variant="label" color={color} maxScale={MAX_LABEL_SCALE}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
  },
  tab: {flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm},
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 12,
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
  },
});
