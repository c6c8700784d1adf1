import { z } from 'zod';
import {
  defaultToNull,
  deliveryFields,
  idSchema,
  instantSchema,
  revisionedRecordSchema,
} from './primitives';

export const readReceiptRecordSchema = revisionedRecordSchema.extend({
  userId: idSchema,
  targetId: idSchema,
  /** `briefing` is the confirmation "I have read this", the only type that the office can read. */
  targetType: z.enum(['document', 'briefing', 'thread']),
  readAt: instantSchema,
  /** For a thread: the number of other senders' messages that the user has seen. */
  readMessageCount: defaultToNull(z.int().nonnegative()),
});

export const readReceiptSchema = readReceiptRecordSchema.extend(deliveryFields);
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export function getReadReceiptId(userId: string, targetId: string): string {
  return `${userId}_${targetId}`;
}
