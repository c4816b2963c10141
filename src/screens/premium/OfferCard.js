import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Divider';
import {IconTile} from '../../components/IconTile';
import {Surface} from '../../components/Surface';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING, TYPOGRAPHY} from '../../theme/tokens';
import {findBenefit} from './benefits';

/** Says why the user arrived and what Premium costs. `price` is `null` until the store answers. */
export function OfferCard({reason = 'general', price, isPriceLoading}) {
  const {t} = useTranslation();
  const {colors, isSingleColumn} = useTheme();
  const limits = {replace: findBenefit(reason)};
  const rowStyle = isSingleColumn ? styles.stack : styles.row;
  const textStyle = !isSingleColumn && styles.rowText;

  return (
    <Surface>
      <View style={rowStyle}>
        <IconTile icon="workspace-premium" size={64} />
        <View style={textStyle}>
          <AppText role="heading" variant="title">
            {t(`premium:reasons.${reason}.title`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`premium:reasons.${reason}.message`, limits)}
          </AppText>
        </View>
      </View>
      <Divider />
      <View accessible style={[rowStyle, styles.price]}>
        {isPriceLoading && (
          <ActivityIndicator
            aria-label={t('premium:loadingPrice')}
            color={colors.accent}
            style={styles.spinner}
          />
        )}
        {price && (
          <AppText variant="figure" color="accent">
            {price}
          </AppText>
        )}
        <View style={textStyle}>
          <AppText variant="bodyStrong">{t('premium:payOnce')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('premium:noSubscription')}
          </AppText>
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  stack: {gap: SPACING.sm},
  rowText: {flex: 1},
  price: {minHeight: TYPOGRAPHY.figure.lineHeight},
  spinner: {width: 64},
});
