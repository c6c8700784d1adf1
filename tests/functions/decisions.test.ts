import { readDocument, readDocuments } from '../support/database';
import { createCompany } from '../support/factories';
import {
  createAbsence,
  createManualEntry,
  createOrder,
  createReport,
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

const DECISION_KINDS = [
  {
    name: 'decideTimeEntry',
    collection: 'timeEntries',
    createRecord: createManualEntry,
    getInput: (entryId: string, decision: string) => ({ entryId, decision }),
    approved: 'approved',
    rejected: 'rejected',
    pushType: 'time_entry_decision',
  },
  {
    name: 'decideAbsence',
    collection: 'absences',
    createRecord: createAbsence,
    getInput: (absenceId: string, decision: string) => ({
      absenceId,
      decision,
    }),
    approved: 'approved',
    rejected: 'rejected',
    pushType: 'absence_decision',
  },
  {
    name: 'decideOrder',
    collection: 'orders',
    createRecord: createOrder,
    getInput: (orderId: string, decision: string) => ({ orderId, decision }),
    approved: 'approved',
    rejected: 'rejected',
    pushType: 'order_decision',
  },
  {
    name: 'updateReportStatus',
    collection: 'reports',
    createRecord: createReport,
    getInput: (reportId: string, status: string) => ({ reportId, status }),
    approved: 'seen',
    rejected: 'resolved',
    pushType: 'report_decision',
  },
] as const;

describe.each(DECISION_KINDS)('$name', kind => {
  const { name, collection, createRecord, approved, rejected } = kind;

  function sendDecision(
    caller: Member,
    id: string,
    status: string,
    comment?: string,
  ) {
    return caller.getOutcome(name, { ...kind.getInput(id, status), comment });
  }

  test('an approval records who decided and keeps the revision', async () => {
    const { id } = await createRecord(employee);

    await sendDecision(team.office, id, approved);

    expect(await readDocument(collection, id)).toMatchObject({
      status: approved,
      decidedBy: team.office.id,
      decidedByName: 'Sabine Vogt',
      decidedAt: expect.any(Number),
      revision: 1,
    });
  });

  test('a rejection stores its comment', async () => {
    const { id } = await createRecord(employee);

    await sendDecision(team.office, id, rejected, ' Please call us ');

    expect(await readDocument(collection, id)).toMatchObject({
      status: rejected,
      officeComment: 'Please call us',
    });
  });

  test('a rejection needs a comment that is not blank', async () => {
    const { id } = await createRecord(employee);

    expect(await sendDecision(team.office, id, rejected, ' ')).toBe(
      'comment_required',
    );
  });

  test('a repeated call succeeds, with one audit event and one push', async () => {
    const { id, status } = await createRecord(employee);
    await sendDecision(team.office, id, approved);

    expect(await sendDecision(team.office, id, approved)).toBe('ok');

    expect(await readDocuments('auditEvents', { recordId: id })).toMatchObject([
      {
        companyId: team.company.id,
        action: name,
        actorId: team.office.id,
        collection,
        before: { status },
        after: { status: approved },
      },
    ]);
    expect(await readPushes(employee)).toEqual([
      { type: kind.pushType, targetId: id },
    ]);
  });

  test('of two simultaneous deciders the second is told', async () => {
    const { id } = await createRecord(employee);

    const outcomes = await Promise.all([
      sendDecision(team.office, id, approved),
      sendDecision(team.secondOffice, id, approved),
    ]);

    expect(outcomes.sort()).toEqual(['already_decided', 'ok']);
  });

  test('nobody decides their own record while another office user is active', async () => {
    const { id } = await createRecord(team.office);

    expect(await sendDecision(team.office, id, approved)).toBe('own_record');
  });

  test('the only active office user decides their own record', async () => {
    const company = await createCompany();
    const office = await createMember(company, { role: 'office' });
    await createMember(company, { role: 'office', isActive: false });
    const { id } = await createRecord(office);

    expect(await sendDecision(office, id, approved)).toBe('ok');
  });
});

describe('after an approval', () => {
  test('an order can be marked delivered and keeps its comment', async () => {
    const order = await createOrder(employee, {
      status: 'approved',
      officeComment: 'Arrives on Friday',
    });

    await team.office.call('decideOrder', {
      orderId: order.id,
      decision: 'delivered',
    });

    expect(await readDocument('orders', order.id)).toMatchObject({
      status: 'delivered',
      officeComment: 'Arrives on Friday',
    });
  });

  test('a report can be resolved without a comment', async () => {
    const report = await createReport(employee, { status: 'seen' });

    await team.office.call('updateReportStatus', {
      reportId: report.id,
      status: 'resolved',
    });

    expect((await readDocument('reports', report.id)).status).toBe('resolved');
  });

  test('a rejection of the report by a second office user is refused', async () => {
    const { id } = await createReport(employee);
    const input = { reportId: id, expectedStatus: 'open' };
    await team.office.call('updateReportStatus', { ...input, status: 'seen' });

    const outcome = await team.secondOffice.getOutcome('updateReportStatus', {
      ...input,
      status: 'resolved',
      comment: 'Not our device',
    });

    expect(outcome).toBe('already_decided');
    expect((await readDocument('reports', id)).status).toBe('seen');
  });
});

test.each([
  ['sent', 'invalid_input'],
  ['rejected', 'already_decided'],
] as const)('a %s order cannot be marked delivered', async (status, reason) => {
  const { id } = await createOrder(employee, { status });
  const input = { orderId: id, decision: 'delivered' };

  expect(await team.office.getOutcome('decideOrder', input)).toBe(reason);
});
