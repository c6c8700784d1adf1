import { z } from 'zod';
import { companyDocumentSchema, idSchema, instantSchema } from './primitives';

const fieldValuesSchema = z.record(z.string(), z.unknown());

export const auditEventSchema = companyDocumentSchema.extend({
  /** The name of the callable or admin command. */
  action: z.string(),
  /** `null` for the employer's tool. */
  actorId: idSchema.nullable(),
  occurredAt: instantSchema,
  collection: z.string(),
  recordId: idSchema,
  /** The changed fields; `before` is `null` for a created record. */
  before: fieldValuesSchema.nullable(),
  after: fieldValuesSchema,
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
