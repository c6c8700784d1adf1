import type { TFunction } from 'i18next';
import { DEFAULT_LANGUAGE } from '../domain/schemas/language';
import { getTranslator } from './translator';

// A suggested reason is stored in German, so that the office can read it whatever the sender's language.

export const SUGGESTED_REASON_KEYS = [
  'timesheet.reasons.forgot',
  'timesheet.reasons.battery',
  'timesheet.reasons.noPhone',
] as const;

function convertReason(
  reason: string,
  translateSource: TFunction,
  translateTarget: TFunction,
): string {
  const key = SUGGESTED_REASON_KEYS.find(
    candidate => translateSource(candidate) === reason,
  );
  return key ? translateTarget(key) : reason;
}

export function toStoredReason(reason: string, t: TFunction): string {
  return convertReason(reason, t, getTranslator(DEFAULT_LANGUAGE).t);
}

/** Translates a suggested reason, and returns typed text unchanged. */
export function translateReason(storedReason: string, t: TFunction): string {
  return convertReason(storedReason, getTranslator(DEFAULT_LANGUAGE).t, t);
}
