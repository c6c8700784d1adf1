import {
  buildAbsence,
  buildEntry,
  buildShift,
  DATE,
  getInstant,
} from '../../../tests/support/domain/factories';
import { listExpectedShifts, listMissingShifts } from './missing-shifts';

const shift = buildShift('08:00', '12:00');
const evening = getInstant('20:00');

test('a shift is missing from its planned end on', () => {
  expect(listMissingShifts([shift], [], getInstant('11:59'))).toEqual([]);
  expect(listMissingShifts([shift], [], getInstant('12:00'))).toEqual([shift]);
});

test.each([
  ['done', false],
  ['pending_approval', false],
  ['rejected', true],
  ['replaced', true],
] as const)(
  'with a %s entry, whether the shift is missing is %s',
  (status, isMissing) => {
    const entry = buildEntry('08:00', '12:00', { shiftId: shift.id, status });
    expect(listMissingShifts([shift], [entry], evening).includes(shift)).toBe(
      isMissing,
    );
  },
);

test('an entry without a shift covers the shift that it overlaps', () => {
  expect(
    listMissingShifts([shift], [buildEntry('09:00', '11:00')], evening),
  ).toEqual([]);
});

test('overtime on the previous shift does not cover the next one', () => {
  const entry = buildEntry('05:00', '08:10', { shiftId: 'previous-shift' });
  expect(listMissingShifts([shift], [entry], evening)).toEqual([shift]);
});

test('a cancelled shift is not expected', () => {
  expect(listExpectedShifts([{ ...shift, status: 'cancelled' }], [])).toEqual(
    [],
  );
});

test('a shift during an approved vacation is not expected', () => {
  expect(listExpectedShifts([shift], [buildAbsence(DATE, DATE)])).toEqual([]);
});
