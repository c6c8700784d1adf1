import { z } from 'zod';
import {
  decisionFields,
  defaultToNull,
  deliveryFields,
  idSchema,
  instantSchema,
  nameSchema,
  revisionedRecordSchema,
} from './primitives';

export const MAX_ORDER_QUANTITY = 99;
/** The security rules validate each line, and their expression limit bounds the count. */
export const MAX_ORDER_LINE_COUNT = 12;

export const orderLineSchema = z.object({
  productId: idSchema,
  qty: z.int().min(1).max(MAX_ORDER_QUANTITY),
  /** A copy, so that the line stays readable after the product has left the catalogue. */
  productName: defaultToNull(nameSchema),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderRecordSchema = revisionedRecordSchema.extend({
  userId: idSchema,
  siteId: defaultToNull(idSchema),
  lines: z.array(orderLineSchema).min(1).max(MAX_ORDER_LINE_COUNT),
  status: z.enum(['sent', 'approved', 'rejected', 'delivered']),
  createdAt: instantSchema,
});

export const orderSchema = orderRecordSchema.extend({
  ...deliveryFields,
  ...decisionFields,
});
export type Order = z.infer<typeof orderSchema>;
