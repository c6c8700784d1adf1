import type { Interval } from './berlin-time';

// An interval includes its start and excludes its end. The functions work in any unit.

export function doIntervalsOverlap(left: Interval, right: Interval): boolean {
  return Math.max(left.start, right.start) < Math.min(left.end, right.end);
}

export function sumIntervals(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, { start, end }) => sum + end - start, 0);
}

/** Returns the parts of `intervals` that lie in none of `exclusions`. */
export function subtractIntervals(
  intervals: readonly Interval[],
  exclusions: readonly Interval[],
): Interval[] {
  let remainder = intervals.filter(isNonEmpty);
  for (const exclusion of exclusions.filter(isNonEmpty)) {
    remainder = remainder
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, exclusion.start) },
        { start: Math.max(start, exclusion.end), end },
      ])
      .filter(isNonEmpty);
  }
  return remainder;
}

function isNonEmpty({ start, end }: Interval): boolean {
  return start < end;
}
