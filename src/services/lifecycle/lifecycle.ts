import type { Unsubscribe } from '../unsubscribe';

export interface Lifecycle {
  onChange(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}
