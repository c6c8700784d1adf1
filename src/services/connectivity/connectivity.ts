import type { Unsubscribe } from '../unsubscribe';

export interface Connectivity {
  /** Calls `listener` soon with the current state, and then on every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
