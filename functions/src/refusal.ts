import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';
import type { RefusalReason } from '../../src/domain/callables';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_credentials: 'unauthenticated',
  account_locked: 'resource-exhausted',
  account_inactive: 'permission-denied',
  session_expired: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  comment_required: 'invalid-argument',
  already_decided: 'failed-precondition',
  own_record: 'permission-denied',
  time_overlap: 'failed-precondition',
  absence_overlap: 'failed-precondition',
  shift_overlap: 'failed-precondition',
  shift_closed: 'failed-precondition',
  assignee_absent: 'failed-precondition',
  cover_already_requested: 'failed-precondition',
  already_covered: 'failed-precondition',
  cover_closed: 'failed-precondition',
};

/** An expected negative answer. The app translates `reason`; `message` is for developers. */
export class Refusal extends HttpsError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason], message, { reason });
    this.reason = reason;
  }
}

export function parseInput<Input>(
  schema: z.ZodType<Input>,
  data: unknown,
): Input {
  const result = schema.safeParse(data);
  if (!result.success) {
    const issues = result.error.issues
      .slice(0, 5)
      .map(({ path, code }) => `${path.join('.') || 'data'} (${code})`);
    throw new Refusal('invalid_input', `Invalid input: ${issues.join(', ')}.`);
  }
  return result.data;
}
