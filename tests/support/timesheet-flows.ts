import { fireEvent } from '@testing-library/react-native';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import type { Account } from './factories';
import { launchSignedInApp, openTab, pressButton } from './flows';
import type { TestApp } from './test-app';

/** A past Wednesday. The device clock is set to it, so that months and working days are the same on every run. */
export const TODAY = '2025-11-12';
export const YESTERDAY = '2025-11-11';

/** Signs in on a phone whose clock shows 14:00 of `TODAY`. */
export function launchOnFixedDate(account: Account): Promise<TestApp> {
  return launchSignedInApp(account, { now: getBerlinInstant(TODAY, '14:00') });
}

export async function openTimesheet(app: TestApp): Promise<void> {
  await openTab(app, 'Me');
  await pressButton(app, 'Timesheet');
}

/** Chooses `value` in the date or time picker of the field `label`. */
export async function pickValue(
  app: TestApp,
  label: string,
  value: string,
): Promise<void> {
  await pressButton(app, label);
  fireEvent.changeText(await app.findByTestId('date-time-picker'), value);
  await pressButton(app, 'Done');
}

/** Opens the empty form from the timesheet, and fills it in without sending it. */
export async function fillManualEntry(
  app: TestApp,
  { date, start, end }: { date: string; start: string; end: string },
): Promise<void> {
  await pressButton(app, 'Add missing time');
  await pickValue(app, 'Day', date);
  await pickValue(app, 'Start', start);
  await pickValue(app, 'End', end);
  await pressButton(app, 'Battery empty');
}

/** Waits until the open timesheet or day shows `duration` (`H:mm`) as its total. */
export function findTotal(app: TestApp, duration: string) {
  return app.findByLabelText(`Worked: ${duration} h`);
}

/** Returns the number of presses that `runFlow` makes. */
export async function countTaps(runFlow: () => Promise<void>): Promise<number> {
  const pressSpy = jest.spyOn(fireEvent, 'press');
  try {
    await runFlow();
    return pressSpy.mock.calls.length;
  } finally {
    pressSpy.mockRestore();
  }
}
