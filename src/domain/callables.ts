import { z } from 'zod';
import { absenceTypeSchema } from './schemas/absence';
import { MAX_COVER_RECIPIENT_COUNT } from './schemas/cover-request';
import {
  dateSchema,
  defaultToNull,
  idSchema,
  noteSchema,
} from './schemas/primitives';
import { amendedTimesSchema } from './schemas/time-entry';

const credentialSchema = z.string().min(1).max(200);
const commentSchema = defaultToNull(noteSchema.trim());
const decisionSchema = z.enum(['approved', 'rejected']);

export const credentialsSchema = z.strictObject({
  companyCode: z.string().trim().pipe(credentialSchema),
  username: z.string().trim().pipe(credentialSchema),
  password: credentialSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInResultSchema = z.object({ token: z.string() });

/**
 * The input of each callable that needs a signed-in user. None returns data: results arrive through
 * the listeners. A callable that creates a record takes its id, so that a repeated call is harmless.
 */
export const callableInputSchemas = {
  decideTimeEntry: z.strictObject({
    entryId: idSchema,
    decision: decisionSchema,
    comment: commentSchema,
    amendedTimes: defaultToNull(amendedTimesSchema),
  }),
  acknowledgeTimeEntryFlags: z.strictObject({ entryId: idSchema }),
  decideAbsence: z.strictObject({
    absenceId: idSchema,
    decision: decisionSchema,
    comment: commentSchema,
  }),
  decideOrder: z.strictObject({
    orderId: idSchema,
    decision: z.enum(['approved', 'rejected', 'delivered']),
    comment: commentSchema,
  }),
  updateReportStatus: z.strictObject({
    reportId: idSchema,
    status: z.enum(['seen', 'resolved']),
    /** The status that the caller saw. It tells Reject from Done, which both set `resolved`. */
    expectedStatus: defaultToNull(z.enum(['open', 'seen'])),
    comment: commentSchema,
  }),
  recordAbsence: z.strictObject({
    absenceId: idSchema,
    userId: idSchema,
    type: absenceTypeSchema,
    from: dateSchema,
    to: dateSchema,
    note: commentSchema,
  }),
  recordTimeEntry: z.strictObject({
    entryId: idSchema,
    userId: idSchema,
    shiftId: defaultToNull(idSchema),
    ...amendedTimesSchema.shape,
    reason: noteSchema.trim().min(1),
    replacesEntryId: defaultToNull(idSchema),
  }),
  setImportantNote: z.strictObject({ shiftId: idSchema, note: commentSchema }),
  assignShift: z.strictObject({ shiftId: idSchema, userId: idSchema }),
  createCoverRequest: z.strictObject({
    coverRequestId: idSchema,
    shiftId: idSchema,
    recipientIds: z.array(idSchema).min(1).max(MAX_COVER_RECIPIENT_COUNT),
  }),
  withdrawCoverRequest: z.strictObject({ coverRequestId: idSchema }),
  acceptCoverRequest: z.strictObject({ coverRequestId: idSchema }),
  declineCoverRequest: z.strictObject({ coverRequestId: idSchema }),
};

export type CallableName = keyof typeof callableInputSchemas;
export type CallableInput<Name extends CallableName> = z.input<
  (typeof callableInputSchemas)[Name]
>;

/** Sent as `details.reason` of an `HttpsError`. The app has one sentence for each. */
export const refusalReasonSchema = z.enum([
  'invalid_credentials',
  'account_locked',
  'account_inactive',
  'session_expired',
  'forbidden',
  'invalid_input',
  'not_found',
  'comment_required',
  'already_decided',
  'own_record',
  'time_overlap',
  'absence_overlap',
  'shift_overlap',
  'shift_closed',
  'assignee_absent',
  'cover_already_requested',
  'already_covered',
  'cover_closed',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export const FUNCTIONS_REGION = 'europe-west3';
