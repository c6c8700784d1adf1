import { randomUUID } from 'node:crypto';
import type { Company } from '../../../src/domain/schemas/company';
import type { User } from '../../../src/domain/schemas/user';
import { auth, firestore, updateDocument } from '../../support/database';
import { createCompany, createSite, createUser } from '../../support/factories';
import { createClient } from './client';

/** Creates a user with a push token and a signed-in client. The token is minted directly, to skip scrypt. */
export async function createMember(
  company: Company,
  fields: Partial<User> = {},
) {
  const account = await createUser(company, {
    pushToken: `fcm:${randomUUID()}`,
    ...fields,
  });
  const client = createClient();
  await client.signIn(await auth.createCustomToken(account.id));
  return { ...account, ...client, userId: account.id };
}
export type Member = Awaited<ReturnType<typeof createMember>>;

export async function createTeam() {
  const company = await createCompany();
  const [site, office, secondOffice] = await Promise.all([
    createSite(company),
    createMember(company, { role: 'office', displayName: 'Sabine Vogt' }),
    createMember(company, { role: 'office', displayName: 'Jonas Weber' }),
  ]);
  return { company, site, office, secondOffice };
}
export type Team = Awaited<ReturnType<typeof createTeam>>;

/** Creates one client of each kind. The last three signed in as office users before their change. */
export async function createCallers({ company, office }: Team) {
  const officeFields = { role: 'office' } as const;
  const [owner, colleague, foreignOffice, deactivated, demoted, revoked] =
    await Promise.all([
      createMember(company),
      createMember(company),
      createMember(await createCompany(), officeFields),
      createMember(company, officeFields),
      createMember(company, officeFields),
      createMember(company, officeFields),
    ]);
  await Promise.all([
    updateDocument('users', deactivated.id, { isActive: false }),
    updateDocument('users', demoted.id, { role: 'employee' }),
    updateDocument('users', revoked.id, {
      sessionsValidFrom: Date.now() + 1000,
    }),
  ]);
  const signedOut = createClient();
  return {
    signedOut,
    owner,
    colleague,
    office,
    foreignOffice,
    deactivated,
    demoted,
    revoked,
  };
}
export type Callers = Awaited<ReturnType<typeof createCallers>>;

/** Returns `{ type, targetId }` of each push that the dev sender has stored for `user`. */
export async function readPushes(user: User) {
  const { docs } = await firestore
    .collection('devPushes')
    .where('token', '==', user.pushToken)
    .get();
  return docs.map(push => ({
    type: push.get('message.type'),
    targetId: push.get('message.targetId'),
  }));
}
