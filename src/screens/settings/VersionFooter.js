import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {useServices} from '../../hooks/useServices';
import {SPACING} from '../../theme/tokens';

export function VersionFooter() {
  const {t} = useTranslation();
  const {appUpdate} = useServices();
  return (
    <View accessible style={styles.footer}>
      <Logo size={36} />
      <AppText variant="bodyStrong">Porchlight</AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('settings:version', {version: appUpdate.getInstalledVersion()})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {alignItems: 'center', paddingVertical: SPACING.md},
});
