import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../domain/time/units';
import { useServices } from './useServices';

/** Returns `derive(now)`, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  derive: (now: number) => Value,
  checkIntervalMs = SECOND_MS,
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
    }, checkIntervalMs);
    return () => clearInterval(interval);
  }, [checkIntervalMs, clock, derive, value]);

  return value;
}
