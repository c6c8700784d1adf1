import { waitForEmptyQueue } from '../support/clock-flows';
import { readDocuments, storeDocument } from '../support/database';
import { createCompany, createUser } from '../support/factories';
import { openTab, pressButton } from '../support/flows';
import {
  countTaps,
  launchOnFixedDate,
  pickValue,
  TODAY,
} from '../support/timesheet-flows';
import { waitUntil } from '../support/wait-until';

async function launchEmployeeApp() {
  const company = await createCompany();
  const account = await createUser(company, { annualVacationDays: 30 });
  const app = await launchOnFixedDate(account);
  return { app, account, company };
}

async function openLeaveWithRequest() {
  const { app, account } = await launchEmployeeApp();
  await storeDocument('absences', {
    companyId: account.companyId,
    userId: account.id,
    type: 'vacation',
    from: '2025-11-17',
    to: '2025-11-18',
    status: 'requested',
    revision: 1,
    recordedAt: 0,
  });
  await openTab(app, 'Me');
  await pressButton(app, 'Leave, 1 requested');
  return { app, account };
}

async function openSickNoteForm() {
  const fixtures = await launchEmployeeApp();
  await openTab(fixtures.app, 'Me');
  await fixtures.app.findByText('of 30 days left');
  await pressButton(fixtures.app, 'Sick note');
  return fixtures;
}

function waitForAbsence(account, expected: object) {
  return waitUntil(async () =>
    expect(
      await readDocuments('absences', { userId: account.id }),
    ).toMatchObject([expected]),
  );
}

describe('a sick note', () => {
  test('for today takes three taps and reads "Reported"', async () => {
    const { app, account } = await launchEmployeeApp();

    const tapCount = await countTaps(async () => {
      await openTab(app, 'Me');
      await pressButton(app, 'Sick note');
      await pressButton(app, 'Send to the office');
    });

    expect(tapCount).toBe(3);
    expect(await app.findByText('Reported')).toBeOnTheScreen();
    await waitForAbsence(account, {
      type: 'sick',
      from: TODAY,
      to: TODAY,
      status: 'requested',
    });
  });

  test('that is unsent says so and offers to call the office', async () => {
    const { app, company } = await openSickNoteForm();
    app.device.goOffline();

    await pressButton(app, 'Send to the office');
    await pressButton(app, 'Call the office');

    expect(app.getByText('Sick note not sent yet')).toBeOnTheScreen();
    expect(app.queryAllByText('Reported').length).toBe(0);
    expect(app.device.system.dialedNumbers).toEqual([
      company.officePhoneNumber,
    ]);
  });

  test('delivers the photo of the certificate', async () => {
    const { app, account } = await openSickNoteForm();
    await pressButton(app, /Add photo/);
    await pressButton(app, 'Take photo');
    await app.findByRole('button', { name: 'Remove photo 1' });

    await pressButton(app, 'Send to the office');

    await waitForAbsence(account, {
      attachmentPath: expect.stringContaining(`/users/${account.id}/photos/`),
    });
    await waitForEmptyQueue(app);
  });

  test('that starts four days back is refused', async () => {
    const { app } = await openSickNoteForm();
    await pickValue(app, 'First day', '2025-11-08');

    await pressButton(app, 'Send to the office');

    expect(await app.findByText(/at most 3 days back/)).toBeOnTheScreen();
  });
});

describe('a vacation request', () => {
  test('for next month takes seven taps', async () => {
    const { app, account } = await launchEmployeeApp();

    const tapCount = await countTaps(async () => {
      await openTab(app, 'Me');
      await pressButton(app, 'Leave');
      await pressButton(app, 'Request leave');
      await pressButton(app, 'Next month');
      await pressButton(app, 'Monday, 8 December');
      await pressButton(app, 'Friday, 12 December');
      await pressButton(app, 'Send to the office');
    });

    expect(tapCount).toBe(7);
    await waitForAbsence(account, {
      type: 'vacation',
      from: '2025-12-08',
      to: '2025-12-12',
    });
  });

  test('shows its working days and the balance of both years before it is sent', async () => {
    const { app } = await openLeaveWithRequest();
    await pressButton(app, 'Request leave');

    await pickValue(app, 'First day', '2025-12-29');
    await pickValue(app, 'Last day', '2026-01-02');

    expect(await app.findByText('4 working days')).toBeOnTheScreen();
    expect(
      await app.findByText('Days left for 2025 after this: 25'),
    ).toBeOnTheScreen();
    expect(
      await app.findByText('Days left for 2026 after this: 29'),
    ).toBeOnTheScreen();
  });

  test('turns the calendar to the month of a first day chosen in its field', async () => {
    const { app } = await openLeaveWithRequest();
    await pressButton(app, 'Request leave');

    await pickValue(app, 'First day', '2026-03-09');

    expect(await app.findByText('March 2026')).toBeOnTheScreen();
  });

  test('marks the days of an earlier request in the calendar', async () => {
    const { app } = await openLeaveWithRequest();

    await pressButton(app, 'Request leave');

    expect(
      await app.findAllByRole('button', { name: /November, Leave$/ }),
    ).toHaveLength(2);
  });

  test('that overlaps another is refused', async () => {
    const { app } = await openLeaveWithRequest();
    await pressButton(app, 'Request leave');
    await pressButton(app, /^Tuesday, 18 November/);

    await pressButton(app, 'Send to the office');

    expect(
      await app.findByText('There is already an entry for these days.'),
    ).toBeOnTheScreen();
  });

  test('can be withdrawn before the decision', async () => {
    const { app, account } = await openLeaveWithRequest();

    await pressButton(app, /^Withdraw: /);
    await pressButton(app, 'Withdraw');

    expect(await app.findByText('Withdrawn')).toBeOnTheScreen();
    await waitForAbsence(account, { status: 'withdrawn' });
  });
});
