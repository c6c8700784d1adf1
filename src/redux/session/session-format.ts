import { z } from 'zod';
import { identitySchema } from '../../domain/schemas/user';

export const SESSION_STORAGE_KEY = 'session';

const accountSchema = identitySchema.extend({
  companyCode: z.string(),
  username: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

const lockSchema = z.object({
  pinLength: z.int(),
  failedAttemptCount: z.int(),
  isBiometricEnabled: z.boolean(),
});
export type Lock = z.infer<typeof lockSchema>;

export const storedSessionSchema = z.object({
  formatVersion: z.literal(1),
  account: accountSchema.nullable(),
  /** `null` before the PIN is set and after a lockout. The PIN's hash is in the secure storage. */
  lock: lockSchema.nullable(),
  /** The server no longer accepts the sign-in. */
  isExpired: z.boolean(),
});
export type StoredSession = Omit<
  z.infer<typeof storedSessionSchema>,
  'formatVersion'
>;
