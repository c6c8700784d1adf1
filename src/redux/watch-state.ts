import type { Unsubscribe } from '../services/unsubscribe';
import type { ReduxStore, RootState } from './types';

/** Calls `listener` now, and again whenever `selectValue` returns another value. */
export function watchState<Value>(
  store: ReduxStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== currentValue) {
      currentValue = value;
      listener(value);
    }
  });
  listener(currentValue);
  return unsubscribe;
}
