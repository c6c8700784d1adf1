import { z } from 'zod';
import {
  decisionFields,
  defaultToNull,
  deliveryFields,
  idSchema,
  instantSchema,
  mediaKeySchema,
  noteSchema,
  revisionedRecordSchema,
} from './primitives';

export const MAX_REPORT_PHOTO_COUNT = 10;

export const reportKindSchema = z.enum([
  'missing',
  'defect',
  'damage',
  'before',
  'after',
]);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const reportRecordSchema = revisionedRecordSchema.extend({
  userId: idSchema,
  siteId: idSchema,
  shiftId: defaultToNull(idSchema),
  kind: reportKindSchema,
  text: defaultToNull(noteSchema),
  photoPaths: z.array(mediaKeySchema).max(MAX_REPORT_PHOTO_COUNT),
  /** Capture time of the first photo, or the time of saving if there is none. */
  takenAt: instantSchema,
  status: z.enum(['open', 'seen', 'resolved']),
});

export const reportSchema = reportRecordSchema.extend({
  ...deliveryFields,
  ...decisionFields,
});
export type Report = z.infer<typeof reportSchema>;
