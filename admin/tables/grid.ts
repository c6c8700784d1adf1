export const MAX_ROW_COUNT = 200_000;
/** The number of leading rows in which the header is looked for. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** One way to read a file as rows: a sheet of a workbook, or CSV text with one delimiter. */
export interface Grid {
  sheetName?: string;
  leadingRows: string[][];
  /** Stops soon after `MAX_ROW_COUNT` rows. */
  readRows(): string[][];
}
