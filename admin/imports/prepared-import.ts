import type { Company } from '../../src/domain/schemas/company';
import type { Change } from '../operations/changes';
import type { AdminContext } from '../operations/context';
import type { Table } from '../tables/table';

export interface ImportRequest<Options = object> {
  context: AdminContext;
  company: Company;
  table: Table;
  options: Options;
}

/** A checked import. Nothing is written before `write` is called. */
export interface PreparedImport {
  /** What `changes` are, for the summary. */
  subject: string;
  changes: Change[];
  /** Counts by label. Those above 0 are shown with the summary. */
  summaryCounts?: Record<string, number>;
  write(): Promise<void>;
}
