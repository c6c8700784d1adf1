import type { Connectivity } from '../../src/services/connectivity/connectivity';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { Emitter } from './emitter';

/** Only the signal. The network proxy cuts the connection itself. */
export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly changes = new Emitter<boolean>();

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    let isSubscribed = true;
    const unsubscribe = this.changes.subscribe(listener);
    void Promise.resolve().then(() => isSubscribed && listener(this.isOnline));
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isOnline) {
      this.isOnline = isOnline;
      this.changes.emit(isOnline);
    }
  }
}
