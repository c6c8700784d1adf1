import { z } from 'zod';
import { federalStateSchema } from './company';
import { DEFAULT_LANGUAGE, languageSchema } from './language';
import {
  companyDocumentSchema,
  defaultToNull,
  instantSchema,
  nameSchema,
  weekdaySchema,
} from './primitives';

export const roleSchema = z.enum(['employee', 'office']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = companyDocumentSchema.extend({
  role: roleSchema,
  displayName: nameSchema,
  language: languageSchema.default(DEFAULT_LANGUAGE),
  /** `<channel>:<token>`, where the channel is `fcm` or `apns`. */
  pushToken: defaultToNull(z.string().max(4096)),
  faceUnlock: z.boolean().default(false),
  isActive: z.boolean(),
  /** Sign-ins before this instant are revoked. Truncated to a whole second. */
  sessionsValidFrom: defaultToNull(instantSchema),
  personnelNumber: defaultToNull(nameSchema),
  federalState: defaultToNull(federalStateSchema),
  workWeekdays: z.array(weekdaySchema).default([1, 2, 3, 4, 5]),
  weeklyContractMinutes: defaultToNull(z.int().nonnegative()),
  annualVacationDays: defaultToNull(z.number().nonnegative()),
});
export type User = z.infer<typeof userSchema>;

/** The fields of a user document that its owner may write. */
export type UserPreferences = Pick<
  User,
  'language' | 'pushToken' | 'faceUnlock'
>;

/** The signed-in user, as stated by the ID token. */
export const identitySchema = z.object({
  userId: userSchema.shape.id,
  companyId: userSchema.shape.companyId,
  role: roleSchema,
});
export type Identity = z.infer<typeof identitySchema>;
