import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/domain/time/units';
import {
  readDocument,
  readDocuments,
  updateDocument,
} from '../support/database';
import { createShift, createTimeEntry } from '../support/factories';
import { waitUntil } from '../support/wait-until';
import {
  createManualEntry,
  FUTURE_DATE,
  getOwnerFields,
  getTimes,
  PAST_DATE,
} from './support/records';
import {
  createMember,
  createTeam,
  type Member,
  readPushes,
  type Team,
} from './support/team';

let team: Team;
let employee: Member;

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(async () => {
  employee = await createMember(team.company);
});

/** Creates a live entry from 08:00 to 12:00 on `PAST_DATE`. */
async function createLiveEntry(user = employee, fields = {}) {
  const shift = await createShift(user, team.site, { date: PAST_DATE });
  return createTimeEntry(shift, fields);
}

function shiftTimes({ clockIn, clockOut }: any, offsetMs: number) {
  return {
    clockIn: clockIn + offsetMs,
    clockOut: clockOut + offsetMs,
    breakMinutes: 0,
  };
}

describe('decideTimeEntry', () => {
  function approveEntry(entryId: string, amendedTimes?: object) {
    return team.office.getOutcome('decideTimeEntry', {
      entryId,
      decision: 'approved',
      amendedTimes,
    });
  }

  test('amended times set the net minutes and leave the recorded times', async () => {
    const { id } = await createManualEntry(employee);
    const amendedTimes = getTimes('08:00', '15:00', 10);

    await approveEntry(id, amendedTimes);

    expect(await readDocument('timeEntries', id)).toMatchObject({
      ...getTimes('08:00', '12:00'),
      amendedTimes,
      netMinutes: 390,
      autoBreakMinutes: 20,
    });
  });

  test.each([
    ['on another date', shiftTimes(getTimes('08:00', '12:00'), -DAY_MS)],
    ['that end before they start', getTimes('12:00', '08:00')],
    ['of more than 14 hours', getTimes('06:00', '20:01')],
    ['with too long a break', getTimes('08:00', '08:20', 30)],
  ])('amended times %s are refused', async (_, amendedTimes) => {
    const { id } = await createManualEntry(employee);

    expect(await approveEntry(id, amendedTimes)).toBe('invalid_input');
  });

  test('an entry that lies in the future cannot be approved', async () => {
    const { id } = await createManualEntry(employee, {
      ...shiftTimes(getTimes('08:00', '12:00'), 6 * DAY_MS),
      date: FUTURE_DATE,
    });

    expect(await approveEntry(id)).toBe('invalid_input');
  });

  test('a second approval with other times is no repetition', async () => {
    const { id } = await createManualEntry(employee);
    await approveEntry(id);

    expect(await approveEntry(id, getTimes('08:00', '11:00'))).toBe(
      'already_decided',
    );
  });

  test('an overlap with a counted entry cannot be approved', async () => {
    await createLiveEntry();
    const { id } = await createManualEntry(
      employee,
      getTimes('11:59', '14:00'),
    );

    expect(await approveEntry(id)).toBe('time_overlap');
  });

  test('of two overlapping pending entries only one can be approved', async () => {
    const first = await createManualEntry(employee);
    const second = await createManualEntry(employee);

    expect(await approveEntry(first.id)).toBe('ok');
    expect(await approveEntry(second.id)).toBe('time_overlap');
  });

  test('an approved correction sets the original to replaced', async () => {
    const original = await createLiveEntry();
    const { id } = await createManualEntry(employee, {
      replacesEntryId: original.id,
    });

    await approveEntry(id);

    expect(await readDocument('timeEntries', original.id)).toMatchObject({
      status: 'replaced',
      revision: 1,
    });
  });

  test('a rejected correction leaves the original counted', async () => {
    const original = await createLiveEntry();
    const { id } = await createManualEntry(employee, {
      replacesEntryId: original.id,
    });

    await team.office.call('decideTimeEntry', {
      entryId: id,
      decision: 'rejected',
      comment: 'The original is right',
    });

    expect((await readDocument('timeEntries', original.id)).status).toBe(
      'done',
    );
  });

  test("a correction of a colleague's entry cannot be approved", async () => {
    const original = await createLiveEntry(await createMember(team.company));
    const { id } = await createManualEntry(employee, {
      replacesEntryId: original.id,
    });

    expect(await approveEntry(id)).toBe('invalid_input');
  });

  test('a live entry cannot be decided', async () => {
    const { id } = await createLiveEntry();

    expect(await approveEntry(id)).toBe('invalid_input');
  });

  test('a manual entry that is sent again after its approval stays approved', async () => {
    const id = randomUUID();
    const sendEntry = (revision: number) =>
      employee.writeRecords({
        [`timeEntries/${id}`]: {
          ...getOwnerFields(employee),
          ...getTimes('08:00', '12:00'),
          date: PAST_DATE,
          source: 'manual',
          status: 'pending_approval',
          reason: 'Forgot to clock in',
          revision,
        },
      });
    await sendEntry(1);
    await approveEntry(id);

    await expect(sendEntry(2)).rejects.toMatchObject({
      code: 'permission-denied',
    });

    expect((await readDocument('timeEntries', id)).status).toBe('approved');
  });
});

describe('recordTimeEntry', () => {
  let entryId: string;

  beforeEach(() => {
    entryId = randomUUID();
  });

  function recordEntry(fields = {}) {
    return team.office.getOutcome('recordTimeEntry', {
      entryId,
      userId: employee.id,
      ...getTimes('08:00', '12:00', 15),
      reason: 'Phoned in',
      ...fields,
    });
  }

  test('creates an approved entry that passes the server check', async () => {
    const shift = await createShift(employee, team.site, { date: PAST_DATE });

    await recordEntry({ shiftId: shift.id });

    await waitUntil(async () =>
      expect(await readDocument('timeEntries', entryId)).toMatchObject({
        userId: employee.id,
        siteId: team.site.id,
        date: PAST_DATE,
        source: 'manual',
        status: 'approved',
        netMinutes: 225,
        reviewFlags: [],
        decidedBy: team.office.id,
        receivedAt: expect.any(Number),
        revision: 1,
        checkedRevision: 1,
      }),
    );
  });

  test('a repeated call succeeds, with one audit event and one push', async () => {
    await recordEntry();

    expect(await recordEntry()).toBe('ok');

    expect(
      await readDocuments('auditEvents', { recordId: entryId }),
    ).toMatchObject([{ action: 'recordTimeEntry', before: null }]);
    expect(await readPushes(employee)).toHaveLength(1);
  });

  test('the id of another entry is refused', async () => {
    const { id } = await createLiveEntry();

    expect(await recordEntry({ entryId: id })).toBe('invalid_input');
  });

  test('an overlap with a pending entry is refused', async () => {
    await createManualEntry(employee);

    expect(await recordEntry()).toBe('time_overlap');
  });

  test('more than 14 hours are refused', async () => {
    expect(await recordEntry(getTimes('06:00', '20:01'))).toBe('invalid_input');
  });

  test('it replaces a forgotten running entry', async () => {
    const forgotten = await createLiveEntry(employee, { status: 'running' });

    await recordEntry({ replacesEntryId: forgotten.id });

    expect(await readDocument('timeEntries', forgotten.id)).toMatchObject({
      status: 'replaced',
      hasOpenFlags: false,
    });
  });

  test('it accepts the unsent times of a deactivated user', async () => {
    await updateDocument('users', employee.id, { isActive: false });

    expect(await recordEntry()).toBe('ok');
  });

  test('an office user cannot record their own time', async () => {
    expect(await recordEntry({ userId: team.office.id })).toBe('own_record');
  });
});
