import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import type { DocumentData } from 'firebase/firestore/lite';
import { getBerlinDate } from '../../src/domain/time/berlin-time';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import {
  buildDoneEntry,
  buildLiveEntry,
  buildServerDocument,
  CLOCK_IN,
  CLOCK_OUT,
  getId,
  reviseRecord,
  withFields,
} from './support/records';
import {
  seedDocuments,
  sendAsOwner,
  setUpRulesEnvironment,
  type TestDocument,
} from './support/rules-environment';

setUpRulesEnvironment();

const BREAK = { start: CLOCK_IN + HOUR_MS, end: CLOCK_IN + 2 * HOUR_MS };
const START_POSITION = { inLat: 48.1, inLng: 11.6, inAccuracyMeters: 12 };
const END_POSITION = { outLat: 48.2, outLng: 11.5, outAccuracyMeters: 7.5 };
const END = { status: 'done', clockOut: CLOCK_OUT };
const SERVER_FIELDS = {
  netMinutes: 240,
  reviewFlags: ['no_location'],
  hasOpenFlags: true,
  checkedRevision: 1,
};

/** Stores `entry` as checked by the server, then sends `change` as its next revision. */
async function updateEntry(entry: TestDocument, change: DocumentData) {
  await seedDocuments(withFields(entry, SERVER_FIELDS));
  await sendAsOwner(reviseRecord(entry, change));
}

describe('create', () => {
  test.each([
    ['a running entry', {}],
    ['a finished entry', { ...END, ...START_POSITION, ...END_POSITION }],
    ['a replaced entry', { status: 'replaced' }],
    ['a revision that is a device time', { revision: CLOCK_IN }],
    ['an end before the start', { ...END, clockOut: CLOCK_IN - HOUR_MS }],
    ['more than 14 hours', { ...END, clockOut: CLOCK_IN + 40 * HOUR_MS }],
    ['a break outside the entry', { ...END, breaks: [{ start: 0, end: 1 }] }],
    ['a skewed attemptedAt', { attemptedAt: 0 }],
  ])('accepts %s', async (_, fields) => {
    await assertSucceeds(sendAsOwner(buildLiveEntry(fields)));
  });

  test.each([
    '1970-01-01T00:00:00Z',
    '1999-07-01T22:30:00Z',
    '2027-01-31T22:59:59Z',
    '2027-01-31T23:00:00Z',
    '2027-06-30T21:59:59Z',
    '2027-06-30T22:00:00Z',
    '2150-07-01T22:30:00Z',
  ])('accepts the date that the app derives from %s', async isoTime => {
    const clockIn = Date.parse(isoTime);
    const date = getBerlinDate(clockIn);
    await assertSucceeds(sendAsOwner(buildLiveEntry({ clockIn, date })));
  });

  test('accepts an entry whose shift was cancelled and reassigned', async () => {
    const shift = buildServerDocument('shifts', {
      userId: 'colleague',
      status: 'cancelled',
    });
    await seedDocuments(shift);
    await assertSucceeds(
      sendAsOwner(buildLiveEntry({ shiftId: getId(shift) })),
    );
  });

  test.each([
    ['the status approved', { ...END, status: 'approved' }],
    ['the status rejected', { ...END, status: 'rejected' }],
    ['the status pending_approval', { ...END, status: 'pending_approval' }],
    ['done without an end', { status: 'done' }],
    ['running with an end', { clockOut: CLOCK_OUT }],
    ['a date that does not fit clockIn', { date: '2027-02-14' }],
    ['netMinutes', { netMinutes: 600 }],
    ['amendedTimes', { amendedTimes: { clockIn: 0, clockOut: CLOCK_OUT } }],
    ['breakMinutes', { breakMinutes: 10 }],
    ['replacesEntryId', { replacesEntryId: 'entry' }],
    ['a latitude above 90', { inLat: 90.1 }],
    ['a longitude above 180', { outLng: 180.1 }],
    ['a latitude of NaN', { inLat: NaN }],
  ])('denies %s', async (_, fields) => {
    await assertFails(sendAsOwner(buildLiveEntry(fields)));
  });
});

describe('update of a running entry', () => {
  const buildEntry = () => buildLiveEntry({ breaks: [BREAK] });

  test.each([
    ['a new break', { breaks: [BREAK, { start: CLOCK_OUT, end: null }] }],
    ['the start position', START_POSITION],
    ['End', { ...END, ...START_POSITION, ...END_POSITION }],
    ['an end before the start', { ...END, clockOut: CLOCK_IN - HOUR_MS }],
    ['the status replaced', { status: 'replaced' }],
  ])('accepts %s', async (_, change) => {
    await assertSucceeds(updateEntry(buildEntry(), change));
  });

  test.each([
    ['the same revision', { revision: 1 }],
    ['a lower revision', { revision: 0 }],
    ['an earlier clockIn', { clockIn: CLOCK_IN - MINUTE_MS }],
    ['fewer breaks', { breaks: [] }],
    ['another shift', { shiftId: 'other' }],
    ['another site', { siteId: 'other' }],
    ['another owner', { userId: 'colleague' }],
    ['another company', { companyId: 'other' }],
    ['the source manual', { source: 'manual' }],
    ['the status approved', { ...END, status: 'approved' }],
    ['a changed netMinutes', { netMinutes: 600 }],
    ['cleared reviewFlags', { reviewFlags: [] }],
    ['a mistyped clockOut', { ...END, clockOut: '12:00' }],
  ])('denies %s', async (_, change) => {
    await assertFails(updateEntry(buildEntry(), change));
  });
});

describe('update of a finished entry', () => {
  test('accepts both missing positions', async () => {
    await assertSucceeds(
      updateEntry(buildDoneEntry(), { ...START_POSITION, ...END_POSITION }),
    );
  });

  test('accepts the end position beside a stored start position', async () => {
    await assertSucceeds(
      updateEntry(buildDoneEntry(START_POSITION), END_POSITION),
    );
  });

  test('accepts a resend with both positions stored', async () => {
    await assertSucceeds(
      updateEntry(buildDoneEntry({ ...START_POSITION, ...END_POSITION }), {}),
    );
  });

  test.each([
    ['a changed start position', { inLat: 50 }],
    ['a changed end position', { outLng: 9 }],
    ['a removed position', { inLat: null, inLng: null }],
    ['a later end', { clockOut: CLOCK_OUT + MINUTE_MS }],
    ['a shorter break', { breaks: [{ ...BREAK, end: BREAK.start }] }],
    ['the status running', { status: 'running', clockOut: null }],
    ['the status replaced', { status: 'replaced' }],
  ])('denies %s', async (_, change) => {
    const entry = buildDoneEntry({
      breaks: [BREAK],
      ...START_POSITION,
      ...END_POSITION,
    });
    await assertFails(updateEntry(entry, change));
  });
});

test('denies a resend that would make a replaced entry count again', async () => {
  const entry = buildDoneEntry({ status: 'replaced' });
  await assertFails(updateEntry(entry, { status: 'done' }));
});
