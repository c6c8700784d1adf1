import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_ABSENCE_DAY_COUNT,
  MAX_SICK_NOTE_BACKDATING_DAYS,
} from '../../src/domain/calendar/absence-request';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { addDays } from '../../src/domain/time/calendar-date';
import {
  buildAbsence,
  buildPhotoKey,
  reviseRecord,
  TODAY,
  withFields,
} from './support/records';
import {
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
} from './support/rules-environment';

setUpRulesEnvironment();

const EARLIEST_SICK_DATE = addDays(TODAY, -MAX_SICK_NOTE_BACKDATING_DAYS);

describe('create', () => {
  test.each([
    ['the longest range', { to: addDays(TODAY, MAX_ABSENCE_DAY_COUNT - 1) }],
    ['a backdated sick note', { type: 'sick', from: EARLIEST_SICK_DATE }],
    ['an own photo', { type: 'sick', attachmentPath: buildPhotoKey() }],
    ['a request withdrawn before it was sent', { status: 'withdrawn' }],
    [
      'a request that waited in the queue for years',
      {
        from: '2020-03-02',
        to: '2020-03-06',
        recordedAt: getBerlinInstant('2020-03-02', '23:59'),
      },
    ],
  ])('accepts %s', async (_, fields) => {
    await assertSucceeds(sendAsOwner(buildAbsence(fields)));
  });

  test.each([
    ['the type holiday', { type: 'holiday' }],
    ['the status approved', { status: 'approved' }],
    ['an end before the start', { from: addDays(TODAY, 1) }],
    ['a range one day too long', { to: addDays(TODAY, MAX_ABSENCE_DAY_COUNT) }],
    ['a vacation from yesterday', { from: addDays(TODAY, -1) }],
    [
      'a sick note backdated one day too far',
      { type: 'sick', from: addDays(EARLIEST_SICK_DATE, -1) },
    ],
    ['a date that does not exist', { to: '2027-02-30' }],
    ['a date with a time', { to: `${TODAY}T08:00` }],
    [
      'the photo of a colleague',
      { attachmentPath: buildPhotoKey('colleague') },
    ],
  ])('denies %s', async (_, fields) => {
    await assertFails(sendAsOwner(buildAbsence(fields)));
  });
});

describe('update', () => {
  test('accepts the withdrawal of an undecided request', async () => {
    const absence = buildAbsence({ note: 'Hochzeit' });
    await seedDocuments(absence);
    await assertSucceeds(
      sendAsOwner(reviseRecord(absence, { status: 'withdrawn' })),
    );
  });

  test.each([
    ['approved', 'withdrawn'],
    ['approved', 'requested'],
    ['rejected', 'withdrawn'],
    ['rejected', 'requested'],
    ['withdrawn', 'requested'],
    ['requested', 'requested'],
    ['requested', 'approved'],
  ])('denies the change from %s to %s', async (storedStatus, status) => {
    const absence = buildAbsence();
    await seedDocuments(withFields(absence, { status: storedStatus }));
    await assertFails(sendAsOwner(reviseRecord(absence, { status })));
  });

  test.each([
    { to: addDays(TODAY, 1) },
    { type: 'sick' },
    { note: 'Neu' },
    { attachmentPath: 'key' },
    { revision: 1 },
  ])('denies a withdrawal with %j', async change => {
    const absence = buildAbsence();
    await seedDocuments(absence);
    await assertFails(
      sendAsOwner(reviseRecord(absence, { status: 'withdrawn', ...change })),
    );
  });
});
