import { extname } from 'node:path';
import { CsvError, parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { MINUTE_MS } from '../../src/domain/time/units';
import { readInputFile } from '../input-files';
import { AdminError } from '../operations/errors';

export const MAX_ROW_COUNT = 200_000;
/** The number of leading rows in which the header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
const CSV_DELIMITERS = [';', ',', '\t', '|'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf'];

/** One way to read a file as rows: a sheet of a workbook, or CSV text with one delimiter. */
export interface Grid {
  sheetName?: string;
  leadingRows: string[][];
  /** Stops soon after `MAX_ROW_COUNT` rows. */
  readRows(): string[][];
}

export interface ReadOptions {
  /** Of a CSV file without a byte order mark. Default: UTF-8. */
  encoding?: string;
  sheet?: string;
}

function parseCsv(path: string, text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new AdminError(`${path}: Invalid CSV. ${error.message}`)
      : error;
  }
}

function listCsvGrids(path: string, text: string): Grid[] {
  return CSV_DELIMITERS.map(delimiter => ({
    // Under a wrong delimiter, quotes do not pair up; that must not end the search.
    leadingRows: parse(text.slice(0, 65_536), {
      ...CSV_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROW_COUNT,
    }),
    readRows: () => parseCsv(path, text, delimiter),
  }));
}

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

/** Reads the sizes from the archive's directory, without unpacking. */
function getUnpackedBytes(archive: Buffer): number {
  let unpackedBytes = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  return unpackedBytes;
}

async function listSheetGrids(path: string, content: Buffer): Promise<Grid[]> {
  try {
    if (getUnpackedBytes(content) > MAX_UNPACKED_BYTES) {
      throw new Error(`It unpacks to more than ${MAX_UNPACKED_BYTES} bytes.`);
    }
    const sheets = await readExcelFile(content);
    return sheets.map(({ sheet, data }) => ({
      sheetName: sheet,
      leadingRows: data.slice(0, HEADER_SEARCH_ROW_COUNT).map(formatRow),
      readRows: () => data.map(formatRow),
    }));
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new AdminError(
      `${path}: The file is not a readable XLSX workbook without a password (${cause}).`,
    );
  }
}

export async function readGrids(
  path: string,
  { encoding = 'utf-8', sheet }: ReadOptions,
): Promise<Grid[]> {
  const content = readInputFile(path);
  const extension = extname(path).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new AdminError(
      `${path}: The format ${extension} is not supported. Save the file as XLSX or CSV.`,
    );
  }
  if (extension !== '.xlsx' && extension !== '.xlsm') {
    return listCsvGrids(
      path,
      decodeBuffer(content, { userEncoding: encoding }),
    );
  }
  const grids = await listSheetGrids(path, content);
  const chosenGrids = grids.filter(
    ({ sheetName }) => sheet === undefined || sheetName === sheet,
  );
  if (chosenGrids.length === 0) {
    const names = grids.map(({ sheetName }) => `"${sheetName}"`).join(', ');
    throw new AdminError(`${path}: No sheet "${sheet}". It has ${names}.`);
  }
  return chosenGrids;
}
