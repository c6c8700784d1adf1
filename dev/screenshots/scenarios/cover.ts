import { randomUUID } from 'node:crypto';
import {
  type CoverRequest,
  coverRequestSchema,
} from '../../../src/domain/schemas/cover-request';
import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import { addDays } from '../../../src/domain/time/calendar-date';
import type { ScenarioContext } from '../scenario';

export async function runScenario({
  app,
  t,
  now,
  firestore,
  getDemoCompany,
  signIn,
  signInToEmptyCompany,
  capture,
}: ScenarioContext): Promise<void> {
  const { companyId, logins } = await getDemoCompany();
  const recipientId = logins.elif.userId;
  const today = getBerlinDate(now);
  const requests = firestore.collection('coverRequests');
  const [demoRequest] = (
    await requests.where('companyId', '==', companyId).get()
  ).docs;

  async function captureRequest(
    name: string,
    fields: Partial<CoverRequest>,
    expectedText: string | RegExp,
  ): Promise<void> {
    const { id, ...data } = coverRequestSchema.parse({
      ...demoRequest?.data(),
      id: randomUUID(),
      shiftId: randomUUID(),
      ...fields,
    });
    await requests.doc(id).set(data);
    await app.openPush({ type: 'cover_request', targetId: id, recipientId });
    await app.waitForText(expectedText);
    await capture(name);
    await app.pressButton(t('common.back'));
  }

  await signIn('elif');
  await app.waitForText(t('cover.open.title'));
  await app.deliverPush({
    type: 'cover_request',
    targetId: randomUUID(),
    recipientId,
  });
  await capture('prompt-and-toast');
  await app.pressText(t('cover.open.title'));
  await app.waitForText(t('cover.fits'));
  await capture('open');
  await app.goOffline();
  await capture('offline');
  await app.goOnline();
  await app.pressButton(t('cover.decline'));
  await app.waitForText(t('cover.declined.title'));
  await capture('declined');
  await app.pressButton(t('cover.accept'));
  await app.waitForText(t('cover.openShift'));
  await capture('accepted');
  await app.pressButton(t('common.back'));

  await captureRequest(
    'overlap',
    { date: today, start: '09:00', end: '12:00', isSpecialCleaning: true },
    t('cover.overlaps', { times: '06:00 – 10:00' }),
  );
  await captureRequest(
    'covered',
    {
      status: 'filled',
      acceptedBy: logins.joao.userId,
      date: addDays(today, 3),
      start: '22:00',
      end: '02:00',
    },
    t('cover.covered.title'),
  );
  await captureRequest(
    'withdrawn',
    { status: 'withdrawn' },
    t('cover.withdrawn.title'),
  );
  await captureRequest(
    'ended',
    { date: addDays(today, -2) },
    t('cover.ended.title'),
  );

  await app.openTab(t('common.tabs.me'));
  await app.pressText(t('me.coverRequests'));
  await app.waitForText(t('cover.unanswered'));
  await capture('list');

  await signInToEmptyCompany('elif');
  await app.openTab(t('common.tabs.me'));
  await app.pressText(t('me.coverRequests'));
  await app.waitForText(t('cover.empty.title'));
  await capture('list-empty');
}
