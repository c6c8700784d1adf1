import { userRowSchema } from '../formats/user-format';
import { planUsers, writeUsers } from '../operations/users';
import { parseRows, planRows } from '../tables/rows';
import { saveSlips, type SlipOptions } from '../save-slips';
import type { ImportRequest, PreparedImport } from './prepared-import';

export async function prepareUserImport({
  context,
  company,
  table,
  options,
}: ImportRequest<SlipOptions>): Promise<PreparedImport> {
  const accounts = await planRows(
    table,
    parseRows(table, userRowSchema),
    inputs => planUsers(context, company, inputs),
  );
  const slips = accounts.flatMap(({ username, user, password }) =>
    password === null ? [] : [{ username, user, password }],
  );
  return {
    subject: 'Users',
    changes: accounts.map(({ userChange }) => userChange),
    summaryCounts: {
      'Users who stay deactivated (see activate-user)': accounts.filter(
        ({ user }) => !user.isActive,
      ).length,
    },
    async write() {
      if (slips.length > 0) {
        await saveSlips(company, slips, options);
      }
      await writeUsers(context, company, accounts);
    },
  };
}
