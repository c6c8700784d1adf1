import { z } from 'zod';
import {
  companyDocumentSchema,
  dateSchema,
  defaultToNull,
  idSchema,
  noteSchema,
  timeOfDaySchema,
} from './primitives';

export const shiftSchema = companyDocumentSchema.extend({
  siteId: idSchema,
  userId: defaultToNull(idSchema),
  date: dateSchema,
  start: timeOfDaySchema,
  /** An `end` before `start` lies on the next day. */
  end: timeOfDaySchema,
  isSpecialCleaning: z.boolean().default(false),
  importantNote: defaultToNull(noteSchema),
  status: z.enum(['planned', 'open_for_cover', 'assigned', 'cancelled']),
});
export type Shift = z.infer<typeof shiftSchema>;
