import { z } from 'zod';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_NAME_LENGTH = 200;

/** Letters, digits, `_` and `-` only, so that an id is safe in a document path and a media key. */
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);
/** Epoch milliseconds. */
export const instantSchema = z.int().nonnegative();
/** `YYYY-MM-DD` in Europe/Berlin. */
export const dateSchema = z.iso.date();
/** `HH:mm` in Europe/Berlin. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
/** ISO weekday: 1 is Monday, 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const mediaKeySchema = z.string().min(1).max(500);

/** Parses a missing field as `null`, the stored form of an absent optional value. */
export function defaultToNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** `id` is the document id. It is added when a document is read and is not stored as a field. */
export const companyDocumentSchema = z.object({
  id: idSchema,
  companyId: idSchema,
});

export const revisionedRecordSchema = companyDocumentSchema.extend({
  /** The previous revision plus 1, or the device time if that is higher. */
  revision: z.int().nonnegative(),
  /** Device time of the first save. */
  recordedAt: instantSchema,
});

export const deliveryFields = {
  /** Device time of the last send; `null` while the record is only on the device. */
  attemptedAt: defaultToNull(instantSchema),
  /** Server time of the last owner write; `null` until a snapshot has delivered it. */
  receivedAt: defaultToNull(instantSchema),
};

/** Written by the office callables only. */
export const decisionFields = {
  officeComment: defaultToNull(noteSchema),
  decidedBy: defaultToNull(idSchema),
  /** A copy, because an employee cannot read another user's document. */
  decidedByName: defaultToNull(nameSchema),
  decidedAt: defaultToNull(instantSchema),
};
