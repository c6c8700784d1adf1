import { createCompany, createUser } from '../support/factories';
import { enterPin, launchSignedInApp, signIn, unlock } from '../support/flows';
import { restartApp } from '../support/test-app';

const WRONG_PIN = '0000';

async function launchLockedApp() {
  const account = await createUser(await createCompany());
  return { account, app: await restartApp(await launchSignedInApp(account)) };
}

it('requires the password after five wrong PINs', async () => {
  const { account, app } = await launchLockedApp();

  await enterPin(app, WRONG_PIN.repeat(5));

  await app.findByText(/The PIN was wrong too often/);
  expect(app.queryByText('Enter your PIN')).toBeNull();
  expect(app.queryByRole('tab')).toBeNull();
  await signIn(app, account);
});

it('still accepts the right PIN after four wrong ones', async () => {
  const { app } = await launchLockedApp();
  await enterPin(app, WRONG_PIN.repeat(4));
  await app.findByText('Wrong PIN. 1 attempt left.');

  await unlock(app);

  expect(await app.findByRole('tab', { name: /^Today/ })).toBeOnTheScreen();
});

it('keeps the lockout across a restart', async () => {
  const { app } = await launchLockedApp();
  await enterPin(app, WRONG_PIN.repeat(5));
  await app.findByLabelText('Password');

  const restartedApp = await restartApp(app);

  expect(await restartedApp.findByLabelText('Password')).toBeOnTheScreen();
});
