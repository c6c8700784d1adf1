import { randomUUID } from 'node:crypto';
import { setLogLevel } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { FIREBASE_OPTIONS, getFunctionsUrl } from '../../dev/emulators';
import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { FakePush } from '../../dev/FakePush';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fake-device';
import { type NetworkProxy, startNetworkProxy } from '../../dev/network-proxy';
import { createFirebaseBackend } from '../../src/services/backend/firebase-backend';
import type { Services } from '../../src/services/services';
import { AppProcess } from './app-process';
import { registerCleanup } from './cleanup';

export interface TestDeviceOptions {
  /** The device time at the start. The clock keeps running. */
  now?: number;
  languageCodes?: string[];
}

/** One phone: it keeps its storage, files and switches across restarts of the app. */
export interface TestDevice extends FakeDevice {
  media: FakeMediaStore;
  push: FakePush;
  /** Changes the connection without telling the app. */
  network: NetworkProxy;
  /** Cuts the connection and reports it to the app. */
  goOffline(): void;
  goOnline(): void;
  /** Returns the services of a new app process. `launchApp` calls it. */
  startProcess(): Services;
  /** Ends the process without notice: what it writes from now on is lost. */
  killProcess(): Promise<void>;
}

/** The device is disposed of after the current test. */
export async function createTestDevice({
  now,
  languageCodes,
}: TestDeviceOptions = {}): Promise<TestDevice> {
  const fakes = createFakeDevice(languageCodes);
  if (now !== undefined) {
    fakes.clock.setNow(now);
  }
  const network = await startNetworkProxy();
  const functionsUrl = getFunctionsUrl(network.addresses);
  const deviceId = randomUUID();
  let running: {
    appProcess: AppProcess;
    backend: ReturnType<typeof createFirebaseBackend>;
  } | null = null;

  const device: TestDevice = {
    ...fakes,
    network,
    media: new FakeMediaStore({
      functionsUrl,
      files: fakes.files,
      getIdToken: () =>
        running?.backend.getIdToken() ??
        Promise.reject(new Error('No app process is running')),
    }),
    push: new FakePush({
      functionsUrl,
      deviceId,
      pollIntervalMs: null,
      isForeground: () => fakes.lifecycle.isForeground(),
    }),
    goOffline() {
      network.setMode('offline');
      fakes.connectivity.setOnline(false);
    },
    goOnline() {
      network.setMode('online');
      fakes.connectivity.setOnline(true);
    },
    startProcess() {
      if (running) {
        throw new Error('The app is already running on this device');
      }
      const appProcess = new AppProcess();
      const deviceServices = appProcess.bindDevice(device);
      const backend = createFirebaseBackend({
        options: FIREBASE_OPTIONS,
        persistence: getReactNativePersistence(deviceServices.secureStorage),
        logger: deviceServices.logger,
        // Part of the key of the stored sign-in, so it must survive a restart.
        appName: deviceId,
        emulators: network.addresses,
      });
      // The SDK logs every connection that a test cuts.
      setLogLevel('silent');
      running = { appProcess, backend };
      return { ...deviceServices, backend };
    },
    async killProcess() {
      const killed = running;
      running = null;
      killed?.appProcess.kill();
      network.resetConnections();
      await killed?.backend.dispose();
    },
  };

  registerCleanup(async () => {
    network.setMode('offline');
    await device.killProcess();
    await network.close();
  });
  return device;
}
