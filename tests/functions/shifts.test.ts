import type { Shift } from '../../src/domain/schemas/shift';
import { addDays } from '../../src/domain/time/calendar-date';
import {
  readDocument,
  readDocuments,
  updateDocument,
} from '../support/database';
import { createCompany, createShift, createUser } from '../support/factories';
import { createAbsence, FUTURE_DATE, PAST_DATE } from './support/records';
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

function createFutureShift(fields: Partial<Shift> = {}) {
  return createShift(employee, team.site, { date: FUTURE_DATE, ...fields });
}

describe('setImportantNote', () => {
  function setNote(shiftId: string, note: string) {
    return team.office.getOutcome('setImportantNote', { shiftId, note });
  }

  test('stores the note and notifies the assignee once, also when repeated', async () => {
    const { id } = await createFutureShift();

    await setNote(id, 'The key is at the gate');
    await setNote(id, 'The key is at the gate');

    expect((await readDocument('shifts', id)).importantNote).toBe(
      'The key is at the gate',
    );
    expect(await readPushes(employee)).toEqual([
      { type: 'important_note', targetId: id },
    ]);
  });

  test('a blank note removes the note without a push', async () => {
    const { id } = await createFutureShift({ importantNote: 'Old note' });

    await setNote(id, ' ');

    expect((await readDocument('shifts', id)).importantNote).toBeNull();
    expect(await readPushes(employee)).toEqual([]);
  });

  test('a cancelled shift takes no note', async () => {
    const { id } = await createFutureShift({ status: 'cancelled' });

    expect(await setNote(id, 'Note')).toBe('shift_closed');
  });
});

describe('assignShift', () => {
  let shift: Shift;

  beforeEach(async () => {
    shift = await createFutureShift({ userId: null });
  });

  function assignShift(userId = employee.id) {
    return team.office.getOutcome('assignShift', { shiftId: shift.id, userId });
  }

  test('sets the assignee and the status', async () => {
    await assignShift();

    expect(await readDocument('shifts', shift.id)).toMatchObject({
      userId: employee.id,
      status: 'assigned',
    });
  });

  test('a repeated call succeeds, with one audit event and one push', async () => {
    await assignShift();

    expect(await assignShift()).toBe('ok');

    expect(
      await readDocuments('auditEvents', { recordId: shift.id }),
    ).toHaveLength(1);
    expect(await readPushes(employee)).toEqual([
      { type: 'shift_assigned', targetId: shift.id },
    ]);
  });

  test('a user with a sick note is refused', async () => {
    await createAbsence(employee, { type: 'sick' });

    expect(await assignShift()).toBe('assignee_absent');
  });

  test('a vacation request that is not approved is no obstacle', async () => {
    await createAbsence(employee);

    expect(await assignShift()).toBe('ok');
  });

  test('an overlap with an overnight shift of the day before is refused', async () => {
    await createFutureShift({
      date: addDays(FUTURE_DATE, -1),
      start: '23:00',
      end: '08:30',
    });

    expect(await assignShift()).toBe('shift_overlap');
  });

  test('adjacent and cancelled shifts are no obstacle', async () => {
    await createFutureShift({ start: '12:00', end: '14:00' });
    await createFutureShift({ status: 'cancelled' });

    expect(await assignShift()).toBe('ok');
  });

  test.each([
    ['cancelled', { status: 'cancelled' }],
    ['past', { date: PAST_DATE }],
  ] as const)('a %s shift is closed', async (_, fields) => {
    await updateDocument('shifts', shift.id, fields);

    expect(await assignShift()).toBe('shift_closed');
  });

  test('a deactivated user is not found', async () => {
    const user = await createUser(team.company, { isActive: false });

    expect(await assignShift(user.id)).toBe('not_found');
  });

  test("another company's user is not found", async () => {
    const user = await createUser(await createCompany());

    expect(await assignShift(user.id)).toBe('not_found');
  });
});
