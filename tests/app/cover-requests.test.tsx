import { act } from '@testing-library/react-native';
import type { Shift } from '../../src/domain/schemas/shift';
import { addDays } from '../../src/domain/time/calendar-date';
import { HOUR_MS } from '../../src/domain/time/units';
import {
  createCoverTeam,
  launchMorningApp,
  storeCoverRequest,
  TODAY,
  TOMORROW,
} from '../support/cover';
import { readDocument, updateDocument } from '../support/database';
import { createShift } from '../support/factories';
import { openTab, pressButton } from '../support/flows';

async function openRequest(shiftFields: Partial<Shift> = {}) {
  const team = await createCoverTeam({
    status: 'open_for_cover',
    ...shiftFields,
  });
  const request = await storeCoverRequest(team, [team.elif]);
  const app = await launchMorningApp(team.elif);
  await pressButton(app, /^Can you step in/);
  await app.findByText('Fits your plan');
  return { ...team, request, app };
}

it('tells the office who declined and still allows Accept', async () => {
  const { app, elif, request } = await openRequest();

  await pressButton(app, 'Decline');

  await app.findByText('You declined');
  expect((await readDocument('coverRequests', request.id)).declinedBy).toEqual([
    elif.id,
  ]);
  await pressButton(app, 'Accept');
  expect(await app.findByText('You accepted')).toBeOnTheScreen();
});

it('keeps an accepted shift beyond 14 days and its site on the phone', async () => {
  const { app } = await openRequest({ date: addDays(TODAY, 40) });
  await pressButton(app, 'Accept');
  await app.findByRole('button', { name: 'View shift' });
  act(() => app.device.goOffline());

  await pressButton(app, 'View shift');

  expect(await app.findByText('No tasks for this day')).toBeOnTheScreen();
});

it('names the own shift that overlaps and disables Accept', async () => {
  const { app, elif, site } = await openRequest();

  await createShift(elif, site, {
    date: TOMORROW,
    start: '15:00',
    end: '18:00',
  });

  await app.findByText('You already have a shift then: 15:00 – 18:00');
  expect(app.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('says that an answer needs the network and accepts nothing offline', async () => {
  const { app, request } = await openRequest();
  act(() => app.device.goOffline());
  await app.findByText('You need internet to answer.');

  await pressButton(app, 'Accept');

  await app.findByText(/^No connection/);
  expect((await readDocument('coverRequests', request.id)).status).toBe('open');
});

it('offers no answer to a withdrawn request', async () => {
  const { app, request } = await openRequest();

  await updateDocument('coverRequests', request.id, { status: 'withdrawn' });

  await app.findByText('Request withdrawn');
  expect(app.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('leads to the shift if the office has assigned it to this recipient instead', async () => {
  const { app, elif, shift, request } = await openRequest();

  await updateDocument('shifts', shift.id, {
    userId: elif.id,
    status: 'assigned',
  });
  await updateDocument('coverRequests', request.id, { status: 'withdrawn' });

  await app.findByText('You have a new shift.');
  expect(app.getByRole('button', { name: 'View shift' })).toBeOnTheScreen();
});

it('offers no answer once the shift has ended', async () => {
  const { app } = await openRequest();

  app.device.clock.advance(48 * HOUR_MS);

  await app.findByText('Shift is over');
  expect(app.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('lists unanswered requests before the others', async () => {
  const team = await createCoverTeam();
  await storeCoverRequest(team, [team.elif]);
  await storeCoverRequest(team, [team.elif], {
    date: addDays(TODAY, 5),
    status: 'withdrawn',
  });
  const app = await launchMorningApp(team.elif);
  await openTab(app, 'Me');

  await pressButton(app, 'Cover requests, 1 new');

  await app.findByText('Request withdrawn');
  const [first, second] = app.getAllByRole('button', { name: /Town Hall/ });
  expect(first).toHaveAccessibleName(/Please answer$/);
  expect(second).toHaveAccessibleName(/Request withdrawn$/);
});
