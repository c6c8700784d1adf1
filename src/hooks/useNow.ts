import { MINUTE_MS } from '../domain/time/units';
import { useClockValue } from './useClockValue';

function truncateToMinute(now: number): number {
  return now - (now % MINUTE_MS);
}

/** The device time, truncated to the minute. Renders again once a minute. */
export function useNow(): number {
  return useClockValue(truncateToMinute);
}
