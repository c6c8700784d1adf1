import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../domain/time/units';
import { useServices } from './useServices';

/** Returns `derive(now)`, and renders again only when that value changes. It is checked once a second. */
export function useClockValue<Value extends string | number | boolean>(
  derive: (now: number) => Value,
): Value {
  const { clock } = useServices();
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const value = derive(clock.getNow());

  useEffect(() => {
    const interval = setInterval(() => {
      if (derive(clock.getNow()) !== value) {
        forceRender();
      }
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [clock, derive, value]);

  return value;
}
