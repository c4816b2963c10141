import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ListRow} from '../../../components/ListRow';
import {Note} from '../../../components/Note';
import {RowGroup} from '../../../components/RowGroup';
import {FREE_LIMITS, PREMIUM_LIMITS} from '../../../core/tierLimits';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsPremium} from '../../../store/entitlementSlice';

/** Says how many scans are kept, given the `scanCount` stored. */
export function HistoryLimitNotice({scanCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  const premiumText = t('devices:history.premiumLimit', {
    limit: PREMIUM_LIMITS.scanCount,
  });

  if (isPremium) {
    return <Note icon="info-outline">{premiumText}</Note>;
  }
  return (
    <RowGroup>
      <ListRow
        icon="workspace-premium"
        title={premiumText}
        subtitle={
          scanCount > FREE_LIMITS.scanCount
            ? t('devices:history.lapsed')
            : t('devices:history.freeLimit', {limit: FREE_LIMITS.scanCount})
        }
        onPress={() => navigation.navigate(ROUTES.premium, {reason: 'history'})}
      />
    </RowGroup>
  );
}
