import { waitForStoredCache } from '../support/clock-flows';
import { readDocuments } from '../support/database';
import { unlock } from '../support/flows';
import {
  launchAtSiteDetail,
  openSiteDetail,
  pressTask,
} from '../support/site-flows';
import { restartApp } from '../support/test-app';
import { waitUntil } from '../support/wait-until';

test('a special request has a badge and comes first in its room', async () => {
  const { app } = await launchAtSiteDetail();

  expect(await app.findByText('Special request')).toBeOnTheScreen();
  const [firstTask, secondTask] = app.getAllByRole('checkbox');
  expect(firstTask).toHaveAccessibleName('Wipe the fridge, Special request');
  expect(secondTask).toHaveAccessibleName('Descale the sink');
});

test('a tick made without network survives a restart and then reaches the server', async () => {
  const { app, account, shift } = await launchAtSiteDetail();
  await waitForStoredCache(app);
  app.device.goOffline();

  await pressTask(app, /Wipe the fridge/);
  const restartedApp = await restartApp(app);
  await unlock(restartedApp);
  await openSiteDetail(restartedApp);

  expect(
    await restartedApp.findByRole('checkbox', { name: /Wipe the fridge/ }),
  ).toBeChecked();
  expect(restartedApp.getByText('1 of 2 tasks')).toBeOnTheScreen();

  restartedApp.device.goOnline();

  await waitUntil(async () =>
    expect(
      await readDocuments('taskChecks', { userId: account.id }),
    ).toMatchObject([
      { shiftId: shift.id, taskId: 'fridge', doneAt: expect.any(Number) },
    ]),
  );
});
