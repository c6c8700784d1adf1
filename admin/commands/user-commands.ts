import type { Command } from 'commander';
import type { Company } from '../../src/domain/schemas/company';
import type { Role } from '../../src/domain/schemas/user';
import { roleCell } from '../formats/user-format';
import {
  activateUser,
  deactivateUser,
  resetPassword,
  setRole,
} from '../operations/access';
import {
  type Account,
  readAccount,
  readAccounts,
} from '../operations/accounts';
import type { AdminContext } from '../operations/context';
import { generatePassword } from '../operations/passwords';
import { saveSlips, type SlipOptions } from '../save-slips';
import {
  addCompanyCommand,
  createOptionParser,
  createSlipDirectoryOption,
  runForCompany,
} from './options';

interface AccountRequest<Options> {
  context: AdminContext;
  company: Company;
  account: Account;
  options: Options;
}

/** `action` returns the sentence to print after the username. */
function addAccountCommand<Options>(
  program: Command,
  name: string,
  description: string,
  action: (request: AccountRequest<Options>) => Promise<string>,
): Command {
  return addCompanyCommand(program, name, description)
    .requiredOption('--username <username>', 'the user')
    .action((options: Options & { username: string }, command: Command) =>
      runForCompany(command, async (context, company) => {
        const account = await readAccount(context, company, options.username);
        const result = await action({ context, company, account, options });
        console.log(`User ${account.username} ${result}`);
      }),
    );
}

async function printAccounts(
  context: AdminContext,
  company: Company,
): Promise<void> {
  const accounts = await readAccounts(context, company);
  const lines = [...accounts.values()].map(({ username, user }) =>
    [
      username,
      user.displayName,
      user.personnelNumber ?? '-',
      user.role,
      user.isActive ? 'active' : 'deactivated',
    ].join('\t'),
  );
  console.log([...lines.sort(), `Users: ${lines.length}.`].join('\n'));
}

export function addUserCommands(program: Command): void {
  addCompanyCommand(
    program,
    'list-users',
    'list username, name, personnel number, role and status',
  ).action((_options, command: Command) =>
    runForCompany(command, printAccounts),
  );

  addAccountCommand<SlipOptions>(
    program,
    'reset-password',
    'issue a new password slip, and sign the user out',
    async ({ context, company, account, options }) => {
      const password = generatePassword();
      await saveSlips(company, [{ ...account, password }], options);
      await resetPassword(context, company, account, password);
      return account.user.isActive
        ? 'has a new password and is signed out.'
        : 'has a new password, but is deactivated (see activate-user).';
    },
  ).addOption(createSlipDirectoryOption());

  addAccountCommand<{ role: Role }>(
    program,
    'set-role',
    "change a user's role, and sign the user out",
    async ({ context, account, options: { role } }) =>
      (await setRole(context, account, role))
        ? `has the role ${role} and must sign in again.`
        : `already has the role ${role}.`,
  ).requiredOption(
    '--role <role>',
    'employee or office',
    createOptionParser(roleCell),
  );

  addAccountCommand(
    program,
    'deactivate-user',
    'sign a user out and refuse further sign-ins; all records stay',
    async ({ context, account }) =>
      (await deactivateUser(context, account))
        ? 'is deactivated. Planned shifts stay: reassign them, or run cancel-shifts.'
        : 'is already deactivated.',
  );

  addAccountCommand(
    program,
    'activate-user',
    'undo deactivate-user',
    async ({ context, account }) =>
      (await activateUser(context, account))
        ? 'can sign in again, with the same password.'
        : 'is already active.',
  );
}
