import { z } from 'zod';
import { MAX_NOTE_LENGTH } from './schemas/primitives';
import type { AmendedTimes, TimeEntry } from './schemas/time-entry';
import { getBerlinInterval, getBerlinTimeOfDay } from './time/berlin-time';
import {
  findManualTimesError,
  type ManualTimesError,
} from './working-time/manual-entry';

export type Decision = 'approved' | 'rejected';

export const decisionErrorSchema = z.enum([
  'reason_required',
  'text_too_long',
  'break_invalid',
  'break_too_long',
  'end_not_after_start',
  'too_long',
  'in_future',
]);
type DecisionError = z.infer<typeof decisionErrorSchema>;

const timeFieldsSchema = z.object({
  start: z.string(),
  end: z.string(),
  breakMinutes: z.string(),
});
type TimeFields = z.infer<typeof timeFieldsSchema>;

const decisionFieldsSchema = z.object({
  comment: z.string().trim(),
  /** Present only for the approval of a time entry. */
  times: timeFieldsSchema.nullable(),
});
export type DecisionFields = z.infer<typeof decisionFieldsSchema>;

export function getTimeFields(entry: TimeEntry): TimeFields {
  return {
    start: getBerlinTimeOfDay(entry.clockIn),
    end: getBerlinTimeOfDay(entry.clockOut ?? entry.clockIn),
    breakMinutes: String(entry.breakMinutes ?? 0),
  };
}

/** An end before the start means the next day, and an empty break means none. */
function parseTimeFields(date: string, fields: TimeFields): AmendedTimes {
  const { start, end } = getBerlinInterval({ date, ...fields });
  return {
    clockIn: start,
    clockOut: end,
    breakMinutes: Number(fields.breakMinutes),
  };
}

/** Returns `null` if `fields` equal the times that the employee sent. */
export function getAmendedTimes(
  entry: TimeEntry,
  fields: TimeFields,
): AmendedTimes | null {
  const times = parseTimeFields(entry.date, fields);
  const sent = getTimeFields(entry);
  const isUnchanged =
    fields.start === sent.start &&
    fields.end === sent.end &&
    times.breakMinutes === Number(sent.breakMinutes);
  return isUnchanged ? null : times;
}

function findTimesError(
  date: string,
  fields: TimeFields,
  now: number,
): ManualTimesError | 'break_invalid' | null {
  return /^\d*$/.test(fields.breakMinutes.trim())
    ? findManualTimesError(parseTimeFields(date, fields), now)
    : 'break_invalid';
}

/** `entryDate` is the date on which `times` start. An issue's message is a `DecisionError`. */
export function createDecisionSchema(
  decision: Decision,
  entryDate: string | null,
  getNow: () => number,
): z.ZodType<DecisionFields, DecisionFields> {
  return decisionFieldsSchema.superRefine(({ comment, times }, context) => {
    function addIssue(path: string[], message: DecisionError): void {
      context.addIssue({ code: 'custom', path, message });
    }

    if (decision === 'rejected' && comment === '') {
      addIssue(['comment'], 'reason_required');
    }
    if (comment.length > MAX_NOTE_LENGTH) {
      addIssue(['comment'], 'text_too_long');
    }
    const error =
      times && entryDate !== null && findTimesError(entryDate, times, getNow());
    if (error === 'break_invalid' || error === 'break_too_long') {
      addIssue(['times', 'breakMinutes'], error);
    } else if (error) {
      addIssue(['times', 'end'], error);
    }
  });
}
