import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {HeaderPill} from '../../components/HeaderPill';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {VerdictCard} from '../../components/VerdictCard';
import {ROUTES} from '../../navigation/routeNames';
import {TOOL_COUNT} from '../../navigation/toolCatalog';
import {selectIsPremium} from '../../store/entitlementSlice';
import {selectUnreadableKeys} from '../../store/storageSlice';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {DevicesTile} from './DevicesTile';
import {HealthTile} from './HealthTile';
import {HomeTile} from './HomeTile';
import {QuickShareCard} from './QuickShareCard';
import {SettingsTile} from './SettingsTile';
import {SpeedTile} from './SpeedTile';
import {StatusTile} from './StatusTile';
import {VaultTile} from './VaultTile';

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isPremium = useSelector(selectIsPremium);
  const unreadableCount = useSelector(selectUnreadableKeys).length;

  return (
    <Screen
      title="Porchlight"
      leading={<Logo size={32} color="onPrimary" />}
      backdrop={
        <View style={[styles.backdrop, {backgroundColor: colors.header}]} />
      }
      actions={
        <HeaderPill
          icon={isPremium ? 'verified' : 'workspace-premium'}
          text={t('home:premium.badge')}
          description={isPremium && t('home:premium.active')}
          onPress={() => navigation.navigate(ROUTES.premium)}
        />
      }>
      <QuickShareCard />
      {unreadableCount > 0 && (
        <VerdictCard
          tone="warning"
          title={t('home:unreadable.title', {count: unreadableCount})}
          message={t('home:unreadable.message')}
        />
      )}
      <View style={styles.grid}>
        <HomeTile
          icon="qr-code-2"
          title={t('home:share.title')}
          subtitle={t('home:share.subtitle')}
          route={ROUTES.share}
        />
        <VaultTile />
        <StatusTile />
        <DevicesTile />
        <HealthTile />
        <SpeedTile />
        <HomeTile
          icon="build"
          title={t('common:tabs.tools')}
          subtitle={t('home:toolCount', {count: TOOL_COUNT})}
          route={ROUTES.tools}
        />
        <SettingsTile />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0, height: 64},
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.md,
  },
});
