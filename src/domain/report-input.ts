import { z } from 'zod';
import {
  instantSchema,
  mediaKeySchema,
  noteSchema,
} from './schemas/primitives';
import {
  MAX_REPORT_PHOTO_COUNT,
  type Report,
  type ReportKind,
  reportKindSchema,
} from './schemas/report';

/** The kinds that "Report issue" offers. Every other kind is evidence and needs a photo from the camera. */
export const ISSUE_KINDS = [
  'missing',
  'defect',
] as const satisfies ReportKind[];

/** The `message` of an issue of `reportInputSchema`. */
export const reportInputErrorSchema = z.enum([
  'kind_required',
  'photo_required',
  'content_required',
]);

function requiresPhoto(kind: ReportKind | null): boolean {
  return kind !== null && !ISSUE_KINDS.some(issueKind => issueKind === kind);
}

/** Before and after photos stay out of the office's inbox, so their status never changes. */
export function isDecidedByOffice({ kind }: Pick<Report, 'kind'>): boolean {
  return kind !== 'before' && kind !== 'after';
}

const errors = reportInputErrorSchema.enum;

export const reportInputSchema = z
  .object({
    kind: reportKindSchema
      .nullable()
      .pipe(z.enum(reportKindSchema.options, errors.kind_required)),
    text: z.string().trim().pipe(noteSchema),
    photos: z
      .array(z.object({ key: mediaKeySchema, takenAt: instantSchema }))
      .max(MAX_REPORT_PHOTO_COUNT),
  })
  .refine(({ kind, photos }) => photos.length > 0 || !requiresPhoto(kind), {
    path: ['photos'],
    error: errors.photo_required,
  })
  .refine(
    ({ kind, photos, text }) =>
      photos.length > 0 || text !== '' || requiresPhoto(kind),
    {
      path: ['text'],
      error: errors.content_required,
      // Also checked while `kind` is missing, so that the form shows both errors at once.
      when: () => true,
    },
  );
export type ReportFormValues = z.input<typeof reportInputSchema>;
export type ReportInput = z.output<typeof reportInputSchema>;
