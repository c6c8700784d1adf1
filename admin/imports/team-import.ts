import { createUserIdCell } from '../formats/reference-cells';
import { createTeamRowSchema } from '../formats/team-format';
import { readAccounts } from '../operations/accounts';
import { writeChanges } from '../operations/changes';
import { planTeams } from '../operations/teams';
import { parseRows, planRows } from '../tables/rows';
import type { ImportRequest, PreparedImport } from './prepared-import';

export async function prepareTeamImport({
  context,
  company,
  table,
}: ImportRequest): Promise<PreparedImport> {
  const userIdCell = createUserIdCell(await readAccounts(context, company));
  const rows = parseRows(table, createTeamRowSchema(userIdCell));
  const changes = await planRows(table, rows, inputs =>
    planTeams(context, company, inputs),
  );
  return {
    subject: 'Teams',
    changes,
    write: () => writeChanges(context, changes),
  };
}
