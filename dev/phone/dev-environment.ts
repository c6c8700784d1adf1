import { AppState, Platform } from 'react-native';
import Config from 'react-native-config';
import { isEmulatorSync } from 'react-native-device-info';
import type { PhoneEnvironment } from '../../src/services/phone-services';
import { EMULATORS, FIREBASE_OPTIONS, getFunctionsUrl } from '../emulators';
import { FakePush } from '../FakePush';

/** The Android emulator's alias for the development machine's loopback interface. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** The iOS simulator shares the machine's loopback, and `adb reverse` gives it to an Android phone. */
function getEmulatorHost(): string {
  if (Config.DEV_EMULATOR_HOST) {
    return Config.DEV_EMULATOR_HOST;
  }
  return Platform.OS === 'android' && isEmulatorSync()
    ? ANDROID_EMULATOR_HOST
    : EMULATORS.host;
}

export function createDevEnvironment(): PhoneEnvironment {
  const emulators = { ...EMULATORS, host: getEmulatorHost() };
  const functionsUrl = getFunctionsUrl(emulators);
  return {
    firebaseOptions: FIREBASE_OPTIONS,
    functionsUrl,
    emulators,
    createPushService({ notificationPermission }) {
      const push = new FakePush({
        functionsUrl,
        isForeground: () => AppState.currentState === 'active',
      });
      return {
        async register() {
          // The timer notification relies on this prompt, as in a release build.
          push.isPermissionGranted = await notificationPermission.request();
          return push.register();
        },
        unregister: () => push.unregister(),
        onMessage: listener => push.onMessage(listener),
        onOpen: listener => push.onOpen(listener),
      };
    },
  };
}
