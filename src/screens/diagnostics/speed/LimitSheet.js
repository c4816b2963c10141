import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {FREE_LIMITS} from '../../../core/tierLimits';
import {ROUTES} from '../../../navigation/routeNames';

export function LimitSheet({isVisible, onWatchAd, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The ad is a modal too, so the choice takes effect once this one is hidden.
  const pendingActionRef = useRef(null);

  function closeWithAction(action) {
    pendingActionRef.current = action;
    onClose();
  }

  function openPremium() {
    navigation.navigate(ROUTES.premium, {reason: 'speed'});
  }

  return (
    <Dialog
      isSheet
      isVisible={isVisible}
      icon="speed"
      title={t('speed:limit.title')}
      message={t('speed:limit.message', {
        limit: FREE_LIMITS.dailySpeedTestCount,
      })}
      onDismiss={() => closeWithAction(null)}
      onHidden={() => pendingActionRef.current?.()}>
      <Button
        label={t('speed:limit.watchAd')}
        onPress={() => closeWithAction(onWatchAd)}
      />
      <Button
        variant="secondary"
        label={t('speed:limit.goPremium')}
        onPress={() => closeWithAction(openPremium)}
      />
      <Button
        variant="text"
        label={t('speed:limit.dismiss')}
        onPress={() => closeWithAction(null)}
      />
    </Dialog>
  );
}
