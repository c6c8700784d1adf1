import { version } from '../../package.json';
import type { AppInfo } from '../../src/services/app-info/app-info';
import { FakeBiometrics } from './fake-biometrics';
import { FakeCamera } from './fake-camera';
import { FakeClock } from './fake-clock';
import { FakeConnectivity } from './fake-connectivity';
import { FakeFiles } from './fake-files';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeLiveTimer } from './fake-live-timer';
import { FakeLocation } from './fake-location';
import { FakeLogger } from './fake-logger';
import { FakeReminders } from './fake-reminders';
import { FakeSecureStorage, FakeStorage } from './fake-storage';
import { FakeSystem } from './fake-system';

/** The members of `Services` that need neither a server nor React Native. */
export interface HeadlessDevice {
  appInfo: AppInfo;
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  files: FakeFiles;
  lifecycle: FakeLifecycle;
  liveTimer: FakeLiveTimer;
  location: FakeLocation;
  logger: FakeLogger;
  reminders: FakeReminders;
  secureStorage: FakeSecureStorage;
  storage: FakeStorage;
  system: FakeSystem;
}

export function createHeadlessDevice(
  languageCodes: readonly string[] = ['en'],
): HeadlessDevice {
  const clock = new FakeClock();
  const files = new FakeFiles({ getNow: () => clock.getNow() });
  return {
    appInfo: { version, buildNumber: '1', languageCodes },
    biometrics: new FakeBiometrics(),
    camera: new FakeCamera(files),
    clock,
    connectivity: new FakeConnectivity(),
    files,
    lifecycle: new FakeLifecycle(),
    liveTimer: new FakeLiveTimer(),
    location: new FakeLocation(),
    logger: new FakeLogger(),
    reminders: new FakeReminders(),
    secureStorage: new FakeSecureStorage(),
    storage: new FakeStorage(),
    system: new FakeSystem(),
  };
}
