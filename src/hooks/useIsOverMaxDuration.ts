import type { TimeEntry } from '../domain/schemas/time-entry';
import { isOverMaxDuration } from '../domain/working-time/net-time';
import { useClockValue } from './useClockValue';

export function useIsOverMaxDuration(entry: TimeEntry): boolean {
  return useClockValue(now => isOverMaxDuration(entry, now));
}
