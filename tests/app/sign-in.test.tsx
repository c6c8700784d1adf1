import { createCompany, createUser } from '../support/factories';
import {
  choosePin,
  enterPin,
  fillField,
  pressButton,
  submitCredentials,
  unlock,
} from '../support/flows';
import { chooseOption } from '../support/settings';
import { launchApp, restartApp } from '../support/test-app';
import { createTestDevice } from '../support/test-device';

async function launchWithAccount(userFields = {}) {
  const { credentials } = await createUser(await createCompany(), userFields);
  return { credentials, app: launchApp(await createTestDevice()) };
}

it('shows an error and sets no lock if the password is refused', async () => {
  const { app, credentials } = await launchWithAccount();

  await submitCredentials(app, { ...credentials, password: 'wrong' });

  await app.findByText(/username or password is not right/);
  expect(app.getByLabelText('Username')).toHaveDisplayValue(
    credentials.username,
  );
  expect([...app.device.secureStorage.values.keys()]).toEqual([]);
  const restartedApp = await restartApp(app);
  await restartedApp.findByText('Sign in with the details from your employer.');
});

it('tells a deactivated user to ask the office', async () => {
  const { app, credentials } = await launchWithAccount({ isActive: false });

  await submitCredentials(app, credentials);

  expect(await app.findByText(/account is switched off/)).toBeOnTheScreen();
});

it('marks each blank field', async () => {
  const app = launchApp(await createTestDevice());
  await fillField(app, 'Company code', 'CLEAN');
  await fillField(app, 'Username', '  ');

  await pressButton(app, 'Sign in');

  expect(await app.findAllByText('Please fill this in.')).toHaveLength(2);
});

it('says that sign-in needs the network', async () => {
  const { app, credentials } = await launchWithAccount();
  app.device.goOffline();
  await app.findByText('You need internet to sign in.');

  await submitCredentials(app, credentials);

  expect(await app.findByText(/^No connection/)).toBeOnTheScreen();
});

it('offers 14 languages before sign-in and applies the choice', async () => {
  const app = launchApp(await createTestDevice());
  await pressButton(app, 'Language, English');
  expect(await app.findAllByRole('radio')).toHaveLength(14);

  await chooseOption(app, 'Deutsch');

  expect(await app.findByLabelText('Firmencode')).toBeOnTheScreen();
});

describe('the PIN set-up', () => {
  async function launchPinSetup() {
    const { app, credentials } = await launchWithAccount();
    await submitCredentials(app, credentials);
    await app.findByText('Choose a PIN');
    return app;
  }

  it('refuses fewer than four digits', async () => {
    const app = await launchPinSetup();

    await enterPin(app, '123');

    await app.findByLabelText('Digits entered: 3');
    expect(app.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('starts again if the repetition differs', async () => {
    const app = await launchPinSetup();
    await enterPin(app, '1234');
    await pressButton(app, 'Continue');
    await app.findByText('Repeat your PIN');

    await enterPin(app, '1235');

    await app.findByText('The PINs did not match.');
    expect(app.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('stores a PIN of six digits', async () => {
    const app = await launchPinSetup();
    await choosePin(app, '081547');
    await app.findByRole('tab', { name: /^Today/ });

    const restartedApp = await restartApp(app);
    await unlock(restartedApp, '081547');

    expect(
      await restartedApp.findByRole('tab', { name: /^Today/ }),
    ).toBeOnTheScreen();
  });

  it('cannot be skipped by a restart', async () => {
    const restartedApp = await restartApp(await launchPinSetup());

    expect(await restartedApp.findByLabelText('Password')).toBeOnTheScreen();
  });
});
