import fc from 'fast-check';
import {
  anyEntries,
  PROPERTY_SEED,
} from '../../../tests/support/domain/arbitraries';
import {
  buildBreak,
  buildEntry,
  DATE,
  getInstant,
} from '../../../tests/support/domain/factories';
import { SECOND_MS } from '../time/units';
import {
  getCountedMinutesByShift,
  isCounted,
  listCountedEntries,
  sumCountedMinutes,
} from './counted-time';

describe('isCounted', () => {
  test.each([
    ['done', true],
    ['approved', true],
    ['running', false],
    ['pending_approval', false],
    ['rejected', false],
    ['replaced', false],
  ] as const)('for the status %s is %s', (status, expected) => {
    expect(isCounted(buildEntry('08:00', '12:00', { status }))).toBe(expected);
  });

  test('is false for a finished entry of more than 14 hours', () => {
    expect(isCounted(buildEntry('08:00', '22:01'))).toBe(false);
  });

  test('is false for a finished entry with a break outside it', () => {
    const breaks = [buildBreak('07:00', '07:30')];
    expect(isCounted(buildEntry('08:00', '12:00', { breaks }))).toBe(false);
  });
});

describe('sumCountedMinutes', () => {
  test('counts shared minutes once', () => {
    const entries = [
      buildEntry('08:00', '12:00'),
      buildEntry('11:00', '13:00'),
    ];
    expect(sumCountedMinutes(entries, DATE)).toBe(300);
  });

  test('counts an entry of a second phone with the same times once', () => {
    const entry = buildEntry('08:00', '15:00');
    expect(sumCountedMinutes([entry, { ...entry, id: 'second' }], DATE)).toBe(
      390,
    );
  });

  test('counts work during the break of another entry', () => {
    const entries = [
      buildEntry('08:00', '12:00', { breaks: [buildBreak('10:00', '11:00')] }),
      buildEntry('10:00', '11:00'),
    ];
    expect(sumCountedMinutes(entries, DATE)).toBe(240);
  });

  test('loses no minute between End at 10:00:20 and Start at 10:00:40', () => {
    const entries = [
      buildEntry('08:00', '10:00', {
        clockOut: getInstant('10:00') + 20 * SECOND_MS,
      }),
      buildEntry('10:00', '12:00', {
        clockIn: getInstant('10:00') + 40 * SECOND_MS,
      }),
    ];
    expect(sumCountedMinutes(entries, DATE)).toBe(240);
  });

  test('applies the statutory break per entry, not per day', () => {
    const entries = [
      buildEntry('06:00', '10:00'),
      buildEntry('10:00', '14:00'),
    ];
    expect(sumCountedMinutes(entries, DATE)).toBe(480);
  });

  test('counts a finished entry while its correction is pending', () => {
    const original = buildEntry('08:00', '12:00');
    const correction = buildEntry('07:00', '12:00', {
      source: 'manual',
      status: 'pending_approval',
      replacesEntryId: original.id,
    });
    expect(sumCountedMinutes([original, correction], DATE)).toBe(240);
  });

  test('deducts the automatic break of overlapping entries once', () => {
    const entries = [
      buildEntry('06:00', '12:01', { id: 'a' }),
      buildEntry('06:00', '14:00', { id: 'b' }),
    ];
    expect(sumCountedMinutes(entries, DATE)).toBe(450);
  });

  test('leaves out the minutes that an entry of the day before covers', () => {
    const entries = [
      buildEntry('22:00', '02:00', { date: '2027-02-14' }),
      buildEntry('01:00', '03:00'),
    ];
    expect(sumCountedMinutes(entries, DATE)).toBe(60);
  });
});

test('listCountedEntries does not depend on the order of its input', () => {
  fc.assert(
    fc.property(anyEntries, entries => {
      expect(listCountedEntries([...entries].reverse())).toEqual(
        listCountedEntries(entries),
      );
    }),
    { seed: PROPERTY_SEED },
  );
});

test('the entries of a shift that was started twice are added up', () => {
  const entries = [
    buildEntry('08:00', '10:00', { shiftId: 'shift' }),
    buildEntry('11:00', '11:30', { shiftId: 'shift' }),
  ];

  expect(getCountedMinutesByShift(entries).get('shift')).toBe(150);
});

test('a pending entry gives its shift no worked time', () => {
  const entry = buildEntry('08:00', '10:00', {
    shiftId: 'shift',
    source: 'manual',
    status: 'pending_approval',
    reason: 'Forgot',
  });

  expect(getCountedMinutesByShift([entry]).has('shift')).toBe(false);
});
