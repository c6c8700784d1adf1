import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type Command, Option } from 'commander';
import {
  CLOTH_COLOUR_COLUMNS,
  HOLIDAY_COLUMNS,
  MOP_STEP_COLUMNS,
} from '../formats/company-formats';
import { PRODUCT_COLUMNS } from '../formats/product-format';
import { SHIFT_COLUMNS } from '../formats/shift-format';
import { SITE_COLUMNS, TASK_COLUMNS } from '../formats/site-formats';
import { TEAM_COLUMNS } from '../formats/team-format';
import { USER_COLUMNS } from '../formats/user-format';
import { writeOutputFile } from '../output-files';
import type { Columns } from '../tables/columns';
import {
  formatCsv,
  formatWorkbook,
  type OutputTable,
} from '../tables/write-table';

const COLUMNS_BY_TEMPLATE_NAME = {
  users: USER_COLUMNS,
  sites: SITE_COLUMNS,
  tasks: TASK_COLUMNS,
  shifts: SHIFT_COLUMNS,
  products: PRODUCT_COLUMNS,
  teams: TEAM_COLUMNS,
  holidays: HOLIDAY_COLUMNS,
  'cloth-colours': CLOTH_COLOUR_COLUMNS,
  'mopping-steps': MOP_STEP_COLUMNS,
};

interface TemplateOptions {
  outputDirectory: string;
  format: 'xlsx' | 'csv';
  language: 'de' | 'en';
}

/** A template has the columns that have examples. */
function buildTemplate(
  name: string,
  columns: Columns,
  language: TemplateOptions['language'],
): OutputTable {
  const shownColumns = Object.values(columns).filter(
    ({ examples }) => examples,
  );
  const rowCount = shownColumns[0]?.examples?.length ?? 0;
  return {
    name,
    headers: shownColumns.map(({ headers: [german, english] }) =>
      language === 'de' ? german : english,
    ),
    rows: Array.from({ length: rowCount }, (_, rowIndex) =>
      shownColumns.map(({ examples }) => examples?.[rowIndex] || null),
    ),
  };
}

export function addTemplateCommand(program: Command): void {
  program
    .command('write-templates')
    .description('write a template with example rows for each import')
    .requiredOption('--output-directory <directory>', 'directory for the files')
    .addOption(
      new Option('--format <format>', 'file format')
        .choices(['xlsx', 'csv'])
        .default('xlsx'),
    )
    .addOption(
      new Option('--language <code>', 'language of the headers')
        .choices(['de', 'en'])
        .default('de'),
    )
    .action(async ({ outputDirectory, format, language }: TemplateOptions) => {
      for (const [name, columns] of Object.entries(COLUMNS_BY_TEMPLATE_NAME)) {
        const path = join(outputDirectory, `${name}.${format}`);
        if (existsSync(path)) {
          console.log(`${path} exists and was kept.`);
          continue;
        }
        const template = buildTemplate(name, columns, language);
        await writeOutputFile(
          path,
          format === 'csv'
            ? formatCsv(template)
            : await formatWorkbook([template]),
        );
        console.log(path);
      }
    });
}
