import { createProductRowSchema } from '../formats/product-format';
import { planProducts, writeProducts } from '../operations/products';
import { parseRows, planRows } from '../tables/rows';
import type { ImportRequest, PreparedImport } from './prepared-import';

export async function prepareProductImport({
  context,
  company,
  table,
}: ImportRequest): Promise<PreparedImport> {
  const rows = parseRows(table, createProductRowSchema(table.path));
  const plan = await planRows(table, rows, inputs =>
    planProducts(context, company, inputs),
  );
  return {
    subject: 'Products',
    changes: plan.changes,
    summaryCounts: { Files: plan.uploads.size },
    write: () => writeProducts(context, plan),
  };
}
