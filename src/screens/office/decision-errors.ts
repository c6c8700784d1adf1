import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';
import { decisionErrorSchema } from '../../domain/decision-input';
import { MAX_NOTE_LENGTH } from '../../domain/schemas/primitives';
import { MAX_ENTRY_MINUTES } from '../../domain/working-time/net-time';

export function translateDecisionError(
  error: FieldError | undefined,
  t: TFunction,
): string | undefined {
  return (
    error &&
    t(`timesheet.errors.${decisionErrorSchema.parse(error.message)}`, {
      maxHours: MAX_ENTRY_MINUTES / 60,
      maxLength: MAX_NOTE_LENGTH,
    })
  );
}
