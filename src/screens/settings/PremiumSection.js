import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow';
import {PurchaseNotice} from '../../components/PurchaseNotice';
import {RowGroup} from '../../components/RowGroup';
import {usePurchase} from '../../hooks/usePurchase';
import {ROUTES} from '../../navigation/routeNames';
import {selectIsPremium} from '../../store/entitlementSlice';
import {useTheme} from '../../theme/ThemeProvider';

export function PremiumSection() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  const {status, runningRequest, startRestore, clearStatus} = usePurchase();
  const isRestoring = runningRequest !== null;

  // A tab stays mounted, so the last result would otherwise still show on the next visit.
  useEffect(
    () => navigation.addListener('blur', clearStatus),
    [navigation, clearStatus],
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon={isPremium ? 'verified' : 'workspace-premium'}
          tone={isPremium ? 'success' : 'accent'}
          title={t('premium:title')}
          subtitle={isPremium ? t('home:premium.active') : t('premium:payOnce')}
          onPress={() => navigation.navigate(ROUTES.premium)}
        />
        <ListRow
          icon="restore"
          title={t('premium:restore')}
          subtitle={
            isRestoring
              ? t('settings:restore.running')
              : t('settings:restore.hint')
          }
          badge={
            isRestoring && (
              <ActivityIndicator aria-hidden color={colors.accent} />
            )
          }
          aria-busy={isRestoring}
          trailingIcon={null}
          onPress={startRestore}
        />
      </RowGroup>
      {status && <PurchaseNotice status={status} />}
    </>
  );
}
