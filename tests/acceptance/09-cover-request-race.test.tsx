import { fireEvent } from '@testing-library/react-native';
import {
  createCoverTeam,
  launchMorningApp,
  storeCoverRequest,
} from '../support/cover';
import { readDocument } from '../support/database';
import { pressButton } from '../support/flows';

async function openRequestOnTwoPhones() {
  const team = await createCoverTeam({ status: 'open_for_cover' });
  await storeCoverRequest(team, [team.elif, team.marek]);
  const elifApp = await launchMorningApp(team.elif);
  const marekApp = await launchMorningApp(team.marek);
  await pressButton(elifApp, /^Can you step in/);
  await pressButton(marekApp, /^Can you step in/);
  await marekApp.findByText('Fits your plan');
  return { ...team, elifApp, marekApp };
}

it('assigns the shift to the first to accept and tells the second that it is already covered', async () => {
  const { elif, shift, elifApp, marekApp } = await openRequestOnTwoPhones();
  // Marek's phone must not learn of Elif's answer before he presses Accept.
  marekApp.device.network.setMode('stalled');
  await pressButton(elifApp, 'Accept');
  await elifApp.findByText('You accepted');

  fireEvent.press(marekApp.getByRole('button', { name: 'Accept' }));
  marekApp.device.network.setMode('online');

  await marekApp.findByText('Someone was faster. The shift is already taken.');
  expect(await marekApp.findByText('Already covered')).toBeOnTheScreen();
  expect(await readDocument('shifts', shift.id)).toMatchObject({
    userId: elif.id,
    status: 'assigned',
  });
});

it('takes Accept away from the others as soon as one has accepted', async () => {
  const { elifApp, marekApp } = await openRequestOnTwoPhones();

  await pressButton(elifApp, 'Accept');

  await marekApp.findByText('Already covered');
  expect(marekApp.queryByRole('button', { name: 'Accept' })).toBeNull();
});
