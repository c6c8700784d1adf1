import { randomUUID } from 'node:crypto';
import { deriveId } from '../../admin/operations/keys';
import { DEFAULT_POSITION } from '../../dev/fakes/fake-location';
import {
  credentialDocumentSchema,
  CREDENTIALS_COLLECTION,
  getCredentialId,
  getInternalEmail,
  hashPassword,
} from '../../functions/src/auth/credentials';
import type { Credentials } from '../../src/domain/callables';
import type { Company } from '../../src/domain/schemas/company';
import type { Shift } from '../../src/domain/schemas/shift';
import type { Site } from '../../src/domain/schemas/site';
import type { TimeEntry } from '../../src/domain/schemas/time-entry';
import type { User } from '../../src/domain/schemas/user';
import {
  getBerlinDate,
  getBerlinInstant,
  getBerlinInterval,
} from '../../src/domain/time/berlin-time';
import { auth, firestore, storeDocument } from './database';

export const TEST_PASSWORD = 'test-password';

/** A user document, with what the sign-in screen asks for. */
export interface Account extends User {
  credentials: Credentials;
}

// scrypt is slow by design, so all accounts of a test file share one hash.
let passwordHash: Promise<string> | undefined;

function createRandomSuffix(): string {
  return randomUUID().slice(0, 8);
}

export function getToday(): string {
  return getBerlinDate(Date.now());
}

/** Returns the instant of `timeOfDay` (`HH:mm`) on today's date in Berlin. */
export function getInstantToday(timeOfDay: string): number {
  return getBerlinInstant(getToday(), timeOfDay);
}

export function createCompany(fields: Partial<Company> = {}): Promise<Company> {
  const code = fields.code ?? `TEST${createRandomSuffix().toUpperCase()}`;
  const id = deriveId('company', code);
  return storeDocument('companies', {
    id,
    companyId: id,
    code,
    name: 'Test Cleaning',
    federalState: 'NW',
    officePhoneNumber: '+49 221 4710100',
    ...fields,
  });
}

/** Creates an active English-speaking employee who can sign in, unless `fields` say otherwise. */
export async function createUser(
  company: Company,
  fields: Partial<User> & { username?: string } = {},
): Promise<Account> {
  const { username = `user.${createRandomSuffix()}`, ...userFields } = fields;
  const user = await storeDocument('users', {
    companyId: company.id,
    role: 'employee',
    displayName: 'Elif Kaya',
    language: 'en',
    isActive: true,
    ...userFields,
  });
  const email = getInternalEmail(user.id);
  await auth.createUser({ uid: user.id, email });
  await auth.setCustomUserClaims(user.id, {
    companyId: company.id,
    role: user.role,
  });
  passwordHash ??= hashPassword(TEST_PASSWORD);
  await firestore
    .collection(CREDENTIALS_COLLECTION)
    .doc(getCredentialId(company.code, username))
    .set(
      credentialDocumentSchema.parse({
        companyId: company.id,
        userId: user.id,
        username,
        email,
        passwordHash: await passwordHash,
      }),
    );
  return {
    ...user,
    credentials: {
      companyCode: company.code,
      username,
      password: TEST_PASSWORD,
    },
  };
}

/** Creates a site without rooms, at the position that the fake location reports. */
export function createSite(
  company: Company,
  fields: Partial<Site> = {},
): Promise<Site> {
  return storeDocument('sites', {
    companyId: company.id,
    name: 'Town Hall',
    address: 'Rathausstraße 15, 10178 Berlin',
    lat: DEFAULT_POSITION.lat,
    lng: DEFAULT_POSITION.lng,
    ...fields,
  });
}

/** Creates a shift for today, from 08:00 to 12:00. */
export function createShift(
  user: User,
  site: Site,
  fields: Partial<Shift> = {},
): Promise<Shift> {
  return storeDocument('shifts', {
    companyId: site.companyId,
    siteId: site.id,
    userId: user.id,
    date: getToday(),
    start: '08:00',
    end: '12:00',
    status: 'planned',
    ...fields,
  });
}

/** Creates a finished live entry with the planned times of `shift`, delivered without delay. */
export function createTimeEntry(
  shift: Shift,
  fields: Partial<TimeEntry> = {},
): Promise<TimeEntry> {
  const { start, end } = getBerlinInterval(shift);
  const { clockIn = start, status = 'done' } = fields;
  const { clockOut = status === 'running' ? null : end } = fields;
  const lastChangeAt = clockOut ?? clockIn;
  const { lat, lng, accuracyMeters } = DEFAULT_POSITION;
  const outPosition =
    clockOut === null
      ? {}
      : { outLat: lat, outLng: lng, outAccuracyMeters: accuracyMeters };
  return storeDocument('timeEntries', {
    companyId: shift.companyId,
    userId: shift.userId ?? undefined,
    shiftId: shift.id,
    siteId: shift.siteId,
    date: getBerlinDate(clockIn),
    clockIn,
    clockOut,
    inLat: lat,
    inLng: lng,
    inAccuracyMeters: accuracyMeters,
    ...outPosition,
    source: 'live',
    status,
    revision: 1,
    recordedAt: clockIn,
    attemptedAt: lastChangeAt,
    receivedAt: lastChangeAt,
    ...fields,
  });
}

/** Creates the usual starting point: a company whose employee has one shift today. */
export async function createEmployeeWithShift(
  shiftFields: Partial<Shift> = {},
): Promise<{ company: Company; account: Account; site: Site; shift: Shift }> {
  const company = await createCompany();
  const [account, site] = await Promise.all([
    createUser(company),
    createSite(company),
  ]);
  const shift = await createShift(account, site, shiftFields);
  return { company, account, site, shift };
}
