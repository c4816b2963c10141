import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {useTheme} from '../../theme/ThemeProvider';

const EASING_DURATION_MS = 300;

/** Returns a number that eases towards `targetValue`, or that value itself when motion is reduced. */
export function useEasedValue(targetValue) {
  const {isMotionReduced} = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(targetValue));
  const [easedValue, setEasedValue] = useState(targetValue);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const listenerId = animatedValue.addListener(({value}) =>
      setEasedValue(value),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: EASING_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, isMotionReduced, targetValue]);

  return isMotionReduced ? targetValue : easedValue;
}
