import { randomInt } from 'node:crypto';

/** Lower case only, and without i, l, o, 0 and 1, which are misread from paper. */
const PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
/** 12 characters of this alphabet hold 59 bits. */
const PASSWORD_LENGTH = 12;

export function generatePassword(): string {
  return Array.from({ length: PASSWORD_LENGTH }, () =>
    PASSWORD_ALPHABET.charAt(randomInt(PASSWORD_ALPHABET.length)),
  ).join('');
}
