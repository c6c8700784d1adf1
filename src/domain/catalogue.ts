import type { Product } from './schemas/product';
import { DAY_MS } from './time/units';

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

/** The absolute value covers a device clock that was set back. */
export function isCatalogueStale(
  loadedAt: number | null,
  now: number,
): boolean {
  return loadedAt === null || Math.abs(now - loadedAt) >= DAY_MS;
}
