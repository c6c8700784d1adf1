import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's back button, so that it never reaches the navigator. Without `onBack`, it leaves the app. */
export function useHardwareBack(onBack?: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    if (onBack) {
      onBack();
    } else {
      BackHandler.exitApp();
    }
    return true;
  });

  // BackHandler calls the latest subscriber first, so a render must not subscribe again.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);
}
