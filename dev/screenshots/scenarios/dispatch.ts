import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import type { ScenarioContext } from '../scenario';

async function captureDay({ app, t, capture }: ScenarioContext): Promise<void> {
  async function openShift(name: string): Promise<void> {
    await app.fillField(t('dispatch.searchShifts'), name);
    await app.pressButton(new RegExp(`^${name}`));
    await app.waitForText(t('dispatch.note.title'));
  }

  await app.pressText(t('dispatch.shiftsToday'));
  await app.waitForText(t('dispatch.unassigned'));
  await capture('day');
  await app.scrollBy(2000);
  await capture('day-end');
  await app.scrollBy(-2000);
  await app.pressText(new RegExp(`^${t('dispatch.states.not_started')} \\d`));
  await capture('day-not-started');
  await app.fillField(t('dispatch.searchShifts'), 'xyz');
  await capture('day-no-match');
  await app.pressButton(t('dispatch.showAll'));

  await openShift('Ivana');
  await app.waitForText(t('dispatch.notStartedHint'));
  await capture('shift-not-started');
  await app.pressText(t('dispatch.note.title'));
  await app.fillField(
    t('dispatch.note.label'),
    'Der Schlüssel liegt heute beim Empfang.',
  );
  await capture('note');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('dispatch.note.saved'));
  await app.pressButton(t('common.back'));
  await openShift('Marek');
  await app.page
    .getByRole('button', {
      name: `Marek Nowak, ${t('dispatch.states.working')}`,
    })
    .waitFor();
  await capture('shift-working');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('common.next.day'));
  await openShift('Eleni');
  await app.waitForText(t('dispatch.cover.withdraw'));
  await capture('shift-cover-requested');
  await app.pressButton(t('dispatch.cover.withdraw'));
  await capture('withdraw');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('dispatch.assign.action'));
  await app.waitForText('Sabine Roth');
  await capture('assign');
  await app.pressText('Sabine Roth');
  await capture('assign-confirm');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
}

/** Expects the shift list to show tomorrow. */
async function captureShiftWithPhotos({
  app,
  t,
  now,
  firestore,
  getDemoCompany,
  capture,
}: ScenarioContext): Promise<void> {
  const { companyId } = await getDemoCompany();
  const reports = await firestore
    .collection('reports')
    .where('companyId', '==', companyId)
    .get();
  const shifts = await firestore
    .collection('shifts')
    .where('companyId', '==', companyId)
    .where('date', '==', getBerlinDate(now))
    .where('isSpecialCleaning', '==', true)
    .get();
  for (const report of reports.docs) {
    await report.ref.update({ shiftId: shifts.docs[0]?.id });
  }
  await app.pressButton(t('common.today'));
  await app.fillField(t('dispatch.searchShifts'), 'Elif Praxis');
  await app.pressButton(/^Elif Kaya, Praxis/);
  await app.waitForText(t('site.shiftReports'));
  await app.scrollBy(400);
  await capture('shift-photos');
  await app.pressButton(t('common.back'));
}

async function captureSickNote({
  app,
  t,
  firestore,
  getDemoCompany,
  capture,
}: ScenarioContext): Promise<void> {
  const { logins } = await getDemoCompany();
  const sickNotes = await firestore
    .collection('absences')
    .where('userId', '==', logins.eleni.userId)
    .get();
  await app.openPush({
    type: 'sick_note',
    targetId: sickNotes.docs[0]?.id ?? '',
    recipientId: logins.sabine.userId,
  });
  await app.waitForText(t('dispatch.cover.request'));
  await app.waitForText('Bürohaus Rheinufer');
  await capture('absence-shifts');
  await app.pressButton(t('dispatch.cover.request'));
  await app.waitForText(t('dispatch.cover.selectNone'));
  await capture('cover-form');
  await app.scrollBy(2000);
  await capture('cover-form-end');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const { app, t, signIn, signInToEmptyCompany, capture } = context;
  await signIn('sabine');
  await app.openTab(t('common.tabs.office'));
  await app.page
    .getByRole('button', { name: `${t('dispatch.states.uncovered')}: ` })
    .waitFor();
  await capture('summary');
  await captureSickNote(context);
  await captureDay(context);
  await captureShiftWithPhotos(context);
  await app.fillField(t('dispatch.searchShifts'), '');
  await app.goOffline();
  await capture('day-offline');
  await app.pressButton(t('common.previous.day'));
  await capture('day-offline-not-cached');

  await signInToEmptyCompany('sabine');
  await app.openTab(t('common.tabs.office'));
  await app.pressText(t('dispatch.shiftsToday'));
  await app.waitForText(t('dispatch.empty.title'));
  await capture('day-empty');
}
