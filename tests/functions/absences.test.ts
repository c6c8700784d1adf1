import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/time/calendar-date';
import { readDocument, readDocuments } from '../support/database';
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

describe('decideAbsence', () => {
  function approveAbsence(absenceId: string) {
    return team.office.getOutcome('decideAbsence', {
      absenceId,
      decision: 'approved',
    });
  }

  test('a withdrawn request cannot be approved', async () => {
    const { id } = await createAbsence(employee, { status: 'withdrawn' });

    expect(await approveAbsence(id)).toBe('already_decided');
  });

  test('of two overlapping requests only one can be approved', async () => {
    const first = await createAbsence(employee);
    const second = await createAbsence(employee);

    expect(await approveAbsence(first.id)).toBe('ok');
    expect(await approveAbsence(second.id)).toBe('absence_overlap');
  });
});

describe('recordAbsence', () => {
  let absenceId: string;

  beforeEach(() => {
    absenceId = randomUUID();
  });

  function recordAbsence(fields = {}) {
    return team.office.getOutcome('recordAbsence', {
      absenceId,
      userId: employee.id,
      type: 'sick',
      from: PAST_DATE,
      to: FUTURE_DATE,
      ...fields,
    });
  }

  test('creates an approved absence, also far in the past', async () => {
    const from = addDays(PAST_DATE, -30);

    await recordAbsence({ from });

    expect(await readDocument('absences', absenceId)).toMatchObject({
      userId: employee.id,
      type: 'sick',
      from,
      status: 'approved',
      decidedBy: team.office.id,
      revision: 1,
    });
  });

  test('a repeated call succeeds, with one audit event and one push', async () => {
    await recordAbsence();

    expect(await recordAbsence()).toBe('ok');

    expect(
      await readDocuments('auditEvents', { recordId: absenceId }),
    ).toHaveLength(1);
    expect(await readPushes(employee)).toEqual([
      { type: 'absence_decision', targetId: absenceId },
    ]);
  });

  test('an overlap with a request of the same type is refused', async () => {
    await createAbsence(employee);

    expect(await recordAbsence({ type: 'vacation' })).toBe('absence_overlap');
  });

  test('sickness may overlap vacation', async () => {
    await createAbsence(employee, { status: 'approved' });

    expect(await recordAbsence()).toBe('ok');
  });

  test.each([
    ['an end before the start', { to: addDays(PAST_DATE, -1) }],
    ['more than 366 days', { to: addDays(PAST_DATE, 366) }],
  ])('%s is refused', async (_, fields) => {
    expect(await recordAbsence(fields)).toBe('invalid_input');
  });

  test('an office user cannot record their own absence', async () => {
    expect(await recordAbsence({ userId: team.office.id })).toBe('own_record');
  });
});
