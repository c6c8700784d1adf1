import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { formatDuration } from '../../admin/german-format';
import { getMonth } from '../../src/domain/time/calendar-date';
import { HOUR_MS } from '../../src/domain/time/units';
import {
  createDirectory,
  readExportedCsv,
  readSlipPasswords,
} from '../admin/support/files';
import { runAdmin } from '../admin/support/run-admin';
import {
  endShift,
  startFirstShift,
  waitForEmptyQueue,
} from '../support/clock-flows';
import { getInstantToday, getToday } from '../support/factories';
import { launchSignedInApp, openTab, pressButton } from '../support/flows';

// Five runs of the command line come on top of a whole shift in the app.
jest.setTimeout(360_000);

test('a company set up from spreadsheets exports the total that its employee sees in the app', async () => {
  const companyCode = randomUUID();
  const today = getToday();
  const shiftStart = getInstantToday('08:00');
  const month = getMonth(today);
  const directory = createDirectory({
    'users.csv': 'Benutzername;Name;Sprache\nayse;Ayşe Yılmaz;en',
    'sites.csv': 'Objekt;Adresse\nRathaus;Rathausstraße 15, 10178 Berlin',
    'shifts.csv': `Objekt;Benutzername;Datum;Beginn;Ende\nRathaus;ayse;${today};8:00;15:00`,
  });
  const companyOption = ['--company', companyCode];
  const outputOption = ['--output-directory', directory];

  await runAdmin(
    'create-company',
    '--code',
    companyCode,
    '--name',
    'Glanz GmbH',
    '--federal-state',
    'BE',
  );
  await runAdmin(
    'import-users',
    join(directory, 'users.csv'),
    ...companyOption,
    ...outputOption,
  );
  await runAdmin(
    'import-sites',
    join(directory, 'sites.csv'),
    ...companyOption,
  );
  await runAdmin(
    'import-shifts',
    join(directory, 'shifts.csv'),
    ...companyOption,
  );

  const [password = ''] = await readSlipPasswords(directory);
  const app = await launchSignedInApp(
    { credentials: { companyCode, username: 'ayse', password } },
    { now: shiftStart },
  );
  await startFirstShift(app);
  app.device.clock.advance(7 * HOUR_MS);
  await endShift(app);
  await waitForEmptyQueue(app);

  await runAdmin(
    'export-timesheets',
    '--month',
    month,
    ...companyOption,
    ...outputOption,
  );
  const [person] = readExportedCsv(
    join(directory, `stunden-${month}-personen.csv`),
  );
  const exportedMinutes = Number(person?.['Arbeitszeit (Min.)']);

  // Seven hours less the statutory break. The device clock also ran between the taps.
  expect(exportedMinutes).toBeGreaterThanOrEqual(390);
  await openTab(app, 'Me');
  await pressButton(app, /hours worked$/);
  expect(
    await app.findByLabelText(`Worked: ${formatDuration(exportedMinutes)} h`),
  ).toBeOnTheScreen();
});
