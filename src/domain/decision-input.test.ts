import {
  buildEntry,
  DATE,
  getInstant,
} from '../../tests/support/domain/factories';
import {
  createDecisionSchema,
  type Decision,
  type DecisionFields,
  getAmendedTimes,
  getTimeFields,
} from './decision-input';

const entry = buildEntry('08:00', '12:00', {
  source: 'manual',
  breakMinutes: 0,
});
const sentFields = getTimeFields(entry);

function listIssues(decision: Decision, fields: Partial<DecisionFields>) {
  const schema = createDecisionSchema(decision, DATE, () =>
    getInstant('18:00'),
  );
  const { error } = schema.safeParse({ comment: '', times: null, ...fields });
  return (
    error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ??
    []
  );
}

test('only a rejection needs a comment', () => {
  expect(listIssues('approved', { comment: ' ' })).toEqual([]);
  expect(listIssues('rejected', { comment: ' ' })).toEqual([
    'comment: reason_required',
  ]);
});

test('a comment of more than 1,000 characters is refused', () => {
  expect(listIssues('approved', { comment: 'a'.repeat(1001) })).toEqual([
    'comment: text_too_long',
  ]);
});

test.each([
  [{ end: '08:00' }, 'times.end: end_not_after_start'],
  [{ end: '07:00' }, 'times.end: too_long'],
  [{ end: '18:01' }, 'times.end: in_future'],
  [{ breakMinutes: '240' }, 'times.breakMinutes: break_too_long'],
  [{ breakMinutes: '-5' }, 'times.breakMinutes: break_invalid'],
  [{ breakMinutes: '1,5' }, 'times.breakMinutes: break_invalid'],
])('the amendment %j gives %s', (changes, expected) => {
  expect(
    listIssues('approved', { times: { ...sentFields, ...changes } }),
  ).toEqual([expected]);
});

test('unchanged times are no amendment', () => {
  expect(
    getAmendedTimes(entry, { ...sentFields, breakMinutes: '' }),
  ).toBeNull();
});

test('an amended end before the start lies on the next day', () => {
  expect(
    getAmendedTimes(entry, { start: '22:30', end: '01:15', breakMinutes: '0' }),
  ).toEqual({
    clockIn: getInstant('22:30'),
    clockOut: getInstant('01:15', '2027-02-16'),
    breakMinutes: 0,
  });
});
