import { z } from 'zod';
import {
  companyDocumentSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';
import { shiftSchema } from './shift';

export const MAX_COVER_RECIPIENT_COUNT = 200;

/** Carries a copy of the shift's details, because a recipient cannot read the shift. */
export const coverRequestSchema = companyDocumentSchema.extend({
  ...shiftSchema.pick({
    siteId: true,
    date: true,
    start: true,
    end: true,
    isSpecialCleaning: true,
  }).shape,
  shiftId: idSchema,
  siteName: nameSchema,
  siteAddress: nameSchema,
  sentTo: z.array(idSchema),
  declinedBy: z.array(idSchema).default([]),
  acceptedBy: defaultToNull(idSchema),
  status: z.enum(['open', 'filled', 'withdrawn']),
  createdAt: instantSchema,
});
export type CoverRequest = z.infer<typeof coverRequestSchema>;
