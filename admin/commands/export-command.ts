import type { Command } from 'commander';
import { type ExportOptions, writeExport } from '../export/write-export';
import { formatDuration } from '../german-format';
import { readTimesheets } from '../operations/timesheets';
import { createCell } from '../tables/cells';
import {
  addCompanyCommand,
  createOptionParser,
  runForCompany,
} from './options';

const parseMonth = createOptionParser(
  createCell('a month such as 2027-01', text =>
    /^20\d\d-(0[1-9]|1[0-2])$/.test(text) ? text : undefined,
  ),
);

export function addExportCommand(program: Command): void {
  addCompanyCommand(
    program,
    'export-timesheets',
    "write a month's hours as CSV and XLSX, and a PDF record per person",
  )
    .requiredOption('--month <YYYY-MM>', 'the month', parseMonth)
    .requiredOption('--output-directory <directory>', 'directory for the files')
    .option('--overwrite', 'replace the files of an earlier export')
    .action((options: ExportOptions & { month: string }, command: Command) =>
      runForCompany(command, async (context, company) => {
        const timesheets = await readTimesheets(
          context,
          company,
          options.month,
        );
        const fileCount = await writeExport(
          timesheets,
          options,
          context.onProgress,
        );
        const { people } = timesheets;
        const netMinutes = people.reduce(
          (sum, { timesheet }) => sum + timesheet.netMinutes,
          0,
        );
        const entryCount = people.flatMap(person => person.countedLines).length;
        const openCount = people.flatMap(person => person.openEntries).length;
        console.log(
          `People: ${people.length}. Entries: ${entryCount}. Working time: ${formatDuration(netMinutes)} h.`,
        );
        if (openCount > 0) {
          console.log(`Open entries, which are in no total: ${openCount}.`);
        }
        console.log(`Wrote ${fileCount} files to ${options.outputDirectory}.`);
      }),
    );
}
