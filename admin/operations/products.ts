import type { Company } from '../../src/domain/schemas/company';
import type { Product } from '../../src/domain/schemas/product';
import { buildProductsQuery } from './admin-queries';
import {
  type Change,
  isEffective,
  listPlannedDocuments,
  planChange,
  writeChanges,
} from './changes';
import type { AdminContext } from './context';
import { assertNoIssues } from './errors';
import { deriveId, findDuplicateKeys, indexById } from './keys';
import {
  getPublicFileKey,
  type MediaFile,
  uploadFiles,
  type Uploads,
} from './media';
import { readDocuments } from './read-documents';

/** The key is `name`. An omitted file keeps the stored one; `null` removes it. */
export interface ProductInput {
  name: string;
  unit: string;
  image?: MediaFile | null;
  productSheet?: MediaFile | null;
  safetySheet?: MediaFile | null;
  instruction?: MediaFile | null;
}

export interface ProductPlan {
  changes: Change<'products'>[];
  uploads: Uploads;
}

export async function planProducts(
  context: AdminContext,
  company: Company,
  inputs: readonly ProductInput[],
): Promise<ProductPlan> {
  const getProductId = ({ name }: ProductInput): string =>
    deriveId(company.id, 'product', name);
  assertNoIssues(
    findDuplicateKeys(
      inputs.map(getProductId),
      'name',
      'An earlier row has the same product name.',
    ),
  );
  const storedProducts = indexById(
    await readDocuments(context, buildProductsQuery(company.id)),
  );
  const uploads: Uploads = new Map();
  const changes = inputs.map(input => {
    const id = getProductId(input);
    const { image, productSheet, safetySheet, instruction } = input;
    const change = planChange('products', storedProducts.get(id), {
      id,
      companyId: company.id,
      name: input.name,
      unit: input.unit,
      imagePath: image && getPublicFileKey(company.id, image),
      productSheetPath:
        productSheet && getPublicFileKey(company.id, productSheet),
      safetySheetPath: safetySheet && getPublicFileKey(company.id, safetySheet),
      instructionPath: instruction && getPublicFileKey(company.id, instruction),
    });
    for (const file of [image, productSheet, safetySheet, instruction]) {
      if (file && isEffective(change)) {
        uploads.set(getPublicFileKey(company.id, file), file);
      }
    }
    return change;
  });
  return { changes, uploads };
}

/** Uploads first, so that an interrupted run leaves no product that names a missing file. */
export async function writeProducts(
  context: AdminContext,
  { changes, uploads }: ProductPlan,
): Promise<void> {
  await uploadFiles(context, uploads);
  await writeChanges(context, changes);
}

export async function upsertProducts(
  context: AdminContext,
  company: Company,
  inputs: readonly ProductInput[],
): Promise<Product[]> {
  const plan = await planProducts(context, company, inputs);
  await writeProducts(context, plan);
  return listPlannedDocuments(plan.changes);
}
