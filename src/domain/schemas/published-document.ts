import { z } from 'zod';
import {
  companyDocumentSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  mediaKeySchema,
  nameSchema,
} from './primitives';

export const documentCategorySchema = z.enum([
  'payslip',
  'contract',
  'briefing',
]);
export type DocumentCategory = z.infer<typeof documentCategorySchema>;

export const publishedDocumentSchema = companyDocumentSchema.extend({
  /** The addressee; `null` for a document that all members can read. */
  userId: defaultToNull(idSchema),
  category: documentCategorySchema,
  title: nameSchema,
  path: mediaKeySchema,
  publishedAt: instantSchema,
});
export type PublishedDocument = z.infer<typeof publishedDocumentSchema>;
