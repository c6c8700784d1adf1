import { fireEvent } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time/units';
import { getCachedMediaPath } from '../../src/redux/media/media-paths';
import {
  createOfficeThread,
  openThread,
  readMessages,
  sendText,
} from '../support/chat';
import { readDocument, updateDocument } from '../support/database';
import {
  createCompany,
  createEmployeeWithShift,
  createTimeEntry,
  createUser,
} from '../support/factories';
import {
  choosePin,
  enterPin,
  launchSignedInApp,
  pressButton,
  signIn,
  TEST_PIN,
  unlock,
} from '../support/flows';
import {
  chooseOption,
  confirmSignOut,
  openSettings,
  requestSignOut,
  spendTimeInBackground,
} from '../support/settings';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

async function launchWithNewAccount() {
  const account = await createUser(await createCompany());
  return { account, app: await launchSignedInApp(account) };
}

async function waitForUserFields(account, expectedFields) {
  await waitUntil(async () =>
    expect(await readDocument('users', account.id)).toMatchObject(
      expectedFields,
    ),
  );
}

it('applies the language at once and stores it for pushes', async () => {
  const { account, app } = await launchWithNewAccount();
  await openSettings(app);

  await pressButton(app, 'Language, English');
  await chooseOption(app, 'Deutsch');

  await app.findByRole('button', { name: 'Sprache, Deutsch' });
  await waitForUserFields(account, { language: 'de' });
});

it('keeps the theme and the reminders switch across a restart', async () => {
  const { app } = await launchWithNewAccount();
  await openSettings(app);
  await pressButton(app, 'Appearance, Same as phone');
  await chooseOption(app, 'Dark');
  fireEvent(
    await app.findByRole('switch', { name: 'Reminders' }),
    'valueChange',
    false,
  );
  await waitUntil(() =>
    /areRemindersEnabled\W+false/.test(
      app.device.storage.getItem('persist:settings'),
    ),
  );

  const restartedApp = await restartApp(app);
  await unlock(restartedApp);
  await openSettings(restartedApp);

  await restartedApp.findByRole('button', { name: 'Appearance, Dark' });
  expect(
    restartedApp.getByRole('switch', { name: 'Reminders' }),
  ).not.toBeChecked();
});

it('turns face unlock on and off', async () => {
  const { account, app } = await launchWithNewAccount();
  app.device.biometrics.availableType = 'face';
  await openSettings(app);
  const faceSwitch = await app.findByRole('switch', { name: 'Face unlock' });

  fireEvent(faceSwitch, 'valueChange', true);
  await waitForUserFields(account, { faceUnlock: true });
  fireEvent(faceSwitch, 'valueChange', false);

  await waitForUserFields(account, { faceUnlock: false });
  expect(faceSwitch).not.toBeChecked();
});

describe('the PIN change', () => {
  async function launchPinChange() {
    const { app } = await launchWithNewAccount();
    await openSettings(app);
    await pressButton(app, 'Change PIN');
    await app.findByText('Enter your current PIN');
    return app;
  }

  it('replaces the previous PIN', async () => {
    const app = await launchPinChange();
    await enterPin(app, TEST_PIN);
    await choosePin(app, '2580');
    await app.findByText('Your new PIN is set.');

    spendTimeInBackground(app, 5 * MINUTE_MS);
    await app.findByText('Enter your PIN');
    await enterPin(app, TEST_PIN);

    await app.findByText('Wrong PIN. 4 attempts left.');
    await unlock(app, '2580');
  });

  it('requires the password after five wrong current PINs', async () => {
    const app = await launchPinChange();

    await enterPin(app, '0000'.repeat(5));

    expect(await app.findByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('removes the cache, the downloaded files, the PIN and the push token', async () => {
    const { account } = await createEmployeeWithShift();
    const app = await launchSignedInApp(account);
    const { files, push, secureStorage, storage } = app.device;
    const readStorage = () =>
      storage
        .getAllKeys()
        .map(key => storage.getItem(key))
        .join();
    await waitUntil(() => readStorage().includes('Town Hall'));
    await files.writeFile(getCachedMediaPath('payslip.pdf'), new Uint8Array(1));
    await updateDocument('users', account.id, {
      pushToken: await push.register(),
    });

    await requestSignOut(app);
    await confirmSignOut(app);

    await waitUntil(() => {
      expect(readStorage()).not.toContain('Town Hall');
      expect(files.getAllPaths()).toEqual([]);
      expect([...secureStorage.values.keys()]).toEqual([]);
      expect(push.isRegistered).toBe(false);
    });
    await waitForUserFields(account, { pushToken: null });
  });

  it('remembers the company code and the username, but not the password', async () => {
    const { account, app } = await launchWithNewAccount();

    await requestSignOut(app);
    await confirmSignOut(app);

    const { companyCode, username } = account.credentials;
    expect(app.getByLabelText('Company code')).toHaveDisplayValue(companyCode);
    expect(app.getByLabelText('Username')).toHaveDisplayValue(username);
    expect(app.getByLabelText('Password')).toHaveDisplayValue('');
  });

  it('warns about a running entry', async () => {
    const { account, shift } = await createEmployeeWithShift();
    await createTimeEntry(shift, { status: 'running', clockIn: Date.now() });
    const app = await launchSignedInApp(account);

    await requestSignOut(app);

    expect(
      await app.findByText(/Your working time is still running/),
    ).toBeOnTheScreen();
  });

  it('warns about an unsent item, and sends it after the next sign-in', async () => {
    const { account, app } = await launchWithNewAccount();
    const thread = await createOfficeThread(account);
    await openThread(app, 'Office');
    app.device.goOffline();
    await sendText(app, 'See you tomorrow');
    await pressButton(app, 'Back');

    await requestSignOut(app);
    await app.findByText(/^1 item has not been sent/);
    await confirmSignOut(app);
    app.device.goOnline();
    await signIn(app, account);

    await waitUntil(async () =>
      expect(await readMessages(thread)).toMatchObject([
        { text: 'See you tomorrow' },
      ]),
    );
  });
});
