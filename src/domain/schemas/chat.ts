import { z } from 'zod';
import {
  companyDocumentSchema,
  defaultToNull,
  deliveryFields,
  idSchema,
  instantSchema,
  mediaKeySchema,
  nameSchema,
  revisionedRecordSchema,
} from './primitives';

export const MAX_MESSAGE_LENGTH = 4000;

export const chatThreadSchema = companyDocumentSchema.extend({
  kind: z.enum(['office', 'team']),
  /** The team's name, or the employee's name for an office thread. */
  title: nameSchema,
  memberIds: z.array(idSchema),
  lastMessage: defaultToNull(
    z.object({
      id: idSchema,
      senderId: idSchema,
      senderName: nameSchema,
      /** The start of the message's text. */
      text: defaultToNull(z.string()),
      hasPhoto: z.boolean(),
      receivedAt: instantSchema,
    }),
  ),
  /** Messages per sender id, from which a reader's unread count follows without reading messages. */
  messageCounts: z.record(z.string(), z.int().nonnegative()).default({}),
  /** Server time of the last message; `null` in a thread without messages. */
  lastMessageAt: defaultToNull(instantSchema),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const messageRecordSchema = revisionedRecordSchema.extend({
  threadId: idSchema,
  senderId: idSchema,
  senderName: nameSchema,
  text: defaultToNull(z.string().max(MAX_MESSAGE_LENGTH)),
  photoPath: defaultToNull(mediaKeySchema),
  /** The sender's device time. Messages are ordered by `receivedAt` instead. */
  sentAt: instantSchema,
});

export const messageSchema = messageRecordSchema.extend(deliveryFields);
export type Message = z.infer<typeof messageSchema>;

export function getOfficeThreadId(userId: string): string {
  return `office_${userId}`;
}
