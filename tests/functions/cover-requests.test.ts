import { randomUUID } from 'node:crypto';
import { doc, getDoc } from 'firebase/firestore/lite';
import type { Shift } from '../../src/domain/schemas/shift';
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
let assignee: Member;
let ana: Member;
let ben: Member;
let shift: Shift;
let coverRequestId: string;

beforeAll(async () => {
  team = await createTeam();
  assignee = await createMember(team.company);
});

beforeEach(async () => {
  coverRequestId = randomUUID();
  [ana, ben, shift] = await Promise.all([
    createMember(team.company),
    createMember(team.company),
    createShift(assignee, team.site, { date: FUTURE_DATE }),
  ]);
});

function requestCover(
  recipients: { id: string }[] = [ana, ben],
  id = coverRequestId,
) {
  return team.office.getOutcome('createCoverRequest', {
    coverRequestId: id,
    shiftId: shift.id,
    recipientIds: recipients.map(recipient => recipient.id),
  });
}

const withdrawRequest = () =>
  team.office.getOutcome('withdrawCoverRequest', { coverRequestId });
const acceptRequest = (caller: Member) =>
  caller.getOutcome('acceptCoverRequest', { coverRequestId });
const declineRequest = (caller: Member) =>
  caller.getOutcome('declineCoverRequest', { coverRequestId });
const readRequest = () => readDocument('coverRequests', coverRequestId);
const readShift = () => readDocument('shifts', shift.id);

describe('createCoverRequest', () => {
  test("copies the shift's details and opens the shift for cover", async () => {
    await requestCover();

    expect(await readRequest()).toMatchObject({
      status: 'open',
      sentTo: [ana.id, ben.id],
      siteName: team.site.name,
      siteAddress: team.site.address,
      date: FUTURE_DATE,
      start: '08:00',
      end: '12:00',
    });
    expect((await readShift()).status).toBe('open_for_cover');
  });

  test('recipients cannot learn from it who is absent', async () => {
    await requestCover();

    const snapshot = await getDoc(
      doc(ana.firestore, 'coverRequests', coverRequestId),
    );

    expect(snapshot.get('status')).toBe('open');
    expect(JSON.stringify(snapshot.data())).not.toContain(assignee.id);
  });

  test('each recipient gets one push, also when listed twice or the call is repeated', async () => {
    await requestCover([ana, ana, ben]);

    expect(await requestCover([ana, ana, ben])).toBe('ok');

    const expected = [{ type: 'cover_request', targetId: coverRequestId }];
    expect(await readPushes(ana)).toEqual(expected);
    expect(await readPushes(ben)).toEqual(expected);
  });

  test('a shift has one open request at a time', async () => {
    await requestCover();

    expect(await requestCover([ana], randomUUID())).toBe(
      'cover_already_requested',
    );
  });

  test('a shift that has ended is refused', async () => {
    await updateDocument('shifts', shift.id, { date: PAST_DATE });

    expect(await requestCover()).toBe('shift_closed');
  });

  test("another company's user is no recipient", async () => {
    const foreignUser = await createUser(await createCompany());

    expect(await requestCover([ana, foreignUser])).toBe('not_found');
  });
});

describe('withdrawing', () => {
  test.each(['planned', 'assigned'] as const)(
    'restores the shift status %s',
    async status => {
      await updateDocument('shifts', shift.id, { status });
      await requestCover();

      await withdrawRequest();

      expect((await readRequest()).status).toBe('withdrawn');
      expect(await readShift()).toMatchObject({ status, userId: assignee.id });
    },
  );

  test('can be repeated', async () => {
    await requestCover();
    await withdrawRequest();

    expect(await withdrawRequest()).toBe('ok');
  });

  test('a filled request is refused', async () => {
    await requestCover();
    await acceptRequest(ana);

    expect(await withdrawRequest()).toBe('already_covered');
  });

  test('follows from a direct assignment', async () => {
    await requestCover();

    await team.office.call('assignShift', {
      shiftId: shift.id,
      userId: ben.id,
    });

    expect((await readRequest()).status).toBe('withdrawn');
  });
});

test('20 simultaneous Accepts give exactly one winner', async () => {
  const recipients = await Promise.all(
    Array.from({ length: 20 }, () => createMember(team.company)),
  );
  await requestCover(recipients);

  const outcomes = await Promise.all(recipients.map(acceptRequest));

  const winner = recipients[outcomes.indexOf('ok')];
  expect(outcomes.sort()).toEqual([...Array(19).fill('already_covered'), 'ok']);
  expect((await readShift()).userId).toBe(winner.id);
  expect((await readRequest()).acceptedBy).toBe(winner.id);
});

describe('an open request', () => {
  beforeEach(() => requestCover());

  test('gives the shift to the first who accepts', async () => {
    await acceptRequest(ana);

    expect(await acceptRequest(ben)).toBe('already_covered');
    expect(await readRequest()).toMatchObject({
      status: 'filled',
      acceptedBy: ana.id,
    });
    expect(await readShift()).toMatchObject({
      status: 'assigned',
      userId: ana.id,
    });
  });

  test('lets the winner repeat the Accept, with one audit event for the shift', async () => {
    await acceptRequest(ana);

    expect(await acceptRequest(ana)).toBe('ok');
    expect(
      await readDocuments('auditEvents', {
        recordId: shift.id,
        action: 'acceptCoverRequest',
      }),
    ).toMatchObject([
      { before: { userId: assignee.id }, after: { userId: ana.id } },
    ]);
  });

  test('refuses an acceptor whose own shift overlaps', async () => {
    await createShift(ana, team.site, { date: FUTURE_DATE, start: '11:00' });

    expect(await acceptRequest(ana)).toBe('shift_overlap');
  });

  test('refuses an acceptor who is absent', async () => {
    await createAbsence(ana, { status: 'approved' });

    expect(await acceptRequest(ana)).toBe('assignee_absent');
  });

  test.each([
    ['it is withdrawn', withdrawRequest],
    [
      'its shift has ended',
      () =>
        updateDocument('coverRequests', coverRequestId, { date: PAST_DATE }),
    ],
    [
      'its shift is cancelled',
      () => updateDocument('shifts', shift.id, { status: 'cancelled' }),
    ],
  ])('is closed once %s', async (_, closeRequest) => {
    await closeRequest();

    expect(await acceptRequest(ana)).toBe('cover_closed');
  });

  test('lists each decliner once and stays open after the last', async () => {
    await declineRequest(ana);
    await declineRequest(ana);
    await declineRequest(ben);

    expect(await readRequest()).toMatchObject({
      status: 'open',
      declinedBy: [ana.id, ben.id],
    });
  });

  test('can be accepted after declining', async () => {
    await declineRequest(ana);

    await acceptRequest(ana);

    expect(await readRequest()).toMatchObject({
      acceptedBy: ana.id,
      declinedBy: [],
    });
  });
});
