import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { getPhoneAppInfo } from './app-info/phone-app-info';
import { createFirebaseBackend } from './backend/firebase-backend';
import { createPhoneBiometrics } from './biometrics/phone-biometrics';
import { createPhoneCamera } from './camera/phone-camera';
import { createPhoneClock } from './clock/phone-clock';
import { createPhoneConnectivity } from './connectivity/phone-connectivity';
import { createPhoneFiles } from './files/phone-files';
import { createPhoneLifecycle } from './lifecycle/phone-lifecycle';
import { createLiveActivity } from './live-timer/phone-live-activity';
import { createTimerNotification } from './live-timer/phone-timer-notification';
import { createPhoneLocationService } from './location/phone-location-service';
import { createPhoneLogger } from './logger/phone-logger';
import { createPhoneMediaStore } from './media/phone-media-store';
import { liveActivityModule } from './native/NativeLiveActivityIOS';
import { createNotificationPermission } from './notifications/phone-notifications';
import type { PhonePushDependencies } from './push/phone-push-service';
import type { PushService } from './push/push-service';
import { createPhoneReminders } from './reminders/phone-reminders';
import type { Services } from './services';
import { openPhoneKeyValueStorage } from './storage/phone-key-value-storage';
import { createPhoneSecureStorage } from './storage/phone-secure-storage';
import { createPhoneSystemService } from './system/phone-system-service';
import { createPhoneNativeViews } from './views/phone-native-views';

/** What differs between the release entry and the development entry. */
export interface PhoneEnvironment {
  firebaseOptions: FirebaseOptions;
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
  emulators?: Parameters<typeof createFirebaseBackend>[0]['emulators'];
  createPushService(dependencies: PhonePushDependencies): PushService;
}

/** Rejects while the Keychain is unavailable. Nothing has been started by then, so it can be retried. */
export async function createPhoneServices({
  firebaseOptions,
  functionsUrl,
  emulators,
  createPushService,
}: PhoneEnvironment): Promise<Services> {
  const secureStorage = createPhoneSecureStorage();
  const storage = await openPhoneKeyValueStorage(secureStorage);
  const logger = createPhoneLogger();
  const connectivity = createPhoneConnectivity();
  const notificationPermission = createNotificationPermission();
  const backend = createFirebaseBackend({
    options: firebaseOptions,
    persistence: getReactNativePersistence(secureStorage),
    logger,
    emulators,
  });
  return {
    appInfo: getPhoneAppInfo(),
    backend,
    biometrics: createPhoneBiometrics(logger),
    camera: createPhoneCamera(),
    clock: createPhoneClock(),
    connectivity,
    files: createPhoneFiles(),
    lifecycle: createPhoneLifecycle(),
    liveTimer: liveActivityModule
      ? createLiveActivity(liveActivityModule)
      : createTimerNotification(),
    location: createPhoneLocationService(logger),
    logger,
    media: createPhoneMediaStore({
      functionsUrl,
      getIdToken: () => backend.getIdToken(),
    }),
    push: createPushService({
      connectivity,
      logger,
      notificationPermission,
      storage,
    }),
    reminders: createPhoneReminders(notificationPermission),
    secureStorage,
    storage,
    system: createPhoneSystemService(logger),
    views: createPhoneNativeViews(),
  };
}
