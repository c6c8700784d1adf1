import { signIn } from '../../dev/playwright/flows';
import type { PreviewPage } from '../../dev/playwright/preview-page';
import { launchBrowserApp } from '../support/browser';
import {
  createEmployeeWithShift,
  createUser,
  getInstantToday,
} from '../support/factories';

/** Runs in the page, which lacks Babel's helpers, so it uses neither `async` nor array destructuring. */
function readPixels(image: HTMLImageElement) {
  const canvas = document.createElement('canvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  const context = canvas.getContext('2d')!;
  context.drawImage(image, 0, 0);
  // A point inside the stamp's dark box, in the padding to the right of its text.
  const padding = canvas.width / 56;
  const rgba = context.getImageData(
    canvas.width - 1.5 * padding,
    canvas.height - 2 * padding,
    1,
    1,
  ).data;
  return {
    dataUrl: canvas.toDataURL(),
    stampBrightness: Math.max(rgba[0], rgba[1], rgba[2]),
  };
}

async function readThumbnailPixels(app: PreviewPage) {
  const thumbnail = app.page
    .getByRole('button', { name: 'Photo 1 of 1' })
    .locator('img');
  await thumbnail.evaluate((image: HTMLImageElement) => image.decode());
  return thumbnail.evaluate(readPixels);
}

test('the office sees the stamped photo that an employee uploaded', async () => {
  const { company, account } = await createEmployeeWithShift();
  const office = await createUser(company, { role: 'office' });
  const employeeApp = await launchBrowserApp({ now: getInstantToday('07:55') });
  await signIn(employeeApp, account.credentials);
  await employeeApp.pressButton('Record damage');
  const takenPhoto = await readThumbnailPixels(employeeApp);
  await employeeApp.pressButton('Send to the office');

  const officeApp = await launchBrowserApp();
  await signIn(officeApp, office.credentials);
  await officeApp.openTab('Office');
  await officeApp.page.getByRole('radio', { name: 'Reports 1' }).click();

  const shownPhoto = await readThumbnailPixels(officeApp);
  expect(shownPhoto.dataUrl === takenPhoto.dataUrl).toBe(true);
  expect(shownPhoto.stampBrightness).toBeLessThan(100);
});
