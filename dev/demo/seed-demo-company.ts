import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import {
  type CompanySettings,
  createCompany,
  findCompany,
} from '../../admin/operations/companies';
import {
  type AdminContext,
  createAdminContext,
} from '../../admin/operations/context';
import type { Company } from '../../src/domain/schemas/company';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '../emulators';
import { createLocalBucket } from '../functions/local-bucket';
import { seedActivity } from './activity/seed-activity';
import {
  CLOTH_COLORS,
  COMPANY_NAME,
  DEFAULT_COMPANY_CODE,
  FEDERAL_STATE,
  MOP_STEPS,
  OFFICE_PHONE_NUMBER,
} from './content/company';
import { PEOPLE, type PersonKey } from './content/people';
import { readImage } from './images';
import { type DemoLogin, seedAccounts } from './seed-accounts';
import { seedMasterData } from './seed-master-data';

export interface DemoCompany<Key extends PersonKey = PersonKey> {
  companyId: string;
  logins: Record<Key, DemoLogin>;
}

/** Sets the emulator variables first, so that seeding cannot reach a real project. */
async function runWithEmulators<Result>(
  operation: (context: AdminContext) => Promise<Result>,
): Promise<Result> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  try {
    return await operation(createAdminContext(app, createLocalBucket()));
  } finally {
    await deleteApp(app);
  }
}

async function createUnusedCompany(
  context: AdminContext,
  code: string,
  settings: CompanySettings,
): Promise<Company> {
  if (await findCompany(context, code)) {
    throw new Error(
      `A company with the code "${code}" exists. Pass another code, or restart the emulators.`,
    );
  }
  return createCompany(context, {
    ...settings,
    code,
    name: COMPANY_NAME,
    federalState: FEDERAL_STATE,
    officePhoneNumber: OFFICE_PHONE_NUMBER,
  });
}

/** Creates the company that README.md describes, with shifts and activity around the instant `now`. */
export function seedDemoCompany({
  code = DEFAULT_COMPANY_CODE,
  now = Date.now(),
}: { code?: string; now?: number } = {}): Promise<DemoCompany> {
  return runWithEmulators(async context => {
    const mopSteps = await Promise.all(
      MOP_STEPS.map(async ({ text, imageName }) => ({
        text,
        image: await readImage(imageName),
      })),
    );
    const company = await createUnusedCompany(context, code, {
      clothColors: CLOTH_COLORS,
      mopSteps,
    });
    const getLogin = await seedAccounts(
      context,
      company,
      Object.values(PEOPLE),
    );
    const logins = {
      sabine: getLogin(PEOPLE.sabine),
      thomas: getLogin(PEOPLE.thomas),
      elif: getLogin(PEOPLE.elif),
      marek: getLogin(PEOPLE.marek),
      ioana: getLogin(PEOPLE.ioana),
      arben: getLogin(PEOPLE.arben),
      eleni: getLogin(PEOPLE.eleni),
      ivana: getLogin(PEOPLE.ivana),
      olena: getLogin(PEOPLE.olena),
      joao: getLogin(PEOPLE.joao),
    };
    await seedActivity(
      context,
      await seedMasterData(context, company, logins, now),
    );
    return { companyId: company.id, logins };
  });
}

/** Creates a company with one employee, one office user and no other data. */
export function seedEmptyCompany({
  code,
}: {
  code: string;
}): Promise<DemoCompany<'elif' | 'sabine'>> {
  return runWithEmulators(async context => {
    const company = await createUnusedCompany(context, code, {});
    const getLogin = await seedAccounts(context, company, [
      PEOPLE.elif,
      PEOPLE.sabine,
    ]);
    return {
      companyId: company.id,
      logins: { elif: getLogin(PEOPLE.elif), sabine: getLogin(PEOPLE.sabine) },
    };
  });
}
