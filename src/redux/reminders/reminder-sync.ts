import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { ReduxStore } from '../types';

export function startReminders(
  _store: ReduxStore,
  _services: Services,
): Unsubscribe {
  return () => {};
}
