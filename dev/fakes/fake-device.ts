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
import { createFakeViews, type FakeViews } from './fake-views';

/** The members of `Services` that need no server. */
export interface FakeDevice {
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
  views: FakeViews;
}

export function createFakeDevice(
  languageCodes: readonly string[] = ['en'],
): FakeDevice {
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
    views: createFakeViews(),
  };
}
