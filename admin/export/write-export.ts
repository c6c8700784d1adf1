import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { AdminContext } from '../operations/context';
import { AdminError } from '../operations/errors';
import type {
  CompanyTimesheets,
  PersonTimesheet,
} from '../operations/timesheets';
import { toFileNamePart, writeOutputFile } from '../output-files';
import { renderWorkingTimeRecord } from '../pdf/working-time-record';
import { formatCsv, formatWorkbook } from '../tables/write-table';
import {
  buildEntriesTable,
  buildOpenEntriesTable,
  buildPeopleTable,
} from './timesheet-tables';

export interface ExportOptions {
  outputDirectory: string;
  overwrite?: boolean;
}

interface ExportFile {
  name: string;
  /** Called when the file is written, so that only one file is in memory at a time. */
  render(): string | Promise<Buffer>;
}

/** Ends with a part of the user id, since two names can be equal once they are fit for a file name. */
function getRecordFileName(month: string, { user }: PersonTimesheet): string {
  const parts = [
    user.personnelNumber ?? [],
    user.displayName,
    user.id.slice(0, 8),
  ];
  return `arbeitszeitnachweis-${month}-${parts.flat().map(toFileNamePart).join('-')}.pdf`;
}

function listExportFiles({
  company,
  month,
  people,
}: CompanyTimesheets): ExportFile[] {
  const peopleTable = buildPeopleTable(people);
  const entriesTable = buildEntriesTable(people);
  const openEntriesTable = buildOpenEntriesTable(people);
  const heading = { company, month, createdAt: Date.now() };
  return [
    {
      name: `stunden-${month}-personen.csv`,
      render: () => formatCsv(peopleTable),
    },
    {
      name: `stunden-${month}-eintraege.csv`,
      render: () => formatCsv(entriesTable),
    },
    {
      name: `stunden-${month}-offen.csv`,
      render: () => formatCsv(openEntriesTable),
    },
    {
      name: `stunden-${month}.xlsx`,
      render: () =>
        formatWorkbook([peopleTable, entriesTable, openEntriesTable]),
    },
    ...people.map(person => ({
      name: getRecordFileName(month, person),
      render: () => renderWorkingTimeRecord(heading, person),
    })),
  ];
}

/** Returns the number of files. An earlier export may have gone to payroll, so it is replaced only on request. */
export async function writeExport(
  timesheets: CompanyTimesheets,
  { outputDirectory, overwrite }: ExportOptions,
  onProgress: AdminContext['onProgress'],
): Promise<number> {
  const files = listExportFiles(timesheets);
  const existingFile = files.find(({ name }) =>
    existsSync(join(outputDirectory, name)),
  );
  if (existingFile && !overwrite) {
    throw new AdminError(
      `${join(outputDirectory, existingFile.name)} exists. Choose another --output-directory, or pass --overwrite.`,
    );
  }
  for (const [index, { name, render }] of files.entries()) {
    await writeOutputFile(join(outputDirectory, name), await render(), {
      overwrite,
    });
    onProgress?.(index + 1, files.length);
  }
  return files.length;
}
