import { z } from 'zod';
import {
  type RecordCollectionName,
  recordWriteSchema,
} from '../../domain/collections';

export const QUEUE_FORMAT_VERSION = 1;

const itemSchema = z.object({
  formatVersion: z.literal(QUEUE_FORMAT_VERSION),
  /** The position in the queue. */
  sequence: z.int(),
  /** `<collection>/<id>` of the record, or of the record that the photo belongs to. */
  recordKey: z.string(),
});

const queuedRecordSchema = itemSchema.extend({
  type: z.literal('record'),
  write: recordWriteSchema,
  /** A failed item stays on the device and is skipped until the user retries it. */
  failure: z.enum(['conflict', 'invalid']).nullable(),
});
export type QueuedRecord = z.infer<typeof queuedRecordSchema>;

const queuedPhotoSchema = itemSchema.extend({
  type: z.literal('photo'),
  mediaKey: z.string(),
  failure: z
    .enum([
      'forbidden',
      'not_found',
      'too_large',
      'not_an_image',
      'conflict',
      'storage',
    ])
    .nullable(),
});
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

export const queueItemSchema = z.discriminatedUnion('type', [
  queuedRecordSchema,
  queuedPhotoSchema,
]);
export type QueueItem = z.infer<typeof queueItemSchema>;

export function getRecordKey(
  collection: RecordCollectionName,
  id: string,
): string {
  return `${collection}/${id}`;
}

/** Unique within one user's queue. */
export function getItemKey(item: QueueItem): string {
  return item.type === 'record' ? item.recordKey : `photos/${item.mediaKey}`;
}
