import { fireEvent, waitFor } from '@testing-library/react-native';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import {
  createCoverTeam,
  launchMorningApp,
  storeCoverRequest,
  storeSickNote,
  TODAY,
  TOMORROW,
} from '../support/cover';
import {
  readDocument,
  readDocuments,
  storeDocument,
  updateDocument,
} from '../support/database';
import {
  type Account,
  createShift,
  createTimeEntry,
} from '../support/factories';
import { fillField, openTab, pressButton } from '../support/flows';
import type { TestApp } from '../support/test-app';

async function openShiftList(office: Account) {
  const app = await launchMorningApp(office);
  await openTab(app, 'Office');
  await pressButton(app, /^Shifts today/);
  return app;
}

async function openTomorrowsShift(office: Account) {
  const app = await openShiftList(office);
  await pressButton(app, 'Next day');
  await pressButton(app, /^Eleni Papadaki.*17:00/);
  return app;
}

/** At 09:00, Elif works, Marek has not started and Eleni is sick. */
async function createBusyDay() {
  const team = await createCoverTeam({ date: TODAY });
  const elifShift = await createShift(team.elif, team.site, { date: TODAY });
  await createShift(team.marek, team.site, { date: TODAY });
  await createTimeEntry(elifShift, { status: 'running' });
  await storeSickNote(team.eleni, TODAY);
  return { ...team, elifShift };
}

function listShiftLabels(app: TestApp) {
  return app
    .queryAllByRole('button', { name: /, Town Hall, / })
    .map(({ props }) => props.accessibilityLabel);
}

describe('the day', () => {
  it('counts the shifts by state on the Office tab', async () => {
    const app = await launchMorningApp((await createBusyDay()).office);

    await openTab(app, 'Office');

    expect(
      await app.findByRole('button', {
        name: 'Shifts today, Working: 1, Not started: 1, Uncovered: 1',
      }),
    ).toBeOnTheScreen();
  });

  it('lists what needs action first', async () => {
    const app = await openShiftList((await createBusyDay()).office);

    await waitFor(() =>
      expect(listShiftLabels(app)).toEqual([
        'Eleni Papadaki · Absent, Town Hall, 17:00 – 20:00, Uncovered',
        'Marek Nowak, Town Hall, 08:00 – 12:00, Not started',
        'Elif Kaya, Town Hall, 08:00 – 12:00, Working',
      ]),
    );
  });

  it('says under the filter "Not started" that the phone may be offline', async () => {
    const app = await openShiftList((await createBusyDay()).office);

    fireEvent.press(await app.findByRole('radio', { name: 'Not started 1' }));

    await app.findByText(/The phone may be offline/);
    await waitFor(() =>
      expect(listShiftLabels(app)).toEqual([
        expect.stringMatching(/^Marek Nowak/),
      ]),
    );
  });

  it('finds a shift by the name of a deactivated assignee', async () => {
    const { office, marek } = await createBusyDay();
    await updateDocument('users', marek.id, { isActive: false });
    const app = await openShiftList(office);

    await fillField(app, 'Search name or site', 'nowak');

    await waitFor(() =>
      expect(listShiftLabels(app)).toEqual([
        expect.stringMatching(/^Marek Nowak/),
      ]),
    );
  });
});

describe('a shift', () => {
  it('shows its checklist progress and photos', async () => {
    const { office, elif, site, elifShift } = await createBusyDay();
    const tasks = ['mop', 'dust'].map(id => ({
      id,
      title: id,
      isSpecialRequest: false,
      weekdays: [],
    }));
    await updateDocument('sites', site.id, {
      rooms: [{ id: 'hall', name: 'Hall', sort: 1, tasks }],
    });
    const savedAt = getBerlinInstant(TODAY, '08:30');
    const record = {
      companyId: elif.companyId,
      userId: elif.id,
      shiftId: elifShift.id,
      revision: 1,
      recordedAt: savedAt,
    };
    await storeDocument('taskChecks', {
      ...record,
      taskId: 'mop',
      date: TODAY,
      doneAt: savedAt,
    });
    await storeDocument('reports', {
      ...record,
      siteId: site.id,
      kind: 'before',
      status: 'open',
      takenAt: savedAt,
      photoPaths: [
        `companies/${elif.companyId}/users/${elif.id}/photos/before.jpg`,
      ],
    });
    const app = await openShiftList(office);

    await pressButton(app, /^Elif Kaya, Town Hall/);

    await app.findByText('1 of 2 tasks done');
    await app.findByText('Before photos');
    expect(app.getByLabelText(/^Photo 1 of 1/)).toBeOnTheScreen();
  });

  it('saves an Important note', async () => {
    const { office, shift } = await createCoverTeam();
    const app = await openTomorrowsShift(office);
    await pressButton(app, /^Important note/);
    await fillField(app, 'What is important?', 'Key at reception');

    await pressButton(app, 'Save');

    await app.findByText('Note saved.');
    expect((await readDocument('shifts', shift.id)).importantNote).toBe(
      'Key at reception',
    );
  });

  it('removes an Important note', async () => {
    const { office, shift } = await createCoverTeam({
      importantNote: 'Key at reception',
    });
    const app = await openTomorrowsShift(office);
    await pressButton(app, /^Important note/);

    await pressButton(app, 'Remove note');

    await app.findByText('Note removed.');
    expect((await readDocument('shifts', shift.id)).importantNote).toBeNull();
  });

  it('refuses an oversized note, names the limit and keeps the draft', async () => {
    const app = await openTomorrowsShift((await createCoverTeam()).office);
    const note = 'x'.repeat(1001);
    await pressButton(app, /^Important note/);
    await fillField(app, 'What is important?', note);

    await pressButton(app, 'Save');

    await app.findByText('At most 1000 characters.');
    await pressButton(app, 'Close');
    await pressButton(app, /^Important note/);
    expect(await app.findByDisplayValue(note)).toBeOnTheScreen();
  });

  it('shows who declined', async () => {
    const team = await createCoverTeam({ status: 'open_for_cover' });
    await storeCoverRequest(team, [team.elif, team.marek], {
      declinedBy: [team.marek.id],
    });

    const app = await openTomorrowsShift(team.office);

    await app.findByText('Declined: 1');
    expect(await app.findByText('Marek Nowak')).toBeOnTheScreen();
  });

  it('withdraws its cover request', async () => {
    const team = await createCoverTeam({ status: 'open_for_cover' });
    const request = await storeCoverRequest(team, [team.elif]);
    const app = await openTomorrowsShift(team.office);
    await pressButton(app, 'Withdraw request');

    await pressButton(app, 'Withdraw');

    await app.findByRole('button', { name: 'Request cover' });
    expect((await readDocument('coverRequests', request.id)).status).toBe(
      'withdrawn',
    );
  });

  it('can be assigned directly', async () => {
    const { office, marek, shift } = await createCoverTeam();
    const app = await openTomorrowsShift(office);
    await pressButton(app, 'Assign');
    await pressButton(app, 'Marek Nowak, Free');

    await pressButton(app, 'Assign shift');

    await app.findByText('Marek Nowak now has the shift.');
    expect((await readDocument('shifts', shift.id)).userId).toBe(marek.id);
  });
});

describe('a cover request', () => {
  it('takes at most four taps from the Office tab with a sick note', async () => {
    const { office, eleni, elif, marek, shift } = await createCoverTeam();
    await storeSickNote(eleni, TOMORROW);
    const app = await launchMorningApp(office);
    await openTab(app, 'Office');
    const taps = [
      { role: 'radio', name: /^Absences/ },
      { role: 'button', name: 'Affected shifts' },
      { role: 'button', name: 'Request cover' },
      { role: 'button', name: 'Ask 2 people' },
    ];

    for (const { role, name } of taps) {
      fireEvent.press(await app.findByRole(role, { name, disabled: false }));
    }

    await app.findByText('Request sent.');
    expect(taps.length).toBeLessThanOrEqual(4);
    expect(
      await readDocuments('coverRequests', { shiftId: shift.id }),
    ).toMatchObject([{ status: 'open', sentTo: [elif.id, marek.id] }]);
  });

  it('preselects free colleagues only', async () => {
    const { office, marek, site } = await createCoverTeam();
    await createShift(marek, site, {
      date: TOMORROW,
      start: '19:00',
      end: '22:00',
    });
    const app = await openTomorrowsShift(office);

    await pressButton(app, 'Request cover');

    expect(
      await app.findByRole('checkbox', {
        name: 'Marek Nowak, Has a shift: 19:00 – 22:00',
      }),
    ).not.toBeChecked();
    expect(
      app.getByRole('checkbox', { name: 'Elif Kaya, Free' }),
    ).toBeChecked();
  });

  it('leaves out a colleague whom the office has unticked', async () => {
    const { office, marek, shift } = await createCoverTeam();
    const app = await openTomorrowsShift(office);
    await pressButton(app, 'Request cover');
    fireEvent.press(await app.findByRole('checkbox', { name: /^Elif Kaya/ }));

    await pressButton(app, 'Ask 1 person');

    await app.findByText('Request sent.');
    expect(
      await readDocuments('coverRequests', { shiftId: shift.id }),
    ).toMatchObject([{ sentTo: [marek.id] }]);
  });
});
