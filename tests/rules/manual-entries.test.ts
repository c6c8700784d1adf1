import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { addDays } from '../../src/domain/time/calendar-date';
import { MINUTE_MS } from '../../src/domain/time/units';
import { MAX_MANUAL_ENTRY_AGE_DAYS } from '../../src/domain/working-time/manual-entry';
import { MAX_ENTRY_MINUTES } from '../../src/domain/working-time/net-time';
import {
  buildDoneEntry,
  buildLiveEntry,
  buildManualEntry,
  CLOCK_IN,
  CLOCK_OUT,
  getEntryTimes,
  getId,
  reviseRecord,
  TODAY,
  withFields,
} from './support/records';
import {
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
  type TestDocument,
} from './support/rules-environment';

setUpRulesEnvironment();

const YESTERDAY = addDays(TODAY, -1);

function getTimesOfLength(lengthMs: number) {
  const times = getEntryTimes(YESTERDAY);
  return { ...times, clockOut: times.clockIn + lengthMs };
}

describe('create', () => {
  test.each([
    ['an entry without a shift', { shiftId: null, siteId: null }],
    ['an entry across midnight', getEntryTimes(YESTERDAY, '22:30', '01:15')],
    ['an end at recordedAt', { recordedAt: CLOCK_OUT }],
    ['a break one minute shorter than the entry', { breakMinutes: 239 }],
    ['a missing break', { breakMinutes: undefined }],
    [
      '14 hours and 59 seconds',
      getTimesOfLength(MAX_ENTRY_MINUTES * MINUTE_MS + 59_000),
    ],
  ])('accepts %s', async (_, fields) => {
    await assertSucceeds(sendAsOwner(buildManualEntry(fields)));
  });

  test.each([
    ['a missing reason', { reason: undefined }],
    ['a null reason', { reason: null }],
    ['a blank reason', { reason: ' \n' }],
    ['no end', { clockOut: null }],
    ['an end before the start', { clockOut: CLOCK_IN - MINUTE_MS }],
    ['an end in the minute of the start', { clockOut: CLOCK_IN + 59_000 }],
    [
      '14 hours and 1 minute',
      getTimesOfLength((MAX_ENTRY_MINUTES + 1) * MINUTE_MS),
    ],
    ['a break as long as the entry', { breakMinutes: 240 }],
    ['a negative break', { breakMinutes: -1 }],
    ['timed breaks', { breaks: [{ start: CLOCK_IN, end: CLOCK_IN }] }],
    ['an end after recordedAt', { recordedAt: CLOCK_OUT - 1 }],
    ['a date that does not fit clockIn', { date: YESTERDAY }],
    ['the status approved', { status: 'approved' }],
    ['the status done', { status: 'done' }],
  ])('denies %s', async (_, fields) => {
    await assertFails(sendAsOwner(buildManualEntry(fields)));
  });
});

// Winter, summer, and both sides of the transitions. 31 March 2024 and 31 October 2027 are Sundays.
describe.each([
  '2024-03-30',
  '2024-03-31',
  '2027-02-15',
  '2027-03-27',
  '2027-03-28',
  '2027-07-15',
  '2027-10-30',
  '2027-10-31',
])('the age limit at the end of %s', today => {
  const oldestTimes = getEntryTimes(addDays(today, -MAX_MANUAL_ENTRY_AGE_DAYS));
  const midnight = getBerlinInstant(addDays(today, 1), '00:00');

  test('accepts the oldest date before Berlin midnight', async () => {
    const fields = { ...oldestTimes, recordedAt: midnight - 1 };
    await assertSucceeds(sendAsOwner(buildManualEntry(fields)));
  });

  test('denies that date from Berlin midnight on', async () => {
    const fields = { ...oldestTimes, recordedAt: midnight };
    await assertFails(sendAsOwner(buildManualEntry(fields)));
  });
});

describe('correction', () => {
  const oldTimes = getEntryTimes(addDays(TODAY, -45));
  const buildForgottenEntry = () =>
    buildLiveEntry({ ...oldTimes, clockOut: null });
  const buildCorrection = (original: TestDocument, fields = {}) =>
    buildManualEntry({ replacesEntryId: getId(original), ...fields });

  test('accepts a correction of an own finished entry', async () => {
    const original = buildDoneEntry();
    await seedDocuments(original);
    await assertSucceeds(sendAsOwner(buildCorrection(original)));
  });

  test('denies a correction of a finished entry beyond the age limit', async () => {
    const original = buildDoneEntry(oldTimes);
    await seedDocuments(original);
    await assertFails(sendAsOwner(buildCorrection(original, oldTimes)));
  });

  test('exempts a running entry from the age limit', async () => {
    const original = buildForgottenEntry();
    await seedDocuments(original);
    await assertSucceeds(sendAsOwner(buildCorrection(original, oldTimes)));
  });

  test('exempts an entry that the same batch sets to replaced', async () => {
    const original = buildForgottenEntry();
    await seedDocuments(original);
    await assertSucceeds(
      sendAsOwner(
        reviseRecord(original, { status: 'replaced' }),
        buildCorrection(original, oldTimes),
      ),
    );
  });

  test('exempts an entry that the same batch creates', async () => {
    const original = withFields(buildForgottenEntry(), { status: 'replaced' });
    await assertSucceeds(
      sendAsOwner(buildCorrection(original, oldTimes), original),
    );
  });

  test('does not exempt a replaced manual entry', async () => {
    const original = buildManualEntry({ ...oldTimes, status: 'replaced' });
    await seedDocuments(original);
    await assertFails(sendAsOwner(buildCorrection(original, oldTimes)));
  });

  test('denies a correction of the entry of a colleague', async () => {
    const original = buildDoneEntry({ userId: 'colleague' });
    await seedDocuments(original);
    await assertFails(sendAsOwner(buildCorrection(original)));
  });

  test('denies a correction of a missing entry', async () => {
    await assertFails(sendAsOwner(buildCorrection(buildDoneEntry())));
  });

  test('denies a correction that names itself', async () => {
    const entry = buildManualEntry();
    await assertFails(
      sendAsOwner(withFields(entry, { replacesEntryId: getId(entry) })),
    );
  });
});

test.each(['pending_approval', 'approved', 'rejected', 'replaced'])(
  'denies a resend of an entry that is stored as %s',
  async status => {
    const entry = buildManualEntry();
    await seedDocuments(withFields(entry, { status }));
    await assertFails(sendAsOwner(reviseRecord(entry)));
  },
);
