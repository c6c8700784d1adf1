import { z } from 'zod';
import {
  dateSchema,
  decisionFields,
  defaultToNull,
  deliveryFields,
  idSchema,
  mediaKeySchema,
  noteSchema,
  revisionedRecordSchema,
} from './primitives';

/** `holiday` is entered by the employer only. */
export const absenceTypeSchema = z.enum(['vacation', 'sick', 'holiday']);
export type AbsenceType = z.infer<typeof absenceTypeSchema>;

export const absenceRecordSchema = revisionedRecordSchema.extend({
  userId: idSchema,
  type: absenceTypeSchema,
  from: dateSchema,
  to: dateSchema,
  note: defaultToNull(noteSchema),
  attachmentPath: defaultToNull(mediaKeySchema),
  status: z.enum(['requested', 'approved', 'rejected', 'withdrawn']),
});

export const absenceSchema = absenceRecordSchema.extend({
  ...deliveryFields,
  ...decisionFields,
});
export type Absence = z.infer<typeof absenceSchema>;
