import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { refusalReasonSchema } from '../../domain/callables';
import { BackendError, type BackendErrorReason } from './backend-error';

const REASONS_BY_CODE: Record<string, BackendErrorReason> = {
  'permission-denied': 'forbidden',
  'invalid-argument': 'invalid_input',
  unauthenticated: 'session_expired',
  'functions/unauthenticated': 'session_expired',
  'functions/permission-denied': 'forbidden',
  'functions/invalid-argument': 'invalid_input',
  'auth/user-disabled': 'session_expired',
  'auth/user-token-expired': 'session_expired',
  'auth/invalid-user-token': 'session_expired',
};

const refusalSchema = z.object({
  details: z.object({ reason: refusalReasonSchema }),
});

/** An unlisted code is retryable: offline, the SDKs answer `unknown` or `functions/internal`. */
export function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) {
    return error;
  }
  const refusal = refusalSchema.safeParse(error);
  const reasonOfCode =
    error instanceof FirebaseError ? REASONS_BY_CODE[error.code] : undefined;
  return new BackendError(
    refusal.data?.details.reason ?? reasonOfCode ?? 'network',
    String(error),
  );
}
