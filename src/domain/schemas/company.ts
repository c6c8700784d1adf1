import { z } from 'zod';
import {
  companyDocumentSchema,
  dateSchema,
  defaultToNull,
  mediaKeySchema,
  nameSchema,
  noteSchema,
} from './primitives';

export const federalStateSchema = z.enum([
  'BW',
  'BY',
  'BE',
  'BB',
  'HB',
  'HH',
  'HE',
  'MV',
  'NI',
  'NW',
  'RP',
  'SL',
  'SN',
  'ST',
  'SH',
  'TH',
]);
export type FederalState = z.infer<typeof federalStateSchema>;

/** A closed set, so that the app can name each colour in the user's language. */
export const clothColourSchema = z.enum([
  'red',
  'yellow',
  'blue',
  'green',
  'white',
  'grey',
  'black',
  'orange',
  'pink',
  'purple',
]);
export type ClothColour = z.infer<typeof clothColourSchema>;

export const holidayOverrideSchema = z.object({
  date: dateSchema,
  /** `true` adds a local holiday, `false` removes one of the federal state. */
  isHoliday: z.boolean(),
  name: defaultToNull(nameSchema),
});
export type HolidayOverride = z.infer<typeof holidayOverrideSchema>;

export const mopStepSchema = z.object({
  order: z.int(),
  /** Text by language code; `de` is the fallback. */
  text: z.record(z.string(), noteSchema),
  imagePath: defaultToNull(mediaKeySchema),
});
export type MopStep = z.infer<typeof mopStepSchema>;

export const companySchema = companyDocumentSchema.extend({
  name: nameSchema,
  code: nameSchema,
  federalState: federalStateSchema,
  holidayOverrides: z.array(holidayOverrideSchema).default([]),
  officePhoneNumber: defaultToNull(nameSchema),
  clothColors: z
    .array(z.object({ colour: clothColourSchema, area: nameSchema }))
    .default([]),
  mopSteps: z.array(mopStepSchema).default([]),
});
export type Company = z.infer<typeof companySchema>;
