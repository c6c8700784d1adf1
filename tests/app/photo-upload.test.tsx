import { getUploadPath } from '../../src/redux/media/media-paths';
import {
  endShift,
  startFirstShift,
  waitForEmptyQueue,
  waitForEntry,
  waitForStoredCache,
} from '../support/clock-flows';
import { pressButton, unlock } from '../support/flows';
import {
  downloadPhotoAsText,
  launchAtSiteDetail,
  readReports,
  recordDamage,
  waitForReport,
} from '../support/site-flows';
import { restartApp } from '../support/test-app';

test('a stalled upload does not delay a clock-out', async () => {
  const { app, account } = await launchAtSiteDetail();
  await startFirstShift(app);
  app.device.media.uploadGate.close();
  await recordDamage(app);

  await endShift(app);

  await waitForEntry(account, { status: 'done' });
  expect(app.device.media.uploadedKeys).toEqual([]);
  expect(await app.findByText('Photo uploading')).toBeOnTheScreen();
});

test('20 photos queued offline survive a restart and arrive once each', async () => {
  const { app, account } = await launchAtSiteDetail();
  await waitForStoredCache(app);
  app.device.goOffline();
  await recordDamage(app, 10);
  await recordDamage(app, 10);

  const restartedApp = await restartApp(app);
  await unlock(restartedApp);
  await restartedApp.findByText('2 items waiting to send');
  restartedApp.device.goOnline();
  await waitForEmptyQueue(restartedApp);

  const photoKeys = (await readReports(account)).flatMap(
    report => report.photoPaths,
  );
  expect([...app.device.media.uploadedKeys].sort()).toEqual(photoKeys.sort());
  const contents = new Set();
  for (const key of photoKeys) {
    contents.add(await downloadPhotoAsText(restartedApp, key));
  }
  expect(contents.size).toBe(20);
});

test('a refused upload is marked failed, keeps its photo, and arrives after Retry', async () => {
  const { app, account } = await launchAtSiteDetail();
  app.device.media.uploadErrorReason = 'too_large';
  await recordDamage(app);
  const { photoPaths } = await waitForReport(account, { kind: 'damage' });

  await pressButton(app, 'Not sent');

  expect(await app.findByText('The photo is too large.')).toBeOnTheScreen();
  expect(
    await app.device.files.getFileInfo(getUploadPath(photoPaths[0])),
  ).not.toBeNull();

  app.device.media.uploadErrorReason = null;
  await pressButton(app, 'Try again');

  expect(await app.findByText('Sent')).toBeOnTheScreen();
  expect(app.device.media.uploadedKeys).toEqual(photoPaths);
});
