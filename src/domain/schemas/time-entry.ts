import { z } from 'zod';
import {
  dateSchema,
  decisionFields,
  defaultToNull,
  deliveryFields,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  revisionedRecordSchema,
} from './primitives';

export const MAX_BREAK_COUNT = 100;

export const breakSchema = z.object({
  start: instantSchema,
  end: defaultToNull(instantSchema),
});
export type Break = z.infer<typeof breakSchema>;

export const reviewFlagSchema = z.enum([
  'no_location',
  'outside_geofence',
  'over_max_duration',
  'clock_skew',
  'late_sync',
  'invalid_times',
  'overlap',
  'shift_changed',
]);
export type ReviewFlag = z.infer<typeof reviewFlagSchema>;

/** The fields that the owner writes. */
export const timeEntryRecordSchema = revisionedRecordSchema.extend({
  userId: idSchema,
  /** `shiftId` and `siteId` are `null` for a manual entry without a planned shift. */
  shiftId: defaultToNull(idSchema),
  siteId: defaultToNull(idSchema),
  /** The Berlin date of `clockIn`. */
  date: dateSchema,
  clockIn: instantSchema,
  clockOut: defaultToNull(instantSchema),
  breaks: z.array(breakSchema).max(MAX_BREAK_COUNT).default([]),
  /** The break of a manual entry, which has no `breaks`. */
  breakMinutes: defaultToNull(z.int().nonnegative()),
  inLat: defaultToNull(latitudeSchema),
  inLng: defaultToNull(longitudeSchema),
  inAccuracyMeters: defaultToNull(z.number().nonnegative()),
  outLat: defaultToNull(latitudeSchema),
  outLng: defaultToNull(longitudeSchema),
  outAccuracyMeters: defaultToNull(z.number().nonnegative()),
  source: z.enum(['live', 'manual']),
  status: z.enum([
    'running',
    'done',
    'pending_approval',
    'approved',
    'rejected',
    'replaced',
  ]),
  reason: defaultToNull(noteSchema),
  replacesEntryId: defaultToNull(idSchema),
});
export type TimeEntryRecord = z.infer<typeof timeEntryRecordSchema>;

/** Times that the office may set when it approves a manual entry. */
export const amendedTimesSchema = z.object({
  clockIn: instantSchema,
  clockOut: instantSchema,
  breakMinutes: z.int().nonnegative(),
});
export type AmendedTimes = z.infer<typeof amendedTimesSchema>;

export const timeEntrySchema = timeEntryRecordSchema.extend({
  ...deliveryFields,
  ...decisionFields,
  /** The rules do not check the elements. A malformed one makes the times invalid, not the entry unreadable. */
  breaks: z.array(breakSchema.catch({ start: 0, end: 0 })).default([]),
  /** Takes precedence over the recorded times, which stay as the owner sent them. */
  amendedTimes: defaultToNull(amendedTimesSchema),
  netMinutes: defaultToNull(z.int()),
  autoBreakMinutes: defaultToNull(z.int()),
  reviewFlags: z.array(reviewFlagSchema).default([]),
  flagsAcknowledgedAt: defaultToNull(instantSchema),
  /** `true` while the entry has a flag that the office has not marked as seen. */
  hasOpenFlags: z.boolean().default(false),
  checkedRevision: defaultToNull(z.int()),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
