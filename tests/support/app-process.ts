import type { Services } from '../../src/services/services';
import type { KeyValueStorage } from '../../src/services/storage/key-value-storage';
import type { Unsubscribe } from '../../src/services/unsubscribe';

type DeviceServices = Omit<Services, 'backend'>;

/**
 * The app's access to the device for one run. Promises of a killed app keep running in Jest, so
 * `kill` detaches them: they can no longer write, and no listener of theirs is called.
 */
export class AppProcess {
  private isKilled = false;
  private readonly subscriptions: Unsubscribe[] = [];

  bindDevice(device: DeviceServices): DeviceServices {
    return {
      appInfo: device.appInfo,
      clock: device.clock,
      views: device.views,
      storage: this.bindStorage(device.storage),
      biometrics: this.bindService(device.biometrics),
      camera: this.bindService(device.camera),
      connectivity: this.bindService(device.connectivity),
      files: this.bindService(device.files),
      lifecycle: this.bindService(device.lifecycle),
      liveTimer: this.bindService(device.liveTimer),
      location: this.bindService(device.location),
      logger: this.bindService(device.logger),
      media: this.bindService(device.media),
      push: this.bindService(device.push),
      reminders: this.bindService(device.reminders),
      secureStorage: this.bindService(device.secureStorage),
      system: this.bindService(device.system),
    };
  }

  kill(): void {
    this.isKilled = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  private bindStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: key => storage.getItem(key),
      getAllKeys: () => storage.getAllKeys(),
      setItem: (key, value) => this.isKilled || storage.setItem(key, value),
      removeItem: key => this.isKilled || storage.removeItem(key),
    };
  }

  /** After `kill`, a call has no effect and never settles. */
  bindService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, key) => {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return member;
        }
        return (...parameters: unknown[]) => {
          if (this.isKilled) {
            return new Promise(() => {});
          }
          const result = member.apply(target, parameters);
          if (typeof result === 'function') {
            this.subscriptions.push(result);
          }
          return result;
        };
      },
    });
  }
}
