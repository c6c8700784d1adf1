import { createSiteIdCell } from '../formats/reference-cells';
import { createTaskRowSchema, siteRowSchema } from '../formats/site-formats';
import { writeChanges } from '../operations/changes';
import { planSites, readSitesById } from '../operations/sites';
import { planTasks } from '../operations/tasks';
import { parseRows, planRows } from '../tables/rows';
import type { ImportRequest, PreparedImport } from './prepared-import';

export async function prepareSiteImport({
  context,
  company,
  table,
}: ImportRequest): Promise<PreparedImport> {
  const changes = await planRows(
    table,
    parseRows(table, siteRowSchema),
    inputs => planSites(context, company, inputs),
  );
  return {
    subject: 'Sites',
    changes,
    summaryCounts: {
      'Sites without coordinates, and so without a distance check':
        changes.filter(({ document }) => document.lat === null).length,
    },
    write: () => writeChanges(context, changes),
  };
}

export async function prepareTaskImport({
  context,
  company,
  table,
}: ImportRequest): Promise<PreparedImport> {
  const siteIdCell = createSiteIdCell(
    company,
    await readSitesById(context, company),
  );
  const rows = parseRows(table, createTaskRowSchema(siteIdCell));
  const changes = await planRows(table, rows, inputs =>
    planTasks(context, company, inputs),
  );
  return {
    subject: 'Task lists of sites',
    changes,
    summaryCounts: { Tasks: rows.length },
    write: () => writeChanges(context, changes),
  };
}
