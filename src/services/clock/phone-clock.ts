import { elapsedTimeModule } from '../native/NativeElapsedTime';
import type { Clock } from './clock';

export function createPhoneClock(): Clock {
  return {
    getNow: () => Date.now(),
    getMonotonicMs: () => elapsedTimeModule.getElapsedMs(),
  };
}
