import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppModal} from '../../../components/AppModal';
import {useServices} from '../../../hooks/useServices';
import {HouseAd} from './HouseAd';
import {useCountdown} from './useCountdown';

const AD_DURATION_SECONDS = 15;

/** Presents the bundled ad when `ads.showRewardedAd()` is called. */
export function RewardedAdModal() {
  const {t} = useTranslation();
  const {ads} = useServices();
  const [isVisible, setIsVisible] = useState(false);
  const {remainingSeconds, reset} = useCountdown(
    AD_DURATION_SECONDS,
    isVisible,
  );
  const resolveOutcomeRef = useRef(null);

  useEffect(
    () =>
      ads.registerPresenter(() => {
        reset();
        setIsVisible(true);
        return new Promise(resolve => {
          resolveOutcomeRef.current = resolve;
        });
      }),
    [ads, reset],
  );

  const closeAd = () => setIsVisible(false);

  // The outcome waits until this modal is hidden, because another can follow it.
  function reportOutcome() {
    resolveOutcomeRef.current(remainingSeconds === 0 ? 'completed' : 'skipped');
  }

  return (
    <AppModal
      isVisible={isVisible}
      aria-label={t('speed:ad.label')}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      onBackButtonPress={closeAd}
      onHidden={reportOutcome}
      style={styles.modal}>
      <HouseAd
        durationSeconds={AD_DURATION_SECONDS}
        remainingSeconds={remainingSeconds}
        onClose={closeAd}
      />
    </AppModal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
});
