import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectIsPremium} from '../../store/entitlementSlice';
import {ActivePremium} from './ActivePremium';
import {PremiumOffer} from './PremiumOffer';

/**
 * `route.params.reason` is the id of the benefit whose limit the user reached.
 * With a reason, the screen closes as soon as Premium is granted.
 */
export function PremiumScreen({navigation, route}) {
  const reason = route.params?.reason;
  const isPremium = useSelector(selectIsPremium);
  const [wasPremiumOnOpen] = useState(isPremium);
  const isFocused = useIsFocused();
  const shouldClose =
    Boolean(reason) && isPremium && !wasPremiumOnOpen && isFocused;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return isPremium ? (
    <ActivePremium onDone={navigation.goBack} />
  ) : (
    <PremiumOffer reason={reason} />
  );
}
