import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../components/Button';
import {Note} from '../../components/Note';
import {PurchaseNotice} from '../../components/PurchaseNotice';
import {Screen} from '../../components/Screen';
import {usePurchase} from '../../hooks/usePurchase';
import {
  selectHasLapsed,
  selectIsPurchasePending,
} from '../../store/entitlementSlice';
import {BenefitList} from './BenefitList';
import {OfferCard} from './OfferCard';
import {usePrice} from './usePrice';

function selectEntitlementStatus(state) {
  if (selectIsPurchasePending(state)) {
    return 'pending';
  }
  return selectHasLapsed(state) ? 'lapsed' : null;
}

export function PremiumOffer({reason}) {
  const {t} = useTranslation();
  const {price, isPriceLoading, failureStatus, retryPrice} = usePrice();
  const purchase = usePurchase();
  const entitlementStatus = useSelector(selectEntitlementStatus);
  const status = purchase.status ?? failureStatus ?? entitlementStatus;

  function getButtonProps(requestName, startRequest) {
    return {
      isBusy: purchase.runningRequest === requestName,
      disabled: purchase.runningRequest !== null,
      onPress() {
        if (failureStatus) {
          retryPrice();
        }
        startRequest();
      },
    };
  }

  return (
    <Screen
      title={t('premium:title')}
      footer={
        <Button
          icon="workspace-premium"
          label={t('premium:buy')}
          {...getButtonProps('buy', purchase.startPurchase)}
        />
      }
      secondaryFooter={
        <Button
          variant="text"
          label={t('premium:restore')}
          {...getButtonProps('restore', purchase.startRestore)}
        />
      }>
      {status && (
        <PurchaseNotice status={status}>
          {failureStatus && !purchase.status && (
            <Button
              variant="text"
              icon="refresh"
              label={t('common:actions.tryAgain')}
              onPress={retryPrice}
            />
          )}
        </PurchaseNotice>
      )}
      <OfferCard
        reason={reason}
        price={price}
        isPriceLoading={isPriceLoading}
      />
      <BenefitList highlightedId={reason} />
      <Note icon="wifi">{t('premium:sharingIsFree')}</Note>
    </Screen>
  );
}
