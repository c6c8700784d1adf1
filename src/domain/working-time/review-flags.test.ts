import { type TimeEntry, timeEntrySchema } from '../schemas/time-entry';
import { getBerlinInstant } from '../time/berlin-time';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import {
  hasOpenFlags,
  hasOverlap,
  listDeliveryFlags,
  listReviewFlags,
  refreshOverlapFlag,
  type ReviewContext,
} from './review-flags';

const getInstant = (timeOfDay: string) =>
  getBerlinInstant('2027-01-04', timeOfDay);
const CLOCK_IN = getInstant('08:00');
const RUNNING = {
  status: 'running',
  clockOut: null,
  outLat: null,
  outLng: null,
} as const;

function buildEntry(fields: Partial<TimeEntry> = {}) {
  return timeEntrySchema.parse({
    id: 'entry',
    companyId: 'company',
    userId: 'user',
    shiftId: 'shift',
    date: '2027-01-04',
    clockIn: CLOCK_IN,
    clockOut: getInstant('12:00'),
    inLat: 52,
    inLng: 13,
    outLat: 52,
    outLng: 13,
    source: 'live',
    status: 'done',
    revision: 1,
    recordedAt: CLOCK_IN,
    ...fields,
  });
}

function listFlags(
  fields: Partial<TimeEntry>,
  context: Partial<ReviewContext> = {},
) {
  return listReviewFlags(buildEntry(fields), {
    shift: { userId: 'user', status: 'planned' },
    site: { lat: 52, lng: 13 },
    nearbyEntries: [],
    deliveryFlags: [],
    now: getInstant('12:00'),
    ...context,
  });
}

describe('listReviewFlags', () => {
  test.each<[string, Partial<TimeEntry>, string[]]>([
    ['a regular entry', {}, []],
    ['a running entry with a start position', RUNNING, []],
    ['an End without a position', { outLat: null }, ['no_location']],
    [
      'a manual entry without a shift or position',
      { source: 'manual', shiftId: null, inLat: null },
      [],
    ],
    ['a Start 289 m from the site', { inLat: 52.0026 }, []],
    ['a Start 311 m from the site', { inLat: 52.0028 }, ['outside_geofence']],
    ['exactly 14 hours', { clockOut: getInstant('22:00') }, []],
    [
      '14 hours and a minute',
      { clockOut: getInstant('22:01') },
      ['over_max_duration'],
    ],
    [
      'an entry running for 15 hours',
      { ...RUNNING, clockIn: CLOCK_IN - 11 * HOUR_MS },
      ['over_max_duration'],
    ],
    [
      'a break after the end',
      { breaks: [{ start: getInstant('13:00'), end: null }] },
      ['invalid_times'],
    ],
    [
      'stored flags',
      { reviewFlags: ['no_location', 'clock_skew', 'late_sync'] },
      ['clock_skew', 'late_sync'],
    ],
  ])('%s', (_, fields, expected) => {
    expect(listFlags(fields)).toEqual(expected);
  });

  test('a site without coordinates has no geofence', () => {
    expect(listFlags({}, { site: { lat: null, lng: null } })).toEqual([]);
  });

  test.each<ReviewContext['shift']>([
    { userId: 'user', status: 'cancelled' },
    { userId: 'colleague', status: 'assigned' },
    null,
  ])('the shift %j gives shift_changed', shift => {
    expect(listFlags({}, { shift })).toEqual(['shift_changed']);
  });
});

describe('listDeliveryFlags', () => {
  test.each([
    [5 * MINUTE_MS, []],
    [5 * MINUTE_MS + 1, ['clock_skew']],
    [-5 * MINUTE_MS - 1, ['clock_skew']],
  ])('a device clock offset of %i ms gives %j', (offsetMs, expected) => {
    const entry = buildEntry({
      receivedAt: CLOCK_IN,
      attemptedAt: CLOCK_IN + offsetMs,
    });

    expect(listDeliveryFlags(entry, true)).toEqual(expected);
  });

  test.each([
    ['live', DAY_MS, true, []],
    ['live', DAY_MS + 1, true, ['late_sync']],
    ['live', DAY_MS + 1, false, []],
    ['manual', DAY_MS + 1, true, []],
  ] as const)(
    'a %s entry sent after %i ms (first write: %s) gives %j',
    (source, delayMs, isFirstWrite, expected) => {
      const receivedAt = CLOCK_IN + delayMs;
      const entry = buildEntry({ source, receivedAt, attemptedAt: receivedAt });

      expect(listDeliveryFlags(entry, isFirstWrite)).toEqual(expected);
    },
  );
});

describe('hasOverlap', () => {
  test.each<[string, Partial<TimeEntry>, boolean]>([
    ['a finished entry', {}, true],
    ['a pending entry', { status: 'pending_approval' }, true],
    [
      'an entry that was running before',
      { ...RUNNING, clockIn: getInstant('07:00') },
      true,
    ],
    [
      'an entry that starts running afterwards',
      { ...RUNNING, clockIn: getInstant('12:00') },
      false,
    ],
    ['a rejected entry', { status: 'rejected' }, false],
    ['a replaced entry', { status: 'replaced' }, false],
    [
      'its own correction',
      { status: 'pending_approval', replacesEntryId: 'entry' },
      false,
    ],
  ])('%s', (_, fields, expected) => {
    const entries = [buildEntry(), buildEntry({ id: 'other', ...fields })];

    expect(entries.map(entry => hasOverlap(entry, entries))).toEqual([
      expected,
      expected,
    ]);
  });

  test('End at 10:00:20 and Start at 10:00:40 do not overlap', () => {
    const first = buildEntry({
      clockOut: getInstant('10:00') + 20 * SECOND_MS,
    });
    const second = buildEntry({
      id: 'other',
      clockIn: getInstant('10:00') + 40 * SECOND_MS,
    });

    expect(hasOverlap(first, [second])).toBe(false);
  });
});

test('refreshOverlapFlag keeps the other flags', () => {
  const entry = buildEntry({ reviewFlags: ['no_location', 'overlap'] });

  expect(refreshOverlapFlag(entry, [])).toEqual(['no_location']);
});

describe('hasOpenFlags', () => {
  test('only a flag that was not acknowledged is open', () => {
    expect(hasOpenFlags(buildEntry(), ['overlap'], ['no_location'])).toBe(true);
    expect(hasOpenFlags(buildEntry(), ['overlap'], ['overlap'])).toBe(false);
  });

  test.each([{ source: 'manual' }, { status: 'replaced' }] as const)(
    'an entry with %j has none',
    fields => {
      expect(hasOpenFlags(buildEntry(fields), ['overlap'], [])).toBe(false);
    },
  );
});
