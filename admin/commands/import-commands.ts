import type { Command } from 'commander';
import { PRODUCT_COLUMNS } from '../formats/product-format';
import { SHIFT_COLUMNS } from '../formats/shift-format';
import { SITE_COLUMNS, TASK_COLUMNS } from '../formats/site-formats';
import { TEAM_COLUMNS } from '../formats/team-format';
import { USER_COLUMNS } from '../formats/user-format';
import type { ImportRequest, PreparedImport } from '../imports/prepared-import';
import { prepareProductImport } from '../imports/product-import';
import { prepareShiftImport } from '../imports/shift-import';
import { prepareSiteImport, prepareTaskImport } from '../imports/site-imports';
import { prepareTeamImport } from '../imports/team-import';
import { prepareUserImport } from '../imports/user-import';
import { AdminError } from '../operations/errors';
import type { Columns } from '../tables/columns';
import type { ReadOptions } from '../tables/read-grids';
import { printSummary } from '../terminal';
import {
  addCompanyCommand,
  createDryRunOption,
  createEncodingOption,
  createSlipDirectoryOption,
  type DryRunOptions,
  readTableWithNotice,
  runForCompany,
} from './options';

function addImportCommand<Options>(
  program: Command,
  name: string,
  description: string,
  columns: Columns,
  prepareImport: (request: ImportRequest<Options>) => Promise<PreparedImport>,
): Command {
  const command = addCompanyCommand(program, name, description);
  const headers = Object.values(columns).map(
    ({ headers: [german, english], isRequired }) =>
      `  ${german} / ${english}${isRequired ? ' (required)' : ''}`,
  );
  return command
    .argument('<file>', 'CSV or XLSX file')
    .option('--sheet <name>', 'sheet of an XLSX file')
    .addOption(createEncodingOption())
    .addOption(createDryRunOption())
    .addHelpText('after', `\nColumns:\n${headers.join('\n')}`)
    .action(
      async (path: string, options: Options & ReadOptions & DryRunOptions) => {
        const table = await readTableWithNotice(path, columns, options);
        if (table.rows.length === 0) {
          throw new AdminError(`${path}: There are no rows below the header.`);
        }
        await runForCompany(command, async (context, company) => {
          const prepared = await prepareImport({
            context,
            company,
            table,
            options,
          });
          if (!options.dryRun) {
            await prepared.write();
          }
          for (const [label, count] of Object.entries(
            prepared.summaryCounts ?? {},
          )) {
            if (count > 0) {
              console.log(`${label}: ${count}.`);
            }
          }
          printSummary(prepared.subject, prepared.changes, options.dryRun);
        });
      },
    );
}

export function addImportCommands(program: Command): void {
  addImportCommand(
    program,
    'import-users',
    'create and update users; new ones get a password slip',
    USER_COLUMNS,
    prepareUserImport,
  ).addOption(createSlipDirectoryOption());
  addImportCommand(
    program,
    'import-sites',
    'create and update sites',
    SITE_COLUMNS,
    prepareSiteImport,
  );
  addImportCommand(
    program,
    'import-tasks',
    'replace the rooms and tasks of the sites in the file',
    TASK_COLUMNS,
    prepareTaskImport,
  );
  addImportCommand(
    program,
    'import-shifts',
    'create and update single and recurring shifts',
    SHIFT_COLUMNS,
    prepareShiftImport,
  )
    .option('--allow-overlaps', 'accept overlapping shifts of one user')
    .option('--restore-cancelled', 'plan cancelled shifts in the file again');
  addImportCommand(
    program,
    'import-products',
    'create and update products, and upload their files',
    PRODUCT_COLUMNS,
    prepareProductImport,
  );
  addImportCommand(
    program,
    'import-teams',
    'create team chats, and replace the members of those in the file',
    TEAM_COLUMNS,
    prepareTeamImport,
  );
}
