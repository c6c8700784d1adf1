import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { createEmployeeWithShift } from '../support/factories';
import { launchSignedInApp, pressButton } from '../support/flows';
import {
  downloadPhotoAsText,
  openMyReports,
  sendReport,
  waitForPhotoCount,
  waitForReport,
} from '../support/site-flows';

test('a damage photo taken before Start shows its capture date and time, and uploads with them', async () => {
  const date = '2026-12-16';
  const takenAt = getBerlinInstant(date, '07:52');
  const { account, shift } = await createEmployeeWithShift({ date });
  const app = await launchSignedInApp(account, { now: takenAt });
  const getNow = jest
    .spyOn(app.device.clock, 'getNow')
    .mockReturnValue(takenAt);

  await pressButton(app, 'Record damage');
  await waitForPhotoCount(app, 1);
  getNow.mockReturnValue(getBerlinInstant(date, '07:58'));
  await sendReport(app);
  await openMyReports(app);
  await pressButton(app, 'Damage');

  expect(await app.findByText('16 December 2026, 07:52')).toBeOnTheScreen();
  expect(await app.findByText('Sent')).toBeOnTheScreen();
  const report = await waitForReport(account, {
    kind: 'damage',
    shiftId: shift.id,
    takenAt,
  });
  expect(await downloadPhotoAsText(app, report.photoPaths[0])).toContain(
    '16.12.2026 07:52',
  );
});
