import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import {
  defaultToNull,
  idSchema,
  instantSchema,
  nameSchema,
} from '../../../src/domain/schemas/primitives';

export const CREDENTIALS_COLLECTION = 'credentials';

export const attemptCounterSchema = z.object({
  failedAttemptCount: z.int().nonnegative().default(0),
  lockedUntil: defaultToNull(instantSchema),
});

/** The document `credentials/{getCredentialId(…)}`, which no client can read. */
export const credentialDocumentSchema = attemptCounterSchema.extend({
  companyId: idSchema,
  userId: idSchema,
  username: nameSchema,
  /** The email of the Auth user: `getInternalEmail(userId)`. */
  email: z.string(),
  /** The result of `hashPassword`. */
  passwordHash: z.string(),
});
export type CredentialDocument = z.infer<typeof credentialDocumentSchema>;

/** Company codes and usernames ignore case, surrounding spaces and Unicode composition. */
export function normalizeSignInName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** A digest, because a username may contain characters that a document id may not. */
export function getCredentialId(companyCode: string, username: string): string {
  return createHash('sha256')
    .update(JSON.stringify([companyCode, username].map(normalizeSignInName)))
    .digest('hex');
}

/** Holds no personal data. The `.invalid` top-level domain never resolves. */
export function getInternalEmail(userId: string): string {
  return `${userId.toLowerCase()}@users.glanzzeit.invalid`;
}

// OWASP's scrypt parameters for 16 MiB of memory. Changing them invalidates every stored hash.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(
      password.normalize('NFC'),
      salt,
      KEY_BYTES,
      SCRYPT_OPTIONS,
      (error, key) => (error ? reject(error) : resolve(key)),
    );
  });
}

/** Returns `<salt>:<key>` in hexadecimal. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES).toString('hex');
  const key = await deriveKey(password, salt);
  return `${salt}:${key.toString('hex')}`;
}

/** Takes the same time if `passwordHash` is `null`, so that timing does not reveal an unknown user. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  const [salt = '', expectedKey] = passwordHash?.split(':') ?? [];
  const key = await deriveKey(password, salt);
  return (
    expectedKey !== undefined &&
    timingSafeEqual(key, Buffer.from(expectedKey, 'hex'))
  );
}
