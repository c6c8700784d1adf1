import { version } from '../../package.json';
import { createCompany, createUser } from '../support/factories';
import { launchSignedInApp } from '../support/flows';
import { openSettings } from '../support/settings';

it('shows the version and the build number in Settings', async () => {
  const app = await launchSignedInApp(await createUser(await createCompany()));

  await openSettings(app);

  expect(
    await app.findByText(
      `Version ${version} (${app.device.appInfo.buildNumber})`,
    ),
  ).toBeOnTheScreen();
});
