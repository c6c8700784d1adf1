import { z } from 'zod';
import {
  companyDocumentSchema,
  defaultToNull,
  mediaKeySchema,
  nameSchema,
} from './primitives';

export const productSchema = companyDocumentSchema.extend({
  name: nameSchema,
  unit: nameSchema,
  imagePath: defaultToNull(mediaKeySchema),
  productSheetPath: defaultToNull(mediaKeySchema),
  safetySheetPath: defaultToNull(mediaKeySchema),
  instructionPath: defaultToNull(mediaKeySchema),
});
export type Product = z.infer<typeof productSchema>;
