import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { MOTION_DURATION_MS } from '../../themes/tokens';

/** Returns a value that runs from 0 to 1 when `isVisible` is true, and back to 0 before `onHidden` is called. */
export function useTransitionProgress(
  isVisible: boolean,
  onHidden: () => void,
): Animated.Value {
  const shouldReduceMotion = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const handleHidden = useEffectEvent(onHidden);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: shouldReduceMotion ? 0 : MOTION_DURATION_MS,
      easing: isVisible ? Easing.out(Easing.cubic) : Easing.in(Easing.quad),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) {
        handleHidden();
      }
    });
    return () => animation.stop();
  }, [isVisible, progress, shouldReduceMotion]);

  return progress;
}
