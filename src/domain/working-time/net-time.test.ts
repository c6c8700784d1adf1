import fc from 'fast-check';
import {
  anyEntry,
  PROPERTY_SEED,
} from '../../../tests/support/domain/arbitraries';
import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  getInstant,
} from '../../../tests/support/domain/factories';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import {
  calculateWorkingTime,
  getWorkedMs,
  hasInvalidTimes,
  isOverMaxDuration,
} from './net-time';

describe('calculateWorkingTime', () => {
  test.each([
    ['6:00 gross, no break', '14:00', '12:00', 360, 0],
    ['6:01 gross, no break', '14:01', '12:00', 331, 30],
    ['7:00 gross, no break', '15:00', '12:00', 390, 30],
    ['7:00 gross, 10 min break', '15:00', '12:10', 390, 20],
    ['7:00 gross, 40 min break', '15:00', '12:40', 380, 0],
    ['9:00 gross, no break', '17:00', '12:00', 510, 30],
    ['9:01 gross, no break', '17:01', '12:00', 496, 45],
    ['9:30 gross, 30 min break', '17:30', '12:30', 525, 15],
  ])('%s', (_, end, breakEnd, netMinutes, autoBreakMinutes) => {
    const breaks = breakEnd === '12:00' ? [] : [buildBreak('12:00', breakEnd)];
    expect(
      calculateWorkingTime(buildEntry('08:00', end, { breaks })),
    ).toMatchObject({ netMinutes, autoBreakMinutes });
  });

  test('27 March 22:00 to 04:30 has 330 minutes, as the clocks go forward', () => {
    const entry = buildEntry('22:00', '04:30', { date: '2027-03-27' });
    expect(calculateWorkingTime(entry).netMinutes).toBe(330);
  });

  test('truncates each instant to the minute', () => {
    const entry = buildEntry('08:00', '09:00', {
      clockIn: getInstant('08:00') + 59 * SECOND_MS,
    });
    expect(calculateWorkingTime(entry).netMinutes).toBe(60);
  });

  test('counts breakMinutes toward the statutory break', () => {
    const entry = buildEntry('08:00', '15:00', { breakMinutes: 10 });
    expect(calculateWorkingTime(entry)).toMatchObject({
      netMinutes: 390,
      autoBreakMinutes: 20,
    });
  });

  test('deducts overlapping breaks once', () => {
    const breaks = [buildBreak('09:00', '09:20'), buildBreak('09:10', '09:30')];
    const entry = buildEntry('08:00', '12:00', { breaks });
    expect(calculateWorkingTime(entry).recordedBreakMinutes).toBe(30);
  });

  test('prefers amendedTimes to the recorded times', () => {
    const amendedTimes = {
      clockIn: getInstant('08:00'),
      clockOut: getInstant('10:00'),
      breakMinutes: 5,
    };
    const entry = buildEntry('08:00', '16:00', { amendedTimes });
    expect(calculateWorkingTime(entry).netMinutes).toBe(115);
  });

  test('net time is never negative or above gross time', () => {
    fc.assert(
      fc.property(anyEntry, entry => {
        const { netMinutes, grossMinutes } = calculateWorkingTime(entry);
        expect(netMinutes).toBeGreaterThanOrEqual(0);
        expect(netMinutes).toBeLessThanOrEqual(grossMinutes);
      }),
      { seed: PROPERTY_SEED, numRuns: 1000 },
    );
  });
});

describe('getWorkedMs', () => {
  test('shows 3:30 at 12:15 after Start at 08:00 and a break since 11:30', () => {
    const entry = buildRunningEntry('08:00', {
      breaks: [buildBreak('11:30', null)],
    });
    expect(getWorkedMs(entry, getInstant('12:15'))).toBe(3.5 * HOUR_MS);
  });

  test('continues after a break', () => {
    const entry = buildRunningEntry('08:00', {
      breaks: [buildBreak('11:30', '12:00')],
    });
    expect(getWorkedMs(entry, getInstant('12:15'))).toBe(3.75 * HOUR_MS);
  });

  test('is 0 when the clock was set back before clockIn', () => {
    expect(getWorkedMs(buildRunningEntry('08:00'), getInstant('07:00'))).toBe(
      0,
    );
  });
});

describe('isOverMaxDuration', () => {
  const entry = buildRunningEntry('08:00');
  const limit = getInstant('22:00');

  test('is false at 14 hours', () => {
    expect(isOverMaxDuration(entry, limit)).toBe(false);
  });

  test('is true one minute later', () => {
    expect(isOverMaxDuration(entry, limit + MINUTE_MS)).toBe(true);
  });
});

describe('hasInvalidTimes', () => {
  test.each([
    ['an end before the start', { clockOut: getInstant('07:59') }],
    ['a break before the start', { breaks: [buildBreak('07:59', '08:10')] }],
    ['a break after the end', { breaks: [buildBreak('11:50', '12:01')] }],
    ['a reversed break', { breaks: [buildBreak('10:00', '09:59')] }],
  ])('is true for %s', (_, fields) => {
    expect(hasInvalidTimes(buildEntry('08:00', '12:00', fields))).toBe(true);
  });

  test('is false for a break that ends with the entry', () => {
    const breaks = [buildBreak('11:50', '12:00')];
    expect(hasInvalidTimes(buildEntry('08:00', '12:00', { breaks }))).toBe(
      false,
    );
  });

  test('is false for a running entry with an open break', () => {
    const breaks = [buildBreak('11:50', null)];
    expect(hasInvalidTimes(buildRunningEntry('08:00', { breaks }))).toBe(false);
  });
});
