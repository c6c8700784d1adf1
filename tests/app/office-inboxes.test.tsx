import { waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { BackendError } from '../../src/services/backend/backend-error';
import {
  createAbsence,
  createOrder,
  createReport,
} from '../functions/support/records';
import { readDocument, updateDocument } from '../support/database';
import { createShift, createUser } from '../support/factories';
import {
  fillField,
  launchSignedInApp,
  pressButton,
  signIn,
} from '../support/flows';
import {
  createOfficeCompany,
  launchAtInbox,
  selectInbox,
} from '../support/office-inbox';
import { recordDamage, waitForReport } from '../support/site-flows';
import { launchApp } from '../support/test-app';
import { createTestDevice } from '../support/test-device';

describe('leave', () => {
  // Monday to Friday, without a public holiday.
  const WEEK = { from: '2041-02-04', to: '2041-02-08' };

  test('a request shows its working days, the balance after it and who else is away', async () => {
    const { company, office, employee } = await createOfficeCompany({
      annualVacationDays: 30,
    });
    const colleague = await createUser(company, { displayName: 'Marek Nowak' });
    await createAbsence(employee, WEEK);
    await createAbsence(colleague, {
      from: '2041-02-08',
      to: '2041-02-12',
      status: 'approved',
    });

    const app = await launchAtInbox(office, 'Absences');

    expect(await app.findByText('5 working days')).toBeOnTheScreen();
    expect(
      await app.findByText('Days left for 2041 after this: 25'),
    ).toBeOnTheScreen();
    expect(await app.findByText(/^Marek Nowak · 8/)).toBeOnTheScreen();
  });

  test('a request above the entitlement shows the days over the limit', async () => {
    const { office, employee } = await createOfficeCompany({
      annualVacationDays: 2,
    });
    await createAbsence(employee, WEEK);

    const app = await launchAtInbox(office, 'Absences');

    expect(
      await app.findByText('Days over the limit for 2041: 3'),
    ).toBeOnTheScreen();
  });

  test('a sick note leads to the shifts that it affects', async () => {
    const { office, employee, site } = await createOfficeCompany();
    await createShift(employee, site, { date: WEEK.from });
    await createAbsence(employee, { ...WEEK, type: 'sick' });
    const app = await launchAtInbox(office, 'Absences');

    await pressButton(app, 'Affected shifts');

    expect(await app.findByText(/Town Hall/)).toBeOnTheScreen();
  });
});

describe('orders', () => {
  test('an order is approved, then marked as delivered', async () => {
    const { office, employee } = await createOfficeCompany();
    const { id } = await createOrder(employee);
    const app = await launchAtInbox(office, 'Orders');

    await pressButton(app, 'Approve');
    await pressButton(app, 'Delivered');

    await app.findByText('All done');
    expect((await readDocument('orders', id)).status).toBe('delivered');
  });

  test('Reject needs a comment', async () => {
    const { office, employee } = await createOfficeCompany();
    const { id } = await createOrder(employee);
    const app = await launchAtInbox(office, 'Orders');
    await pressButton(app, 'Reject');
    await fillField(app, 'Comment', '  ');
    await pressButton(app, 'Reject');
    await app.findByText('Please give a reason.');

    await fillField(app, 'Comment', 'Still in stock');
    await pressButton(app, 'Reject');

    await app.findByText('All done');
    expect(await readDocument('orders', id)).toMatchObject({
      status: 'rejected',
      officeComment: 'Still in stock',
    });
  });

  test('a closed sheet reopens with its comment', async () => {
    const { office, employee } = await createOfficeCompany();
    await createOrder(employee);
    const app = await launchAtInbox(office, 'Orders');
    await pressButton(app, 'Reject');
    await fillField(app, 'Comment', 'Still in stock');

    await pressButton(app, 'Close');
    await waitFor(() =>
      expect(app.queryAllByLabelText('Comment').length).toBe(0),
    );
    await pressButton(app, 'Reject');

    expect(await app.findByDisplayValue('Still in stock')).toBeOnTheScreen();
  });
});

describe('reports', () => {
  test('a report is approved, then marked as done', async () => {
    const { office, employee } = await createOfficeCompany();
    const { id } = await createReport(employee);
    const app = await launchAtInbox(office, 'Reports');

    await pressButton(app, 'Approve');
    await pressButton(app, 'Done');

    await app.findByText('All done');
    expect((await readDocument('reports', id)).status).toBe('resolved');
  });

  test('the office downloads the stamped photo that an employee uploaded', async () => {
    const { office, employee, site } = await createOfficeCompany();
    await createShift(employee, site, { start: '00:00', end: '23:59' });
    await recordDamage(await launchSignedInApp(employee));
    await waitForReport(employee, { kind: 'damage' });

    const app = await launchAtInbox(office, 'Reports');

    const thumbnail = await app.findByRole('button', { name: 'Photo 1 of 1' });
    const { props } = await waitFor(() => thumbnail.findByType(Image));
    const { files } = app.device;
    const bytes = await files.readFile(files.getPathOfUri(props.source.uri));
    expect(Buffer.from(bytes).toString('latin1')).toMatch(
      /\d\d\.\d\d\.\d{4} \d\d:\d\d/,
    );
  });

  test('the open sheet says so when a colleague decides first', async () => {
    const { office, employee } = await createOfficeCompany();
    const { id } = await createReport(employee);
    const app = await launchAtInbox(office, 'Reports');
    await pressButton(app, 'Reject');
    await fillField(app, 'Comment', 'Not our device');

    await updateDocument('reports', id, { status: 'seen' });

    expect(
      await app.findByText('This has already been decided.'),
    ).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Reject' })).toBeDisabled();
  });
});

test('the counts include undecided records only, and no before or after photos', async () => {
  const { office, employee } = await createOfficeCompany();
  await Promise.all([
    createAbsence(employee),
    createOrder(employee),
    createOrder(employee),
    createOrder(employee, { status: 'approved' }),
    createReport(employee),
    createReport(employee, { kind: 'before' }),
    createReport(employee, { kind: 'after' }),
  ]);

  const app = await launchAtInbox(office, 'Orders');

  expect(await app.findByRole('tab', { name: 'Office, 4' })).toBeOnTheScreen();
  for (const name of ['Times', 'Absences 1', 'Orders 2', 'Reports 1']) {
    expect(app.getByRole('radio', { name })).toBeOnTheScreen();
  }
});

test('an own record has no buttons while another office user is active', async () => {
  const { company, office } = await createOfficeCompany();
  await createUser(company, { role: 'office' });
  await createOrder(office);

  const app = await launchAtInbox(office, 'Orders');

  expect(
    await app.findByText(/Someone else in the office decides/),
  ).toBeOnTheScreen();
  expect(app.queryAllByText('Approve').length).toBe(0);
});

test('offline, the cards stay and their decisions are disabled', async () => {
  const { office, employee } = await createOfficeCompany();
  await createOrder(employee);
  const app = await launchAtInbox(office, 'Orders');
  await app.findByText('Soap');

  app.device.goOffline();

  expect(
    await app.findByText(/^No internet\. You can decide/),
  ).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('offline, an inbox that was never loaded is not shown as empty', async () => {
  const { office } = await createOfficeCompany();
  const app = await launchAtInbox(office, 'Times');
  await app.findByText('All done');

  app.device.goOffline();
  await selectInbox(app, 'Orders');

  await app.findAllByText('No internet');
  expect(app.queryAllByText('All done').length).toBe(0);
});

test('an inbox whose listener failed loads after Try again', async () => {
  const { office, employee } = await createOfficeCompany();
  await createOrder(employee);
  const app = await launchAtInbox(office, 'Times');
  await app.findByText('All done');
  jest
    .spyOn(app.services.backend, 'subscribe')
    .mockImplementationOnce((_query, observer) => {
      queueMicrotask(() =>
        observer.onError(new BackendError('forbidden', 'simulated')),
      );
      return () => {};
    });
  await selectInbox(app, 'Orders');
  await app.findByText('That did not work');

  await pressButton(app, 'Try again');

  expect(await app.findByText('Soap')).toBeOnTheScreen();
});

test("an employee's app subscribes to no inbox", async () => {
  const { employee } = await createOfficeCompany();
  const app = launchApp(await createTestDevice());
  const subscribe = jest.spyOn(app.services.backend, 'subscribe');

  await signIn(app, employee);
  await app.findByText('No shifts today');

  const entryQueries = subscribe.mock.calls
    .map(([query]) => query)
    .filter(query => query.collection === 'timeEntries');
  expect(entryQueries.length).toBeGreaterThan(0);
  for (const query of entryQueries) {
    expect(query).toHaveProperty(
      'where',
      expect.arrayContaining([['userId', '==', employee.id]]),
    );
  }
});
