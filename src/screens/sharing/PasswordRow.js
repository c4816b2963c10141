import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {CopyIconButton} from '../../components/CopyIconButton';
import {DetailRow} from '../../components/DetailRow';
import {SecretText} from '../../components/SecretText';
import {VisibilityButton} from '../../components/VisibilityButton';
import {SPACING} from '../../theme/tokens';

// A fixed length, so the mask does not reveal the password's.
const MASK = '••••••••';

/** `password` is `null` for an open network. */
export function PasswordRow({password, isVisible, onChangeVisibility}) {
  const {t} = useTranslation();
  const label = t('common:password.label');

  if (password === null) {
    return <DetailRow label={label} value={t('sharing:code.noPassword')} />;
  }
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={isVisible ? undefined : t('sharing:code.passwordHidden')}
        style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
        <SecretText password={isVisible ? password : MASK} />
      </View>
      <VisibilityButton isVisible={isVisible} onChange={onChangeVisibility} />
      <CopyIconButton isSensitive name={label} text={password} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
});
