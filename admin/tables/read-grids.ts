import { extname } from 'node:path';
import { decodeBuffer } from 'encoding-sniffer';
import { readInputFile } from '../input-files';
import { AdminError } from '../operations/errors';
import { listCsvGrids } from './csv-grids';
import type { Grid } from './grid';
import { listSheetGrids } from './xlsx-grids';

const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf'];

export interface ReadOptions {
  /** Of a CSV file without a byte order mark. Default: UTF-8. */
  encoding?: string;
  sheet?: string;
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
