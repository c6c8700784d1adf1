import type { CoverRequest } from '../../src/domain/schemas/cover-request';
import type { Shift } from '../../src/domain/schemas/shift';
import type { Site } from '../../src/domain/schemas/site';
import type { User } from '../../src/domain/schemas/user';
import { getBerlinInstant } from '../../src/domain/time/berlin-time';
import { addDays } from '../../src/domain/time/calendar-date';
import { storeDocument } from './database';
import {
  type Account,
  createCompany,
  createShift,
  createSite,
  createUser,
  getToday,
} from './factories';
import { launchSignedInApp } from './flows';

/** Fixed at import, so that a test across midnight keeps its dates. */
export const TODAY = getToday();
export const TOMORROW = addDays(TODAY, 1);

/** Starts the app with a device time of 09:00 on `TODAY`. */
export function launchMorningApp(account: Account) {
  return launchSignedInApp(account, { now: getBerlinInstant(TODAY, '09:00') });
}

/** Eleni has a shift tomorrow evening, which the server's clock sees as open at any hour. */
export async function createCoverTeam(shiftFields: Partial<Shift> = {}) {
  const company = await createCompany();
  const [office, eleni, elif, marek, site] = await Promise.all([
    createUser(company, { displayName: 'Sabine Roth', role: 'office' }),
    createUser(company, { displayName: 'Eleni Papadaki' }),
    createUser(company, { displayName: 'Elif Kaya' }),
    createUser(company, { displayName: 'Marek Nowak' }),
    createSite(company),
  ]);
  const shift = await createShift(eleni, site, {
    date: TOMORROW,
    start: '17:00',
    end: '20:00',
    ...shiftFields,
  });
  return { company, office, eleni, elif, marek, site, shift };
}

export function storeCoverRequest(
  { shift, site }: { shift: Shift; site: Site },
  recipients: User[],
  fields: Partial<CoverRequest> = {},
) {
  const { id: shiftId, companyId, siteId, date, start, end } = shift;
  return storeDocument('coverRequests', {
    companyId,
    shiftId,
    siteId,
    date,
    start,
    end,
    siteName: site.name,
    siteAddress: site.address,
    sentTo: recipients.map(({ id }) => id),
    status: 'open',
    createdAt: Date.now(),
    ...fields,
  });
}

export function storeSickNote(user: User, date: string) {
  const now = Date.now();
  return storeDocument('absences', {
    companyId: user.companyId,
    userId: user.id,
    type: 'sick',
    status: 'requested',
    from: date,
    to: date,
    revision: 1,
    recordedAt: now,
    attemptedAt: now,
    receivedAt: now,
  });
}
