import fc from 'fast-check';
import type { Interval } from './berlin-time';
import {
  doIntervalsOverlap,
  subtractIntervals,
  sumIntervals,
} from './intervals';

test.each([
  ['a shared unit', { start: 9, end: 20 }, true],
  ['adjacent intervals', { start: 10, end: 20 }, false],
  ['an empty interval', { start: 5, end: 5 }, false],
])('doIntervalsOverlap for %s', (_, interval, expected) => {
  expect(doIntervalsOverlap({ start: 0, end: 10 }, interval)).toBe(expected);
});

test('an exclusion in the middle splits an interval', () => {
  expect(
    subtractIntervals([{ start: 0, end: 10 }], [{ start: 3, end: 5 }]),
  ).toEqual([
    { start: 0, end: 3 },
    { start: 5, end: 10 },
  ]);
});

test('subtractIntervals keeps exactly the units that no exclusion contains', () => {
  const bound = fc.integer({ min: 0, max: 50 });
  const anyInterval = fc.record({ start: bound, end: bound });
  const containsUnit = ({ start, end }: Interval, unit: number) =>
    start <= unit && unit < end;

  fc.assert(
    fc.property(anyInterval, fc.array(anyInterval), (interval, exclusions) => {
      const expectedUnits = [...Array(50).keys()].filter(
        unit =>
          containsUnit(interval, unit) &&
          !exclusions.some(exclusion => containsUnit(exclusion, unit)),
      );
      expect(sumIntervals(subtractIntervals([interval], exclusions))).toBe(
        expectedUnits.length,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
