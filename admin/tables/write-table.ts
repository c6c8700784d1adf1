import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/universal';

export type OutputCell = string | number | null;

export interface OutputTable {
  name: string;
  headers: string[];
  rows: OutputCell[][];
}

/** Returns CSV as German Excel expects it. Text that Excel would run as a formula gets a leading apostrophe. */
export function formatCsv({ headers, rows }: OutputTable): string {
  return stringify([headers, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: { number: value => String(value).replace('.', ',') },
  });
}

/** Unlike CSV, a workbook keeps the leading zeros of a personnel number when it is opened. */
export async function formatWorkbook(
  tables: readonly OutputTable[],
): Promise<Buffer> {
  const blob = await writeExcelFile(
    tables.map(({ name, headers, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: headers.map(({ length }) => ({
        width: Math.max(18, length + 3),
      })),
      data: [
        headers.map(value => ({ value, fontWeight: 'bold' as const })),
        ...rows,
      ],
    })),
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
