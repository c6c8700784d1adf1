import type { Product } from './schemas/product';

/** In the order in which someone needs them after an accident. */
export const PRODUCT_SHEET_FIELDS = [
  'safetySheetPath',
  'instructionPath',
  'productSheetPath',
] as const;

/** Lists each key once, because several products can share a sheet. */
export function listSafetySheetKeys(products: readonly Product[]): string[] {
  const keys = products.flatMap(product => [
    product.safetySheetPath,
    product.instructionPath,
  ]);
  return [...new Set(keys.filter(key => key !== null))];
}
