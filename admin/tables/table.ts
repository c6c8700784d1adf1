import { AdminError } from '../operations/errors';
import { type Columns, findField } from './columns';
import { type Grid, MAX_ROW_COUNT } from './grid';
import { readGrids, type ReadOptions } from './read-grids';

export interface TableRow {
  /** As a spreadsheet shows it, counted from 1. */
  rowNumber: number;
  /** Text by field: `null` for an empty cell, missing for a column that the file lacks. */
  cells: Record<string, string | null>;
  /** The first value that stands under no header. */
  unlabelledValue?: string;
}

export interface Table {
  path: string;
  /** The header of each field: as the file spells it, else the German one. */
  headersByField: Record<string, string>;
  ignoredHeaders: string[];
  rows: TableRow[];
}

interface Header {
  grid: Grid;
  rowIndex: number;
  texts: string[];
  /** The field of each cell of the header row. */
  fields: (string | undefined)[];
  knownFieldCount: number;
  missingFields: string[];
}

/** Removes the invisible characters that pasted text carries, and joins a cell's lines. */
function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function compareHeaders(left: Header, right: Header): number {
  return (
    left.missingFields.length - right.missingFields.length ||
    right.knownFieldCount - left.knownFieldCount
  );
}

/** Returns the leading row that is most like the header that `columns` describe. */
function findBestHeader(grid: Grid, columns: Columns): Header[] {
  return grid.leadingRows
    .map((row, rowIndex) => {
      const texts = row.map(cleanCell);
      const fields = texts.map(text => findField(columns, text));
      const missingFields = Object.keys(columns).filter(
        field => columns[field]?.isRequired && !fields.includes(field),
      );
      const knownFieldCount = fields.filter(Boolean).length;
      return { grid, rowIndex, texts, fields, knownFieldCount, missingFields };
    })
    .sort(compareHeaders)
    .slice(0, 1);
}

function assertDecoded(path: string, row: string[], rowIndex: number): void {
  const value = row.find(cell => /[\uFFFD\0]/.test(cell));
  if (value !== undefined) {
    throw new AdminError(
      `${path}, row ${rowIndex + 1}: The value ${JSON.stringify(value.slice(0, 40))} is not valid in the chosen encoding (default: UTF-8). For a CSV file from Excel, pass --encoding windows-1252, or save it as "CSV UTF-8" or XLSX.`,
    );
  }
}

function chooseHeader(path: string, grids: Grid[], columns: Columns): Header {
  const headers = grids
    .flatMap(grid => findBestHeader(grid, columns))
    .sort(compareHeaders);
  const [header] = headers;
  if (!header) {
    throw new AdminError(`${path}: The file is empty.`);
  }
  assertDecoded(path, header.texts, header.rowIndex);
  if (header.missingFields.length > 0) {
    const names = header.missingFields
      .map(field =>
        [...new Set(columns[field]?.headers.slice(0, 2))].join('" or "'),
      )
      .join('"; "');
    throw new AdminError(
      `${path}, row ${header.rowIndex + 1}: The header lacks a required column: "${names}". The command write-templates shows the columns.`,
    );
  }
  const sheetNames = headers
    .filter(({ missingFields }) => missingFields.length === 0)
    .flatMap(({ grid }) => grid.sheetName ?? []);
  if (sheetNames.length > 1) {
    throw new AdminError(
      `${path}: The sheets "${sheetNames.join('", "')}" all have the required columns. Choose one with --sheet.`,
    );
  }
  const repeatedIndex = header.fields.findIndex(
    (field, index) => field && header.fields.indexOf(field) < index,
  );
  if (repeatedIndex >= 0) {
    throw new AdminError(
      `${path}, row ${header.rowIndex + 1}, column "${header.texts[repeatedIndex]}": An earlier column has the same meaning. Remove or rename one.`,
    );
  }
  return header;
}

function toTableRow(
  { fields, texts }: Header,
  values: string[],
  rowNumber: number,
): TableRow {
  const cells: TableRow['cells'] = {};
  fields.forEach((field, index) => {
    if (field) {
      cells[field] = values[index] || null;
    }
  });
  // An unlabelled column on the left, such as row numbers, cannot come from a split cell.
  const firstIndex = texts.findIndex(Boolean);
  const unlabelledValue = values.find(
    (value, index) => value && index > firstIndex && !texts[index],
  );
  return { rowNumber, cells, unlabelledValue };
}

/** Reads the rows below the header. Empty rows and repeats of the header are skipped. */
export async function readTable(
  path: string,
  columns: Columns,
  options: ReadOptions = {},
): Promise<Table> {
  const header = chooseHeader(path, await readGrids(path, options), columns);
  const firstRowIndex = header.rowIndex + 1;
  const dataRows = header.grid.readRows().slice(firstRowIndex);
  if (dataRows.length > MAX_ROW_COUNT) {
    throw new AdminError(
      `${path}: The file has more than ${MAX_ROW_COUNT} rows. Divide it.`,
    );
  }
  const rows = dataRows.flatMap((row, index) => {
    assertDecoded(path, row, firstRowIndex + index);
    const values = row.map(cleanCell);
    const isHeader = header.texts.every(
      (text, columnIndex) => text === values[columnIndex],
    );
    return isHeader || !values.some(Boolean)
      ? []
      : [toTableRow(header, values, firstRowIndex + index + 1)];
  });
  return {
    path,
    headersByField: Object.fromEntries(
      Object.entries(columns).map(([field, { headers }]) => [
        field,
        header.texts[header.fields.indexOf(field)] ?? headers[0],
      ]),
    ),
    ignoredHeaders: header.texts.filter(
      (text, index) => text && !header.fields[index],
    ),
    rows,
  };
}
