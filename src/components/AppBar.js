import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColumnStyle} from '../hooks/useColumnStyle';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {HeaderButton} from './HeaderButton';

const MAX_TITLE_SCALE = 1.15;

/** The header of a screen. A screen pushed over the tabs gets a back button. */
export function AppBar({title, leading, actions}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const isPushed = navigation.getState().type === 'stack';

  return (
    <View style={{backgroundColor: colors.header, paddingTop: insets.top}}>
      <View style={[columnStyle, styles.row]}>
        {isPushed && (
          <HeaderButton
            icon="arrow-back"
            label={t('common:actions.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        {leading}
        <AppText
          role="heading"
          variant="title"
          color="onPrimary"
          maxScale={MAX_TITLE_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  backButton: {marginLeft: -SPACING.md, marginRight: -SPACING.xs},
  title: {flex: 1},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
});
