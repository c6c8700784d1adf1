import type { AdminContext } from '../../admin/operations/context';
import { upsertUsers } from '../../admin/operations/users';
import type { Credentials } from '../../src/domain/callables';
import type { Company } from '../../src/domain/schemas/company';
import type { Role } from '../../src/domain/schemas/user';
import { DEMO_PASSWORD, type DemoPerson } from './content/people';

export interface DemoLogin extends Credentials {
  userId: string;
  role: Role;
}

/** Creates the accounts and returns a function that looks up the login of one of `people`. */
export async function seedAccounts(
  context: AdminContext,
  company: Company,
  people: readonly DemoPerson[],
): Promise<(person: DemoPerson) => DemoLogin> {
  const accounts = await upsertUsers(
    context,
    company,
    people.map(({ weeklyHours, ...person }) => ({
      ...person,
      password: DEMO_PASSWORD,
      weeklyContractMinutes: weeklyHours * 60,
      annualVacationDays: 30,
    })),
  );
  return ({ username, role }) => {
    const account = accounts.find(candidate => candidate.username === username);
    if (!account) {
      throw new Error(`No account has the username "${username}".`);
    }
    return {
      companyCode: company.code,
      username,
      password: DEMO_PASSWORD,
      userId: account.user.id,
      role,
    };
  };
}
