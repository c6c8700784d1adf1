import type { Command } from 'commander';
import type { z } from 'zod';
import type { Company, FederalState } from '../../src/domain/schemas/company';
import { runConnected } from '../connection';
import {
  CLOTH_COLOUR_COLUMNS,
  clothColourRowSchema,
  createMopStepRowSchema,
  federalStateCell,
  HOLIDAY_COLUMNS,
  holidayRowSchema,
  MOP_STEP_COLUMNS,
} from '../formats/company-formats';
import {
  type CompanySettings,
  createCompany,
  planCompany,
  writeCompany,
} from '../operations/companies';
import { AdminError, assertNoIssues } from '../operations/errors';
import { findDuplicateKeys } from '../operations/keys';
import { createCell, nameCell } from '../tables/cells';
import type { Columns } from '../tables/columns';
import type { ReadOptions } from '../tables/read-grids';
import { parseRows, planRows } from '../tables/rows';
import { printSummary } from '../terminal';
import {
  addCompanyCommand,
  createDryRunOption,
  createEncodingOption,
  createOptionParser,
  type DryRunOptions,
  readTableWithNotice,
  runForCompany,
} from './options';

type CreateOptions = Pick<Company, 'code' | 'name' | 'federalState'>;

interface UpdateOptions extends DryRunOptions, ReadOptions {
  name?: string;
  federalState?: FederalState;
  /** `false` with `--no-phone-number`. */
  phoneNumber?: string | false;
  holidays?: string;
  clothColours?: string;
  moppingSteps?: string;
}

const parseName = createOptionParser(nameCell);
const parseFederalState = createOptionParser(federalStateCell);
const parsePhoneNumber = createOptionParser(
  createCell('a phone number such as +49 821 123456', text =>
    /^\+?[\d ()/-]{4,30}$/.test(text) ? text : undefined,
  ),
);

/** No two rows may have the same value in `keyField`. */
async function readList<Row>(
  path: string,
  columns: Columns,
  schema: z.ZodType<Row>,
  options: ReadOptions,
  keyField?: keyof Row & string,
): Promise<Row[]> {
  const table = await readTableWithNotice(path, columns, options);
  return planRows(table, parseRows(table, schema), rows => {
    if (keyField) {
      const keys = rows.map(row => String(row[keyField]));
      assertNoIssues(
        findDuplicateKeys(keys, keyField, 'An earlier row has the same value.'),
      );
    }
    return rows;
  });
}

async function readSettings(options: UpdateOptions): Promise<CompanySettings> {
  const {
    name,
    federalState,
    phoneNumber,
    holidays,
    clothColours,
    moppingSteps,
  } = options;
  const settings: CompanySettings = {
    name,
    federalState,
    officePhoneNumber: phoneNumber === false ? null : phoneNumber,
  };
  if (holidays) {
    settings.holidayOverrides = await readList(
      holidays,
      HOLIDAY_COLUMNS,
      holidayRowSchema,
      options,
      'date',
    );
  }
  if (clothColours) {
    settings.clothColors = await readList(
      clothColours,
      CLOTH_COLOUR_COLUMNS,
      clothColourRowSchema,
      options,
      'colour',
    );
  }
  if (moppingSteps) {
    settings.mopSteps = await readList(
      moppingSteps,
      MOP_STEP_COLUMNS,
      createMopStepRowSchema(moppingSteps),
      options,
    );
  }
  if (Object.values(settings).every(value => value === undefined)) {
    throw new AdminError('No setting was given. See update-company --help.');
  }
  return settings;
}

export function addCompanyCommands(program: Command): void {
  program
    .command('create-company')
    .description('create a company')
    .requiredOption(
      '--code <code>',
      'code that employees type at sign-in; cannot be changed',
      parseName,
    )
    .requiredOption('--name <name>', 'company name', parseName)
    .requiredOption(
      '--federal-state <state>',
      'such as BY or Bayern; decides the public holidays',
      parseFederalState,
    )
    .action((options: CreateOptions, command: Command) =>
      runConnected(command.optsWithGlobals(), async context => {
        const { name, code } = await createCompany(context, options);
        console.log(`Company "${name}" has the code ${code}.`);
      }),
    );

  addCompanyCommand(
    program,
    'update-company',
    "change a company's settings; a file replaces the stored list",
  )
    .option('--name <name>', 'company name', parseName)
    .option(
      '--federal-state <state>',
      'such as BY or Bayern',
      parseFederalState,
    )
    .option(
      '--phone-number <number>',
      "the office's phone number",
      parsePhoneNumber,
    )
    .option('--no-phone-number', 'remove the phone number')
    .option(
      '--holidays <file>',
      'local holidays to add, and public holidays to remove',
    )
    .option('--cloth-colours <file>', 'cloth colours and their areas')
    .option('--mopping-steps <file>', 'mopping steps and their images')
    .addOption(createEncodingOption())
    .addOption(createDryRunOption())
    .action(async (options: UpdateOptions, command: Command) => {
      const settings = await readSettings(options);
      await runForCompany(command, async (context, company) => {
        const plan = planCompany(company.code, company, settings);
        if (!options.dryRun) {
          await writeCompany(context, plan);
        }
        printSummary('Company', [plan.change], options.dryRun);
      });
    });
}
