import {
  type ClockReading,
  shouldLockAfterBackground,
} from '../../domain/app-lock';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { ReduxStore } from '../types';
import { sessionChanged } from './session-slice';

/** Locks after five minutes in the background, and when the screens are closed while the process lives on. */
export function startAutoLock(
  store: ReduxStore,
  { clock, lifecycle }: Services,
): Unsubscribe {
  let leftAt: ClockReading | null = null;

  function lockApp(): void {
    const { stage, lock } = store.getState().session;
    if (stage === 'unlocked' || stage === 'pinSetup') {
      store.dispatch(
        sessionChanged({ stage: lock ? 'locked' : 'passwordRequired' }),
      );
    }
  }

  const unsubscribe = lifecycle.onChange(state => {
    const reading = {
      now: clock.getNow(),
      monotonicMs: clock.getMonotonicMs(),
    };
    if (state === 'background') {
      leftAt ??= reading;
      return;
    }
    if (leftAt && shouldLockAfterBackground(leftAt, reading)) {
      lockApp();
    }
    leftAt = null;
  });

  return () => {
    unsubscribe();
    lockApp();
  };
}
