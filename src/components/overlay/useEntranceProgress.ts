import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { MOTION_DURATION_MS } from '../../themes/tokens';

/** Returns a value that runs from 0 to 1 after mounting, or jumps to 1 under Reduce Motion. */
export function useEntranceProgress(): Animated.Value {
  const shouldReduceMotion = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: shouldReduceMotion ? 0 : MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, shouldReduceMotion]);

  return progress;
}
