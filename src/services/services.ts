import type { AppInfo } from './app-info/app-info';
import type { Backend } from './backend/backend';
import type { Biometrics } from './biometrics/biometrics';
import type { Camera } from './camera/camera';
import type { Clock } from './clock/clock';
import type { Connectivity } from './connectivity/connectivity';
import type { Files } from './files/files';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { LiveTimer } from './live-timer/live-timer';
import type { LocationService } from './location/location-service';
import type { Logger } from './logger/logger';
import type { MediaStore } from './media/media-store';
import type { PushService } from './push/push-service';
import type { Reminders } from './reminders/reminders';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { SecureStorage } from './storage/secure-storage';
import type { SystemService } from './system/system-service';
import type { NativeViews } from './views/native-views';

/** Everything outside the JavaScript code of the app. An entry point builds it and hands it to `App`. */
export interface Services {
  appInfo: AppInfo;
  backend: Backend;
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  files: Files;
  lifecycle: Lifecycle;
  liveTimer: LiveTimer;
  location: LocationService;
  logger: Logger;
  media: MediaStore;
  push: PushService;
  reminders: Reminders;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  system: SystemService;
  views: NativeViews;
}
