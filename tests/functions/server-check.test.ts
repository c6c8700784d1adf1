import { randomUUID } from 'node:crypto';
import type { Shift } from '../../src/domain/schemas/shift';
import { getBerlinDate } from '../../src/domain/time/berlin-time';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { firestore, readDocument, updateDocument } from '../support/database';
import { createShift } from '../support/factories';
import { waitUntil } from '../support/wait-until';
import { getOwnerFields } from './support/records';
import {
  createMember,
  createTeam,
  type Member,
  type Team,
} from './support/team';

const NOW = Date.now();
const NO_START_POSITION = { inLat: null, inLng: null };
const RUNNING = { status: 'running', clockOut: null };

let team: Team;
let employee: Member;
let shift: Shift;

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(async () => {
  employee = await createMember(team.company);
  shift = await createShift(employee, team.site);
});

/** Sends a live entry of the last 7 hours as its owner, and returns it once the server has checked it. */
async function sendEntry({ id = randomUUID(), ...fields }: any = {}) {
  const { lat, lng } = team.site;
  const clockIn = fields.clockIn ?? NOW - 7 * HOUR_MS;
  const record = {
    ...getOwnerFields(employee),
    shiftId: shift.id,
    siteId: shift.siteId,
    date: getBerlinDate(clockIn),
    clockIn,
    clockOut: NOW,
    breaks: [],
    inLat: lat,
    inLng: lng,
    outLat: lat,
    outLng: lng,
    source: 'live',
    status: 'done',
    ...fields,
  };
  await employee.writeRecords({ [`timeEntries/${id}`]: record });
  return waitUntil(async (): Promise<any> => {
    const entry = (await firestore.doc(`timeEntries/${id}`).get()).data();
    expect(entry?.checkedRevision).toBe(record.revision);
    return { ...entry, id };
  });
}

function acknowledgeFlags(entryId: string) {
  return team.office.call('acknowledgeTimeEntryFlags', { entryId });
}

test('7 hours without a break give 390 net minutes and leave the recorded times', async () => {
  expect(await sendEntry()).toMatchObject({
    netMinutes: 390,
    autoBreakMinutes: 30,
    reviewFlags: [],
    hasOpenFlags: false,
    clockIn: NOW - 7 * HOUR_MS,
    clockOut: NOW,
    breaks: [],
    revision: 1,
  });
});

test('a running entry has no net minutes', async () => {
  expect((await sendEntry(RUNNING)).netMinutes ?? null).toBeNull();
});

test.each([
  ['no_location', NO_START_POSITION],
  ['outside_geofence', { outLat: 48.14, outLng: 11.58 }],
  ['over_max_duration', { clockIn: NOW - 15 * HOUR_MS }],
  ['clock_skew', { attemptedAt: NOW - 6 * MINUTE_MS }],
  ['late_sync', { clockIn: NOW - 25 * HOUR_MS, clockOut: NOW - 21 * HOUR_MS }],
  ['invalid_times', { clockOut: NOW - 8 * HOUR_MS }],
  ['invalid_times', { breaks: [{ start: 'noon' }] }],
  ['shift_changed', { shiftId: 'unknown-shift' }],
])('the flag %s opens in the inbox (case %#)', async (flag, fields) => {
  expect(await sendEntry(fields)).toMatchObject({
    reviewFlags: [flag],
    hasOpenFlags: true,
  });
});

test('an entry of a cancelled shift is stored and flagged', async () => {
  await updateDocument('shifts', shift.id, { status: 'cancelled' });

  expect(await sendEntry()).toMatchObject({
    netMinutes: 390,
    reviewFlags: ['shift_changed'],
  });
});

test('a position that arrives later closes no_location', async () => {
  const { id } = await sendEntry(NO_START_POSITION);

  expect(await sendEntry({ id, revision: 2 })).toMatchObject({
    reviewFlags: [],
    hasOpenFlags: false,
  });
});

test('clock_skew stays after a revision without skew', async () => {
  const { id } = await sendEntry({ ...RUNNING, attemptedAt: NOW - HOUR_MS });

  const entry = await sendEntry({ id, revision: 2 });

  expect(entry.reviewFlags).toEqual(['clock_skew']);
});

test('overlap marks both entries', async () => {
  const first = await sendEntry();

  const second = await sendEntry({ clockIn: NOW - HOUR_MS });

  const expected = { reviewFlags: ['overlap'], hasOpenFlags: true };
  expect(second).toMatchObject(expected);
  expect(await readDocument('timeEntries', first.id)).toMatchObject(expected);
});

test('overlap leaves an entry when the other one is replaced', async () => {
  const running = await sendEntry(RUNNING);
  const finished = await sendEntry({ clockIn: NOW - HOUR_MS });

  await sendEntry({
    ...RUNNING,
    id: running.id,
    status: 'replaced',
    revision: 2,
  });

  expect(await readDocument('timeEntries', finished.id)).toMatchObject({
    reviewFlags: [],
    hasOpenFlags: false,
  });
});

test('an acknowledged flag stays closed in a later revision', async () => {
  const { id } = await sendEntry({ ...RUNNING, ...NO_START_POSITION });
  await acknowledgeFlags(id);

  const entry = await sendEntry({ ...NO_START_POSITION, id, revision: 2 });

  expect(entry).toMatchObject({
    reviewFlags: ['no_location'],
    hasOpenFlags: false,
    flagsAcknowledgedAt: expect.any(Number),
  });
});

test('a new flag reopens an acknowledged entry', async () => {
  const { id } = await sendEntry({ ...RUNNING, ...NO_START_POSITION });
  await acknowledgeFlags(id);

  const entry = await sendEntry({
    ...NO_START_POSITION,
    id,
    revision: 2,
    outLat: 48.14,
  });

  expect(entry.hasOpenFlags).toBe(true);
});

test('an office user cannot acknowledge the flags of their own entry', async () => {
  employee = await createMember(team.company, { role: 'office' });
  const { id } = await sendEntry(NO_START_POSITION);

  expect(
    await employee.getOutcome('acknowledgeTimeEntryFlags', { entryId: id }),
  ).toBe('own_record');
});
