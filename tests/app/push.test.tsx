import { act } from '@testing-library/react-native';
import { createFormats } from '../../src/i18n/formats';
import {
  type PushMessage,
  pushMessageSchema,
} from '../../src/domain/push-message';
import { addDays } from '../../src/domain/time/calendar-date';
import {
  createCoverTeam,
  launchMorningApp,
  storeCoverRequest,
  storeSickNote,
  TODAY,
  TOMORROW,
} from '../support/cover';
import { readDocument, storeDocument } from '../support/database';
import {
  type Account,
  createCompany,
  createShift,
  createTimeEntry,
  createUser,
} from '../support/factories';
import {
  launchSignedInApp,
  pressButton,
  signIn,
  unlock,
} from '../support/flows';
import { killApp, launchApp, type TestApp } from '../support/test-app';
import { createTestDevice } from '../support/test-device';
import { waitUntil } from '../support/wait-until';

type Team = Awaited<ReturnType<typeof createCoverTeam>>;

const COVER_HINT = 'Whoever accepts first gets the shift.';

async function expectStoredToken(app: TestApp, account: Account) {
  await waitUntil(async () =>
    expect((await readDocument('users', account.id)).pushToken).toBe(
      app.device.push.token,
    ),
  );
}

async function launchWithoutPermission(account: Account) {
  const device = await createTestDevice();
  device.push.isPermissionGranted = false;
  const app = launchApp(device);
  await signIn(app, account);
  return app;
}

async function createCoverPush(team: Team): Promise<PushMessage> {
  const request = await storeCoverRequest(team, [team.elif]);
  return {
    type: 'cover_request',
    targetId: request.id,
    recipientId: team.elif.id,
  };
}

describe('registration', () => {
  it('stores the token after sign-in', async () => {
    const account = await createUser(await createCompany());

    const app = await launchSignedInApp(account);

    await expectStoredToken(app, account);
  });

  it('still shows cover requests if it fails', async () => {
    const team = await createCoverTeam();
    await storeCoverRequest(team, [team.elif]);

    const app = await launchWithoutPermission(team.elif);

    await pressButton(app, /^Can you step in/);
    expect(await app.findByText(COVER_HINT)).toBeOnTheScreen();
  });

  it('is repeated on reconnect after a failure', async () => {
    const account = await createUser(await createCompany());
    const app = await launchWithoutPermission(account);
    act(() => app.device.goOffline());
    app.device.push.isPermissionGranted = true;

    act(() => app.device.goOnline());

    await expectStoredToken(app, account);
  });

  it('picks up a permission granted in the system settings', async () => {
    const account = await createUser(await createCompany());
    const app = await launchWithoutPermission(account);
    act(() => app.device.lifecycle.setState('background'));
    app.device.push.isPermissionGranted = true;

    act(() => app.device.lifecycle.setState('foreground'));

    await expectStoredToken(app, account);
  });
});

describe('a push in the foreground', () => {
  it('shows a toast', async () => {
    const team = await createCoverTeam();
    const app = await launchMorningApp(team.elif);
    const message = await createCoverPush(team);

    act(() => app.device.push.deliver(message));

    expect(app.getByText('Can you cover a shift?')).toBeOnTheScreen();
  });

  it('shows nothing if it is for another user', async () => {
    const team = await createCoverTeam();
    const app = await launchMorningApp(team.marek);
    const message = await createCoverPush(team);

    act(() => app.device.push.deliver(message));

    expect(app.queryByText('Can you cover a shift?')).toBeNull();
  });
});

describe('a tap', () => {
  const pastDate = addDays(TODAY, -3);
  const cases: Record<
    PushMessage['type'],
    {
      createTarget(team: Team): Promise<{ id: string }>;
      expectedText: string | RegExp;
    }
  > = {
    cover_request: {
      createTarget: team => storeCoverRequest(team, [team.office]),
      expectedText: COVER_HINT,
    },
    chat_message: {
      createTarget: ({ office }) =>
        storeDocument('chatThreads', {
          companyId: office.companyId,
          kind: 'team',
          title: 'Night team',
          memberIds: [office.id],
        }),
      expectedText: 'Night team',
    },
    important_note: {
      createTarget: ({ office, site }) =>
        createShift(office, site, {
          date: TOMORROW,
          importantNote: 'Key at reception',
        }),
      expectedText: 'Key at reception',
    },
    shift_assigned: {
      createTarget: ({ office, site }) =>
        createShift(office, site, { date: addDays(TODAY, 40) }),
      expectedText: 'No tasks for this day',
    },
    time_entry_decision: {
      createTarget: async ({ office, site }) =>
        createTimeEntry(await createShift(office, site, { date: pastDate })),
      expectedText: createFormats('en').formatLongDate(pastDate),
    },
    absence_decision: {
      createTarget: ({ office }) => storeSickNote(office, TOMORROW),
      expectedText: 'My sick notes',
    },
    order_decision: {
      createTarget: async () => ({ id: 'order' }),
      expectedText: 'No orders yet',
    },
    report_decision: {
      createTarget: ({ office, site }) =>
        storeDocument('reports', {
          companyId: office.companyId,
          userId: office.id,
          siteId: site.id,
          kind: 'defect',
          text: 'Broken cable',
          photoPaths: [],
          status: 'seen',
          takenAt: Date.now(),
          revision: 1,
          recordedAt: Date.now(),
        }),
      expectedText: 'Broken cable',
    },
    sick_note: {
      createTarget: ({ eleni }) => storeSickNote(eleni, TOMORROW),
      expectedText: 'Request cover',
    },
  };

  // Only an office user can receive every type.
  it.each(pushMessageSchema.shape.type.options)(
    'opens the screen of %s',
    async type => {
      const team = await createCoverTeam();
      const { id: targetId } = await cases[type].createTarget(team);
      const app = await launchMorningApp(team.office);

      act(() =>
        app.device.push.open({ type, targetId, recipientId: team.office.id }),
      );

      expect(await app.findByText(cases[type].expectedText)).toBeOnTheScreen();
    },
  );

  it('opens its screen after a cold start only once the app is unlocked', async () => {
    const team = await createCoverTeam();
    const message = await createCoverPush(team);
    const firstApp = await launchMorningApp(team.elif);
    await killApp(firstApp);

    firstApp.device.push.open(message);
    const app = launchApp(firstApp.device);

    await app.findByText('Enter your PIN');
    expect(
      app.queryByText('Cover', { includeHiddenElements: true }),
    ).toBeNull();
    await unlock(app);
    expect(await app.findByText(COVER_HINT)).toBeOnTheScreen();
  });

  it('opens nothing if the push is for another user', async () => {
    const team = await createCoverTeam();
    const app = await launchMorningApp(team.marek);

    act(() =>
      app.device.push.open({
        type: 'order_decision',
        targetId: 'order',
        recipientId: team.elif.id,
      }),
    );

    expect(app.queryByText('Orders')).toBeNull();
    expect(app.getByRole('tab', { name: /^Today/ })).toBeOnTheScreen();
  });
});
