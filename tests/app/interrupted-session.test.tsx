import { deactivateUser, resetPassword } from '../../admin/operations/access';
import { MINUTE_MS } from '../../src/domain/time/units';
import { getAppStore } from '../../src/redux/store';
import {
  createOfficeThread,
  openThread,
  readMessages,
  sendText,
} from '../support/chat';
import { auth, firestore, readDocuments } from '../support/database';
import {
  createEmployeeWithShift,
  createUser,
  getInstantToday,
} from '../support/factories';
import {
  enterPin,
  launchSignedInApp,
  openTab,
  pressButton,
  signIn,
  submitCredentials,
  unlock,
} from '../support/flows';
import {
  confirmSignOut,
  requestSignOut,
  spendTimeInBackground,
} from '../support/settings';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

const adminContext = { auth, firestore };

/** Retries `operation`: the emulator can answer CANCELLED to a write that a disconnected listener watched. */
function runAdminOperation(operation) {
  return waitUntil(async () => {
    await operation();
  });
}

/** Leaves a running time entry and a message in the queue of an offline phone. */
async function launchWithTwoQueuedItems() {
  const { account, company } = await createEmployeeWithShift();
  const thread = await createOfficeThread(account);
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  await app.findByRole('button', { name: /^Start/ });
  await openThread(app, 'Office');
  app.device.goOffline();
  await sendText(app, 'I am on site');
  await pressButton(app, 'Back');
  await openTab(app, 'Today');
  app.device.clock.advanceTo(getInstantToday('08:10'));
  await pressButton(app, /^Start/);
  await pressButton(app, 'Got it');
  await app.findByText('2 items waiting to send');

  async function readStoredItems() {
    const entries = await readDocuments('timeEntries', {
      companyId: company.id,
    });
    return [...entries, ...(await readMessages(thread))];
  }

  async function expectBothItemsSentOnce() {
    await waitUntil(async () => {
      expect(await readStoredItems()).toMatchObject([
        { userId: account.id, status: 'running' },
        { senderId: account.id, text: 'I am on site' },
      ]);
      expect(getAppStore(app.services).getState().queue.records).toEqual([]);
    });
  }

  const adminAccount = {
    user: account,
    username: account.credentials.username,
  };
  return {
    app,
    account,
    adminAccount,
    company,
    readStoredItems,
    expectBothItemsSentOnce,
  };
}

describe('two queued items and five wrong PINs', () => {
  async function lockOutUser(app) {
    spendTimeInBackground(app, 5 * MINUTE_MS);
    await enterPin(app, '0000'.repeat(5));
    await app.findByLabelText('Password');
    app.device.goOnline();
  }

  it('sends both once after the next sign-in', async () => {
    const { app, account, expectBothItemsSentOnce } =
      await launchWithTwoQueuedItems();
    await lockOutUser(app);

    await signIn(app, account);

    await expectBothItemsSentOnce();
  });

  it('sends neither under another account, and keeps both for their owner', async () => {
    const { app, account, company, readStoredItems, expectBothItemsSentOnce } =
      await launchWithTwoQueuedItems();
    const colleague = await createUser(company, { displayName: 'Marek Nowak' });
    const colleagueThread = await createOfficeThread(colleague);
    await lockOutUser(app);

    await signIn(app, colleague);
    // The queue is sent in order, so a delivered message proves that nothing waits before it.
    await openThread(app, 'Office');
    await sendText(app, 'Hello');
    await waitUntil(
      async () => (await readMessages(colleagueThread)).length === 1,
    );
    expect(await readStoredItems()).toEqual([]);

    await pressButton(app, 'Back');
    await requestSignOut(app);
    await confirmSignOut(app);
    await signIn(app, account);
    await expectBothItemsSentOnce();
  });
});

it('asks for the new password after a reset, and then sends the queue', async () => {
  const { app, account, adminAccount, company, expectBothItemsSentOnce } =
    await launchWithTwoQueuedItems();
  const password = 'another-password';
  await runAdminOperation(() =>
    resetPassword(adminContext, company, adminAccount, password),
  );

  app.device.goOnline();
  await app.findByText(/^Your sign-in has expired/);
  await signIn(app, { credentials: { ...account.credentials, password } });

  await expectBothItemsSentOnce();
});

describe('a user who was deactivated while signed in', () => {
  async function launchDeactivatedApp() {
    const scenario = await launchWithTwoQueuedItems();
    await runAdminOperation(() =>
      deactivateUser(adminContext, scenario.adminAccount),
    );
    scenario.app.device.goOnline();
    await scenario.app.findByText(/^Your sign-in has expired/);
    return scenario;
  }

  it('cannot sign in, and sees the unsent times', async () => {
    const { app, account, readStoredItems } = await launchDeactivatedApp();

    await submitCredentials(app, account.credentials);

    await app.findByText(/account is switched off/);
    expect(app.getByText('Town Hall')).toBeOnTheScreen();
    expect(app.getByText(/^since 08:1\d$/)).toBeOnTheScreen();
    expect(await readStoredItems()).toEqual([]);
  });

  it('must enter the PIN after a restart before the unsent times show', async () => {
    const app = await restartApp((await launchDeactivatedApp()).app);
    await app.findByText('Enter your PIN');
    expect(app.queryByText('Times not sent yet')).toBeNull();

    await unlock(app);

    expect(await app.findByText('Times not sent yet')).toBeOnTheScreen();
  });

  it('can go on clocking only without network', async () => {
    const { app } = await launchDeactivatedApp();
    expect(app.queryByText('Continue without signing in')).toBeNull();

    app.device.goOffline();
    await pressButton(app, 'Continue without signing in');

    expect(await app.findByRole('button', { name: 'End' })).toBeOnTheScreen();
  });
});
