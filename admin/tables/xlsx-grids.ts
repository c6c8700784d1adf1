import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { MINUTE_MS } from '../../src/domain/time/units';
import { AdminError } from '../operations/errors';
import { type Grid, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from './grid';

const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
const MAX_CELL_COUNT = 20_000_000;
const SHEET_PATH_PATTERN = /worksheets\/[^/]+\.xml$/;
/** Captures column and row of a cell element that has content. */
const FILLED_CELL_PATTERN = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>(?!<\/c>)/g;

/** Excel stores a time of day or a duration as a date just after its epoch, 1899-12-30 or 1904-01-01. */
function formatDateCell(date: Date): string {
  const minutes = Math.round(date.getTime() / MINUTE_MS);
  const year = date.getUTCFullYear();
  if (year > 1904) {
    return new Date(minutes * MINUTE_MS)
      .toISOString()
      .slice(0, 16)
      .replace('T00:00', '');
  }
  const epoch = year === 1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const duration = minutes - epoch / MINUTE_MS;
  return `${Math.floor(duration / 60)}:${String(duration % 60).padStart(2, '0')}`;
}

function formatRow(row: readonly unknown[]): string[] {
  return row.map(cell =>
    cell instanceof Date ? formatDateCell(cell) : String(cell ?? ''),
  );
}

/** `A` is 1 and `AA` is 27. */
function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** The reader allocates every cell up to the last row and column, so one distant value could exhaust the memory. */
function assertSheetSize(path: string, xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  if (
    rowCount > HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT ||
    rowCount * columnCount > MAX_CELL_COUNT
  ) {
    throw new AdminError(
      `${path}: A sheet has values up to row ${rowCount} and column ${columnCount}; the limits are ${MAX_ROW_COUNT} rows and ${MAX_CELL_COUNT} cells.`,
    );
  }
}

/** Checks the workbook's size, and turns error cells such as `#N/A` into text: the reader would return them as empty. */
function prepareWorkbook(path: string, content: Buffer): Buffer {
  let unpackedBytes = 0;
  const entries = unzipSync(content, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new AdminError(
          `${path}: The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes.`,
        );
      }
      return true;
    },
  });
  for (const [name, bytes] of Object.entries(entries)) {
    if (SHEET_PATH_PATTERN.test(name)) {
      const xml = strFromU8(bytes);
      assertSheetSize(path, xml);
      entries[name] = strToU8(xml.replace(/(<c [^<>]*)t="e"/g, '$1t="str"'));
    }
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

export async function listSheetGrids(
  path: string,
  content: Buffer,
): Promise<Grid[]> {
  try {
    const sheets = await readExcelFile(prepareWorkbook(path, content));
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      leadingRows: data.slice(0, HEADER_SEARCH_ROW_COUNT).map(formatRow),
      readRows: () => data.map(formatRow),
    }));
  } catch (error) {
    if (error instanceof AdminError) {
      throw error;
    }
    throw new AdminError(
      `${path}: The file is damaged, has a password, or is no XLSX workbook (${error}).`,
    );
  }
}
