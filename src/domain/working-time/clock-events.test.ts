import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  buildShift,
  getInstant,
} from '../../../tests/support/domain/factories';
import {
  createBreakEnd,
  createBreakStart,
  createClockIn,
  createClockOut,
  createPositionChange,
  lacksLocation,
} from './clock-events';

const FIRST_BREAK = buildBreak('09:00', '09:15');

test('Start keeps the exact instant, and its Berlin date instead of the date of the shift', () => {
  const shift = buildShift('23:30', '03:00', { date: '2027-01-31' });
  const now = Date.parse('2027-01-31T23:30:12.345Z');
  expect(createClockIn(shift, now)).toMatchObject({
    clockIn: now,
    date: '2027-02-01',
  });
});

test('Break appends an open break', () => {
  const entry = buildRunningEntry('08:00', { breaks: [FIRST_BREAK] });
  expect(createBreakStart(entry, getInstant('11:00')).breaks).toEqual([
    FIRST_BREAK,
    buildBreak('11:00', null),
  ]);
});

test('the end of a break leaves earlier breaks unchanged', () => {
  const entry = buildRunningEntry('08:00', {
    breaks: [FIRST_BREAK, buildBreak('11:00', null)],
  });
  expect(createBreakEnd(entry, getInstant('11:10')).breaks).toEqual([
    FIRST_BREAK,
    buildBreak('11:00', '11:10'),
  ]);
});

test('End closes an open break', () => {
  const entry = buildRunningEntry('08:00', {
    breaks: [buildBreak('11:30', null)],
  });
  expect(createClockOut(entry, getInstant('12:00'))).toEqual({
    breaks: [buildBreak('11:30', '12:00')],
    clockOut: getInstant('12:00'),
    status: 'done',
  });
});

test('the position of End sets only the out fields', () => {
  expect(
    createPositionChange('out', { lat: 48, lng: 11, accuracyMeters: 5 }),
  ).toEqual({ outLat: 48, outLng: 11, outAccuracyMeters: 5 });
});

test.each([
  ['no start position', buildEntry('08:00', '12:00', { outLat: 48 }), true],
  ['no end position', buildEntry('08:00', '12:00', { inLat: 48 }), true],
  [
    'both positions',
    buildEntry('08:00', '12:00', { inLat: 0, outLat: 0 }),
    false,
  ],
  [
    'a running entry with its start position',
    buildRunningEntry('08:00', { inLat: 48 }),
    false,
  ],
  ['a manual entry', buildEntry('08:00', '12:00', { source: 'manual' }), false],
])('lacksLocation for %s', (_, entry, expected) => {
  expect(lacksLocation(entry)).toBe(expected);
});
