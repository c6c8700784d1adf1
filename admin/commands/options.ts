import { join } from 'node:path';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';
import type { Company } from '../../src/domain/schemas/company';
import { runConnected } from '../connection';
import { readCompany } from '../operations/companies';
import type { AdminContext } from '../operations/context';
import type { Columns } from '../tables/columns';
import type { ReadOptions } from '../tables/read-grids';
import { readTable, type Table } from '../tables/table';
import type { ConnectionOptions } from '../target';

export interface CompanyOptions extends ConnectionOptions {
  company: string;
}

export interface DryRunOptions {
  dryRun?: boolean;
}

/** Returns an option parser, so that an option accepts the same spellings as a cell. */
export function createOptionParser<Value>(
  schema: z.ZodType<Value>,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text.trim() || null);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    }
    return result.data;
  };
}

/** Refuses a label that the decoder would silently replace with Windows-1252. */
function parseEncoding(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('The encoding is unknown.');
  }
}

export function createDryRunOption(): Option {
  return new Option('--dry-run', 'check everything and write nothing');
}

export function createEncodingOption(): Option {
  return new Option(
    '--encoding <name>',
    'encoding of a CSV file, such as windows-1252 (default: utf-8)',
  ).argParser(parseEncoding);
}

export function createSlipDirectoryOption(): Option {
  return new Option(
    '--output-directory <directory>',
    'directory for the password slips',
  ).default(join(__dirname, '..', 'output'), 'admin/output');
}

export function addCompanyCommand(
  program: Command,
  name: string,
  description: string,
): Command {
  return program
    .command(name)
    .description(description)
    .requiredOption('--company <code>', 'company code');
}

/** Connects, and calls `action` with the company that `--company` names. */
export function runForCompany(
  command: Command,
  action: (context: AdminContext, company: Company) => Promise<void>,
): Promise<void> {
  const options = command.optsWithGlobals<CompanyOptions>();
  return runConnected(options, async context =>
    action(context, await readCompany(context, options.company)),
  );
}

/** Names the ignored columns, since a misspelt optional header is one of them. */
export async function readTableWithNotice(
  path: string,
  columns: Columns,
  options: ReadOptions,
): Promise<Table> {
  const table = await readTable(path, columns, options);
  if (table.ignoredHeaders.length > 0) {
    console.error(
      `${path}: Ignored columns: "${table.ignoredHeaders.join('", "')}".`,
    );
  }
  return table;
}
