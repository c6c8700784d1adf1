import { getBerlinDate } from '../domain/time/berlin-time';
import { useClockValue } from './useClockValue';

/** The Berlin date. It changes at midnight. */
export function useToday(): string {
  return useClockValue(getBerlinDate);
}
