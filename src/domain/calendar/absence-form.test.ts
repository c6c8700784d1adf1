import { DATE, getInstant } from '../../../tests/support/domain/factories';
import { addDays } from '../time/calendar-date';
import { createAbsenceSchema } from './absence-form';

function listIssues(changes: object, hasStartLimit = true) {
  const schema = createAbsenceSchema(() => ({
    now: getInstant('08:00'),
    otherAbsences: [],
    hasStartLimit,
  }));
  const { error } = schema.safeParse({
    type: 'vacation',
    from: DATE,
    to: DATE,
    note: '',
    ...changes,
  });
  return (
    error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? []
  );
}

test.each([
  [{}, []],
  [{ from: addDays(DATE, -1) }, ['from: vacation_in_past']],
  [{ type: 'sick', from: addDays(DATE, -3) }, []],
  [{ type: 'sick', from: addDays(DATE, -4) }, ['from: sick_too_early']],
  [{ to: addDays(DATE, -1) }, ['to: end_before_start']],
  [{ to: addDays(DATE, 366) }, ['to: too_long']],
])('maps %j to %j', (changes, expectedIssues) => {
  expect(listIssues(changes)).toEqual(expectedIssues);
});

test('the office may record any start date', () => {
  expect(listIssues({ from: addDays(DATE, -20) }, false)).toEqual([]);
});
