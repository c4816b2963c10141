import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {AppText} from '../../../components/AppText';
import {FREE_LIMITS} from '../../../core/tierLimits';
import {
  selectRemainingTestCount,
  selectSpeedHistory,
} from '../../../store/speedSlice';

function describeAllowance(t, remainingCount, hasUnusedReward) {
  if (remainingCount === Infinity) {
    return t('speed:allowance.unlimited');
  }
  if (remainingCount > 0) {
    return t('speed:allowance.remaining', {
      remaining: remainingCount,
      limit: FREE_LIMITS.dailySpeedTestCount,
    });
  }
  return hasUnusedReward
    ? t('speed:allowance.reward')
    : t('speed:allowance.none');
}

export function AllowanceText({today}) {
  const {t} = useTranslation();
  const {hasUnusedReward} = useSelector(selectSpeedHistory);
  const remainingCount = useSelector(state =>
    selectRemainingTestCount(state, today),
  );
  return (
    <AppText variant="secondary" color="textSecondary" align="center">
      {describeAllowance(t, remainingCount, hasUnusedReward)}
    </AppText>
  );
}
