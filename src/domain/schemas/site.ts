import { z } from 'zod';
import {
  companyDocumentSchema,
  defaultToNull,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  noteSchema,
  weekdaySchema,
} from './primitives';

export const taskSchema = z.object({
  /** Unique within the site. */
  id: idSchema,
  title: noteSchema.min(1),
  isSpecialRequest: z.boolean().default(false),
  /** An empty list means every day. */
  weekdays: z.array(weekdaySchema).default([]),
});
export type Task = z.infer<typeof taskSchema>;

export const roomSchema = z.object({
  id: idSchema,
  name: nameSchema,
  sort: z.int(),
  tasks: z.array(taskSchema),
});
export type Room = z.infer<typeof roomSchema>;

export const siteSchema = companyDocumentSchema.extend({
  name: nameSchema,
  address: nameSchema,
  lat: defaultToNull(latitudeSchema),
  lng: defaultToNull(longitudeSchema),
  rooms: z.array(roomSchema).default([]),
});
export type Site = z.infer<typeof siteSchema>;
