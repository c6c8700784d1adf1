import { AppState } from 'react-native';
import type { Lifecycle } from './lifecycle';

export function createPhoneLifecycle(): Lifecycle {
  return {
    onChange(listener) {
      let isInBackground = AppState.currentState === 'background';
      // iOS reports `inactive` under Face ID and permission prompts. That is neither transition.
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'background' && !isInBackground) {
          isInBackground = true;
          listener('background');
        } else if (appState === 'active' && isInBackground) {
          isInBackground = false;
          listener('foreground');
        }
      });
      return () => subscription.remove();
    },
  };
}
