import { z } from 'zod';
import {
  dateSchema,
  defaultToNull,
  deliveryFields,
  idSchema,
  instantSchema,
  revisionedRecordSchema,
} from './primitives';

export const taskCheckRecordSchema = revisionedRecordSchema.extend({
  userId: idSchema,
  shiftId: idSchema,
  taskId: idSchema,
  /** The date of the shift. */
  date: dateSchema,
  /** `null` when unticked. */
  doneAt: defaultToNull(instantSchema),
});

export const taskCheckSchema = taskCheckRecordSchema.extend(deliveryFields);
export type TaskCheck = z.infer<typeof taskCheckSchema>;

export function getTaskCheckId(
  userId: string,
  shiftId: string,
  taskId: string,
): string {
  return `${userId}_${shiftId}_${taskId}`;
}
