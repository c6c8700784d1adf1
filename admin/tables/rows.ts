import type { z } from 'zod';
import {
  AdminError,
  InvalidInputError,
  formatErrorList,
} from '../operations/errors';
import type { Table } from './table';

export interface ParsedRow<Value> {
  rowNumber: number;
  value: Value;
}

interface RowIssue {
  rowNumber: number;
  field?: string;
  message: string;
}

function createRowError(table: Table, issues: RowIssue[]): AdminError {
  const lines = issues
    .sort((left, right) => left.rowNumber - right.rowNumber)
    .map(({ rowNumber, field, message }) => {
      const header = field && table.headersByField[field];
      const column = header ? `, column "${header}"` : '';
      return `${table.path}, row ${rowNumber}${column}: ${message}`;
    });
  return new AdminError(formatErrorList([...new Set(lines)]));
}

/** Parses every row, and throws one error that lists all invalid cells. */
export function parseRows<Value>(
  table: Table,
  schema: z.ZodType<Value>,
): ParsedRow<Value>[] {
  const parsedRows: ParsedRow<Value>[] = [];
  const issues: RowIssue[] = [];
  for (const { rowNumber, cells, unlabelledValue } of table.rows) {
    if (unlabelledValue !== undefined) {
      const message = `The value "${unlabelledValue}" has no column header. If it belongs to the cell before it, put that cell in double quotes.`;
      issues.push({ rowNumber, message });
      continue;
    }
    const result = schema.safeParse(cells);
    if (result.success) {
      parsedRows.push({ rowNumber, value: result.data });
    }
    for (const { path, message } of result.error?.issues ?? []) {
      issues.push({ rowNumber, field: path[0]?.toString(), message });
    }
  }
  if (issues.length > 0) {
    throw createRowError(table, issues);
  }
  return parsedRows;
}

/** Calls `plan` with the rows' values, and gives each issue that it reports its file, row and column. */
export async function planRows<Value, Plan>(
  table: Table,
  rows: readonly ParsedRow<Value>[],
  plan: (values: Value[]) => Plan | Promise<Plan>,
): Promise<Plan> {
  try {
    return await plan(rows.map(({ value }) => value));
  } catch (error) {
    if (!(error instanceof InvalidInputError)) {
      throw error;
    }
    throw createRowError(
      table,
      error.issues.map(({ inputIndex, field, message }) => ({
        rowNumber: rows[inputIndex]?.rowNumber ?? 0,
        field,
        message,
      })),
    );
  }
}
