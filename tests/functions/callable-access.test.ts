import { randomUUID } from 'node:crypto';
import type { CallableName } from '../../src/domain/callables';
import { readDocuments, storeDocument } from '../support/database';
import { createShift, createTimeEntry, createUser } from '../support/factories';
import {
  createAbsence,
  createManualEntry,
  createOrder,
  createReport,
  FUTURE_DATE,
  getTimes,
  PAST_DATE,
} from './support/records';
import {
  type Callers,
  createCallers,
  createTeam,
  type Team,
} from './support/team';

let team: Team;
let callers: Callers;

beforeAll(async () => {
  team = await createTeam();
  callers = await createCallers(team);
});

function createUnassignedShift() {
  return createShift(callers.owner, team.site, {
    userId: null,
    date: FUTURE_DATE,
  });
}

/** The owner is the only recipient. */
async function createCoverInput() {
  const {
    id: shiftId,
    siteId,
    date,
    start,
    end,
  } = await createUnassignedShift();
  const { id } = await storeDocument('coverRequests', {
    companyId: team.company.id,
    shiftId,
    siteId,
    date,
    start,
    end,
    siteName: team.site.name,
    siteAddress: team.site.address,
    sentTo: [callers.owner.id],
    status: 'open',
    createdAt: Date.now(),
  });
  return { coverRequestId: id };
}

/** Each creates the records that its callable needs, and returns an input of required fields only. */
const INPUT_FACTORIES: Record<CallableName, () => Promise<object>> = {
  decideTimeEntry: async () => ({
    entryId: (await createManualEntry(callers.owner)).id,
    decision: 'approved',
  }),
  acknowledgeTimeEntryFlags: async () => {
    const shift = await createShift(callers.owner, team.site, {
      date: PAST_DATE,
      start: '20:00',
      end: '21:00',
    });
    return { entryId: (await createTimeEntry(shift, { inLat: null })).id };
  },
  decideAbsence: async () => ({
    absenceId: (
      await createAbsence(callers.owner, { from: PAST_DATE, to: PAST_DATE })
    ).id,
    decision: 'approved',
  }),
  decideOrder: async () => ({
    orderId: (await createOrder(callers.owner)).id,
    decision: 'approved',
  }),
  updateReportStatus: async () => ({
    reportId: (await createReport(callers.owner)).id,
    status: 'seen',
  }),
  recordAbsence: async () => ({
    absenceId: randomUUID(),
    userId: callers.owner.id,
    type: 'sick',
    from: PAST_DATE,
    to: PAST_DATE,
  }),
  recordTimeEntry: async () => ({
    entryId: randomUUID(),
    userId: callers.owner.id,
    ...getTimes('14:00', '15:00'),
    reason: 'Phoned in',
  }),
  setImportantNote: async () => ({
    shiftId: (await createUnassignedShift()).id,
  }),
  assignShift: async () => ({
    shiftId: (await createUnassignedShift()).id,
    userId: (await createUser(team.company)).id,
  }),
  createCoverRequest: async () => ({
    coverRequestId: randomUUID(),
    shiftId: (await createUnassignedShift()).id,
    recipientIds: [callers.owner.id],
  }),
  withdrawCoverRequest: createCoverInput,
  acceptCoverRequest: createCoverInput,
  declineCoverRequest: createCoverInput,
};

describe.each(Object.entries(INPUT_FACTORIES))('%s', (name, createInput) => {
  const isForRecipients = /^(accept|decline)/.test(name);
  const allowedKind = isForRecipients ? 'owner' : 'office';
  let input: object;

  beforeAll(async () => {
    input = await createInput();
  });

  test.each([
    ['signedOut', 'session_expired'],
    [isForRecipients ? 'office' : 'owner', 'forbidden'],
    ['colleague', 'forbidden'],
    ['foreignOffice', 'not_found'],
    ['deactivated', 'account_inactive'],
    ['demoted', 'session_expired'],
    ['revoked', 'session_expired'],
  ] as const)('refuses the caller %s with %s', async (kind, reason) => {
    expect(await callers[kind].getOutcome(name, input)).toBe(reason);
  });

  test.each([
    ['an extra field', { netMinutes: 600 }],
    ['no object', null],
  ])('refuses an input with %s', async (_, extraFields) => {
    const invalidInput = extraFields && { ...input, ...extraFields };

    expect(await callers[allowedKind].getOutcome(name, invalidInput)).toBe(
      'invalid_input',
    );
  });

  test.each([
    ['missing', undefined],
    ['mistyped', { value: 1 }],
    ['oversized', 'x'.repeat(1001)],
  ])('refuses each field when it is %s', async (_, value) => {
    for (const field of Object.keys(input)) {
      const invalidInput = JSON.parse(
        JSON.stringify({ ...input, [field]: value }),
      );

      const outcome = await callers[allowedKind].getOutcome(name, invalidInput);

      expect({ field, outcome }).toEqual({ field, outcome: 'invalid_input' });
    }
  });

  test(`accepts the caller ${allowedKind}, and audits nobody else`, async () => {
    const caller = callers[allowedKind];

    expect(await caller.getOutcome(name, input)).toBe('ok');

    const events = await readDocuments('auditEvents', {
      companyId: team.company.id,
      action: name,
    });
    expect(events.filter(({ actorId }) => actorId !== caller.id)).toEqual([]);
  });
});

test.each([
  ['decideOrder', { orderId: 'orders/x', decision: 'approved' }],
  [
    'decideOrder',
    { orderId: 'x', decision: 'rejected', comment: 'x'.repeat(1001) },
  ],
  ['setImportantNote', { shiftId: 'x', note: 'x'.repeat(1001) }],
  [
    'createCoverRequest',
    { coverRequestId: 'x', shiftId: 'x', recipientIds: [] },
  ],
  [
    'createCoverRequest',
    { coverRequestId: 'x', shiftId: 'x', recipientIds: Array(201).fill('x') },
  ],
])('%s refuses a value outside its limits (case %#)', async (name, input) => {
  expect(await callers.office.getOutcome(name, input)).toBe('invalid_input');
});
