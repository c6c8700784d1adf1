import { z } from 'zod';
import {
  type Absence,
  type AbsenceType,
  absenceTypeSchema,
} from '../schemas/absence';
import { dateSchema, MAX_NOTE_LENGTH } from '../schemas/primitives';
import { addDays, type DateRange } from '../time/calendar-date';
import {
  findOverlappingAbsence,
  findRangeError,
  startsTooEarly,
} from './absence-request';

const valuesSchema = z.object({
  type: absenceTypeSchema,
  from: dateSchema,
  to: dateSchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});
export type AbsenceValues = z.infer<typeof valuesSchema>;

/** The message of an issue on `from` or `to` is one of these codes. */
export const absenceErrorSchema = z.enum([
  'vacation_in_past',
  'sick_too_early',
  'end_before_start',
  'too_long',
  'overlap',
]);
type AbsenceError = z.infer<typeof absenceErrorSchema>;

export interface AbsenceContext {
  now: number;
  otherAbsences: readonly Absence[];
  /** `false` for the office, which may record any start date. */
  hasStartLimit: boolean;
}

/** Today for a sick note, else tomorrow. */
export function getDefaultRange(type: AbsenceType, today: string): DateRange {
  const date = type === 'sick' ? today : addDays(today, 1);
  return { from: date, to: date };
}

function findStartError(
  values: AbsenceValues,
  { now, otherAbsences, hasStartLimit }: AbsenceContext,
): AbsenceError | null {
  if (hasStartLimit && startsTooEarly(values, now)) {
    return values.type === 'sick' ? 'sick_too_early' : 'vacation_in_past';
  }
  return findOverlappingAbsence(values, otherAbsences) ? 'overlap' : null;
}

/** `getContext` runs at each validation, because the date and the absences change while the form is open. */
export function createAbsenceSchema(
  getContext: () => AbsenceContext,
): typeof valuesSchema {
  return valuesSchema.superRefine((values, refinement) => {
    const errors = {
      from: findStartError(values, getContext()),
      to: findRangeError(values),
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) {
        refinement.addIssue({ code: 'custom', path: [field], message });
      }
    }
  });
}
