import { z } from 'zod';
import { idSchema } from './schemas/primitives';

/** The data of a push: ids only, because it passes through Google's and Apple's servers. */
export const pushMessageSchema = z.object({
  type: z.enum([
    'cover_request',
    'chat_message',
    'important_note',
    'shift_assigned',
    'time_entry_decision',
    'absence_decision',
    'order_decision',
    'report_decision',
    'sick_note',
  ]),
  /** The id of the cover request, thread, shift, entry, absence, order or report. */
  targetId: idSchema,
  /** The app ignores a push that is meant for another user of the same phone. */
  recipientId: idSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
