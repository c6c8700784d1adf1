import { z } from 'zod';
import type { ProductInput } from '../operations/products';
import { createFileCell, nameCell } from '../tables/cells';
import type { Columns } from '../tables/columns';
import { IMAGE_HEADERS } from './reference-cells';

export const PRODUCT_COLUMNS: Columns = {
  name: {
    headers: ['Produkt', 'Product', 'Artikel', 'Name'],
    isRequired: true,
    examples: ['Glasreiniger', 'Müllbeutel 60 l'],
  },
  unit: {
    headers: ['Einheit', 'Unit'],
    isRequired: true,
    examples: ['Flasche 1 l', 'Rolle'],
  },
  image: { headers: IMAGE_HEADERS, examples: ['', ''] },
  productSheet: {
    headers: ['Produktdatenblatt', 'Product sheet', 'Product data sheet'],
    examples: ['', ''],
  },
  safetySheet: {
    headers: ['Sicherheitsdatenblatt', 'Safety sheet', 'Safety data sheet'],
    examples: ['', ''],
  },
  instruction: {
    headers: ['Betriebsanweisung', 'Instruction', 'Operating instruction'],
    examples: ['', ''],
  },
};

export function createProductRowSchema(
  tablePath: string,
): z.ZodType<ProductInput> {
  const pdfCell = createFileCell(tablePath, 'pdf').nullish();
  return z.object({
    name: nameCell,
    unit: nameCell,
    image: createFileCell(tablePath, 'image').nullish(),
    productSheet: pdfCell,
    safetySheet: pdfCell,
    instruction: pdfCell,
  });
}
