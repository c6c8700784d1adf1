import * as textModule from '../../src/components/AppText';
import {
  startFirstShift,
  waitForEmptyQueue,
  waitForEntry,
} from '../support/clock-flows';
import { createEmployeeWithShift, getInstantToday } from '../support/factories';
import { launchSignedInApp } from '../support/flows';
import { waitUntil } from '../support/wait-until';

test('a timer tick renders no text but the timer', async () => {
  const renderText = jest.spyOn(textModule, 'AppText');
  const { account } = await createEmployeeWithShift();
  const app = await launchSignedInApp(account, {
    now: getInstantToday('08:00'),
  });
  await startFirstShift(app);
  await waitForEmptyQueue(app);
  await waitForEntry(account, { checkedRevision: expect.any(Number) });
  // Without network no snapshot arrives, and at the start of a minute no other clock value changes.
  app.device.goOffline();
  app.device.clock.setNow(getInstantToday('09:00'));
  await app.findByRole('timer', { name: /^(0:5\d|1:00):\d\d$/ });
  const countTicks = () =>
    renderText.mock.calls.filter(([props]) => props.role === 'timer').length;
  renderText.mockClear();
  await waitUntil(() => countTicks() >= 3);

  renderText.mockClear();
  await waitUntil(() => countTicks() >= 2);

  const renderedVariants = new Set(
    renderText.mock.calls.map(([props]) => props.variant),
  );
  // The seconds are a `display` text inside the timer.
  expect(renderedVariants).toEqual(new Set(['timer', 'display']));
});
