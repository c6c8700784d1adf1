import { randomUUID } from 'node:crypto';
import { setLogLevel } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  EMULATORS,
  FIREBASE_OPTIONS,
  getFunctionsUrl,
} from '../../../dev/emulators';
import { FakeMediaStore } from '../../../dev/FakeMediaStore';
import { FakePush } from '../../../dev/FakePush';
import { createHeadlessDevice } from '../../../dev/fakes/headless-device';
import { selectQueryStatus } from '../../../src/redux/cache/cache-selectors';
import { getRecentEntriesQuery } from '../../../src/redux/cache/employee-queries';
import { startSubscriptionRetry } from '../../../src/redux/cache/subscription-retry';
import { openApp, setPin } from '../../../src/redux/session/pin-thunks';
import { signIn } from '../../../src/redux/session/session-thunks';
import { settingsChanged } from '../../../src/redux/settings/settings-slice';
import { reconnect } from '../../../src/redux/start-app';
import { type AppStore, getAppStore } from '../../../src/redux/store';
import { createFirebaseBackend } from '../../../src/services/backend/firebase-backend';
import type { Logger } from '../../../src/services/logger/logger';
import type { Services } from '../../../src/services/services';
import { AppProcess } from '../app-process';
import type { Account } from '../factories';
import { waitUntil } from '../wait-until';
import { FaultyNetwork } from './faulty-network';

const NO_VIEWS = {
  DateTimePicker: () => null,
  PdfView: () => null,
  dateTimePickerPresentation: 'inline',
} as const;

export function createEmulatorBackend(logger: Logger) {
  // The SDK logs every refused write.
  setLogLevel('silent');
  return createFirebaseBackend({
    options: FIREBASE_OPTIONS,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    emulators: EMULATORS,
    logger,
  });
}

/** The real store, queue and cache without screens, on a device that can be killed at any storage write. */
export class SimulatedPhone {
  readonly device = createHeadlessDevice();
  readonly network = new FaultyNetwork();
  // Outlives a kill, like the sign-in that the SDK keeps in the Keychain.
  readonly backend = createEmulatorBackend(this.device.logger);
  readonly media = new FakeMediaStore({
    functionsUrl: getFunctionsUrl(EMULATORS),
    files: this.device.files,
    getIdToken: this.backend.getIdToken,
  });
  store!: AppStore;
  isKilled = true;
  killCount = 0;
  /** The process dies instead of making the write that this counts down to. */
  remainingWriteCount = Infinity;
  private stopProcess = () => {};
  private releaseQuery = () => {};
  private signalKill = () => {};
  private killed = Promise.resolve();
  private lastSignIn: Promise<unknown> = Promise.resolve();

  kill() {
    if (!this.isKilled) {
      this.isKilled = true;
      this.killCount += 1;
      this.remainingWriteCount = Infinity;
      this.stopProcess();
      this.signalKill();
    }
  }

  /** The promises of a killed process never settle, so this also returns at a kill. */
  runUntilKilled(work: Promise<unknown>) {
    return Promise.race([work, this.killed]);
  }

  private countWrite() {
    this.remainingWriteCount -= 1;
    if (this.remainingWriteCount < 0) {
      this.kill();
    }
  }

  private async startProcess() {
    // A real kill ends a sign-in in flight. Here it would switch the shared client's user later.
    await Promise.allSettled([this.lastSignIn]);
    const appProcess = new AppProcess();
    const push = new FakePush({
      functionsUrl: getFunctionsUrl(EMULATORS),
      pollIntervalMs: null,
    });
    const deviceServices = appProcess.bindDevice({
      ...this.device,
      views: NO_VIEWS,
      push,
      media: this.network.wrapMedia(this.media),
    });
    const stopFunctions: (() => void)[] = [];
    let isCurrentProcess = true;
    const countWrite = () => isCurrentProcess && this.countWrite();
    this.stopProcess = () => {
      isCurrentProcess = false;
      appProcess.kill();
      // Deferred, because a kill can happen inside a dispatch.
      queueMicrotask(() => stopFunctions.forEach(stop => stop()));
    };
    this.killed = new Promise(resolve => (this.signalKill = resolve));
    this.isKilled = false;
    const backend = appProcess.bindService(
      this.network.wrapBackend({
        ...this.backend,
        signIn: credentials =>
          (this.lastSignIn = this.backend.signIn(credentials)),
      }),
    );
    const services: Services = {
      ...deviceServices,
      backend: {
        ...backend,
        // A killed service returns a promise, but the caller expects a function.
        subscribe: (query, observer) =>
          isCurrentProcess ? backend.subscribe(query, observer) : () => {},
      },
      storage: {
        ...deviceServices.storage,
        setItem: (key, value) => {
          countWrite();
          deviceServices.storage.setItem(key, value);
        },
        removeItem: key => {
          countWrite();
          deviceServices.storage.removeItem(key);
        },
      },
    };
    const store = getAppStore(services);
    this.store = store;
    await store.ready;
    store.dispatch(settingsChanged({ hasSeenLocationNotice: true }));
    if (isCurrentProcess) {
      stopFunctions.push(
        store.sender.start(),
        store.subscriptions.start(),
        startSubscriptionRetry(store, () => reconnect(store, services)),
      );
    }
  }

  private async signInAndLoad(account: Account) {
    const { store } = this;
    const { session } = store.getState();
    this.releaseQuery();
    this.releaseQuery = () => {};
    if (
      session.account?.userId !== account.id ||
      !session.lock ||
      session.isExpired
    ) {
      this.network.setState('online');
      await store.dispatch(signIn(account.credentials));
      await store.dispatch(setPin('4719'));
    }
    store.dispatch(openApp());
    const query = getRecentEntriesQuery({
      companyId: account.companyId,
      userId: account.id,
    });
    const isLoaded = () =>
      store !== this.store ||
      this.isKilled ||
      selectQueryStatus(store.getState(), query) === 'loaded';
    this.releaseQuery = store.subscriptions.retain(query);
    if (!isLoaded()) {
      this.network.setState('online');
      await waitUntil(isLoaded);
    }
  }

  /** Restarts and signs in as far as needed, until the app shows the entries of `account`. */
  async openAs(account: Account) {
    do {
      if (this.isKilled) {
        await this.startProcess();
      }
      await this.runUntilKilled(this.signInAndLoad(account));
    } while (this.isKilled);
  }

  async dispose() {
    this.kill();
    await this.backend.dispose();
  }
}
