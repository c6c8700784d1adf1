import { CsvError, parse } from 'csv-parse/sync';
import { AdminError } from '../operations/errors';
import { type Grid, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from './grid';

const HEADER_SEARCH_LENGTH = 65_536;
const CSV_DELIMITERS = [';', ',', '\t', '|'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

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

export function listCsvGrids(path: string, text: string): Grid[] {
  return CSV_DELIMITERS.map(delimiter => ({
    // Under a wrong delimiter, quotes do not pair up; that must not end the search.
    leadingRows: parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...CSV_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROW_COUNT,
    }),
    readRows: () => parseCsv(path, text, delimiter),
  }));
}
