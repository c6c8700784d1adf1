import { fireEvent, waitFor } from '@testing-library/react-native';
import type { Report } from '../../src/domain/schemas/report';
import type { Shift } from '../../src/domain/schemas/shift';
import type { Site } from '../../src/domain/schemas/site';
import { readDocuments } from './database';
import {
  type Account,
  createCompany,
  createShift,
  createSite,
  createUser,
  getInstantToday,
} from './factories';
import { launchSignedInApp, openTab, pressButton } from './flows';
import type { TestApp } from './test-app';
import { waitUntil } from './wait-until';

export const KITCHEN = {
  id: 'kitchen',
  name: 'Kitchen',
  sort: 1,
  tasks: [
    {
      id: 'sink',
      title: 'Descale the sink',
      isSpecialRequest: false,
      weekdays: [],
    },
    {
      id: 'fridge',
      title: 'Wipe the fridge',
      isSpecialRequest: true,
      weekdays: [],
    },
  ],
};

/** Taps the card of the site on Today. */
export async function openSiteDetail(app: TestApp): Promise<void> {
  fireEvent.press(await app.findByText('Town Hall'));
  await app.findByRole('button', { name: 'Report issue' });
}

/** Signs in, at 08:00, an employee who has one shift today, and opens its Site detail. */
export async function launchAtSiteDetail({
  rooms = [KITCHEN],
  ...shiftFields
}: Partial<Shift & Pick<Site, 'rooms'>> = {}): Promise<{
  app: TestApp;
  account: Account;
  site: Site;
  shift: Shift;
}> {
  const company = await createCompany();
  const [account, site] = await Promise.all([
    createUser(company),
    createSite(company, { rooms }),
  ]);
  const shift = await createShift(account, site, shiftFields);
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  await openSiteDetail(app);
  return { app, account, site, shift };
}

export async function pressTask(
  app: TestApp,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await app.findByRole('checkbox', { name }));
}

export async function waitForPhotoCount(
  app: TestApp,
  photoCount: number,
): Promise<void> {
  await app.findByRole('button', {
    name: `Photo ${photoCount} of ${photoCount}`,
  });
}

/** Sends the open report form and waits until it has closed. */
export async function sendReport(app: TestApp): Promise<void> {
  await pressButton(app, 'Send to the office');
  await waitFor(() =>
    expect(app.queryAllByText('Send to the office').length).toBe(0),
  );
}

export async function recordDamage(
  app: TestApp,
  photoCount = 1,
): Promise<void> {
  await pressButton(app, 'Record damage');
  await waitForPhotoCount(app, 1);
  for (let takenCount = 2; takenCount <= photoCount; takenCount += 1) {
    await pressButton(app, 'Take photo');
    await waitForPhotoCount(app, takenCount);
  }
  await sendReport(app);
}

export async function openMyReports(app: TestApp): Promise<void> {
  await openTab(app, 'Me');
  await pressButton(app, 'My reports');
}

export function readReports(account: Account): Promise<Report[]> {
  return readDocuments('reports', { userId: account.id });
}

/** Waits until the server has exactly one report of `account`, with the `expected` fields. */
export function waitForReport(
  account: Account,
  expected: object,
): Promise<Report> {
  return waitUntil(async () => {
    const reports = await readReports(account);
    expect(reports).toMatchObject([expected]);
    return reports[0]!;
  });
}

/** Downloads `key` from the server. The fake camera writes its stamp into the file as text. */
export async function downloadPhotoAsText(
  { device }: TestApp,
  key: string,
): Promise<string> {
  const path = await device.media.download(key);
  return Buffer.from(await device.files.readFile(path)).toString('latin1');
}
