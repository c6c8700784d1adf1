import type { z } from 'zod';
import { normalizeSignInName } from '../../functions/src/auth/credentials';
import type { Company } from '../../src/domain/schemas/company';
import type { Site } from '../../src/domain/schemas/site';
import type { Account } from '../operations/accounts';
import { getSiteId } from '../operations/sites';
import { createCell } from '../tables/cells';
import type { Column } from '../tables/columns';

export const SITE_HEADERS: Column['headers'] = [
  'Objekt',
  'Site',
  'Objektname',
  'Site name',
];
export const USERNAME_HEADERS: Column['headers'] = [
  'Benutzername',
  'Username',
  'Benutzer',
  'Nutzername',
  'User',
];
export const WEEKDAYS_HEADERS: Column['headers'] = [
  'Wochentage',
  'Weekdays',
  'Wochentag',
  'Weekday',
];
export const IMAGE_HEADERS: Column['headers'] = [
  'Bild',
  'Image',
  'Foto',
  'Picture',
];

/** Resolves a site name to its id. */
export function createSiteIdCell(
  company: Company,
  sitesById: Map<string, Site>,
): z.ZodType<string> {
  return createCell(
    'a site of this company (see import-sites)',
    name => sitesById.get(getSiteId(company, name))?.id,
  );
}

/** Resolves a username to the user's id. */
export function createUserIdCell(
  accounts: Map<string, Account>,
): z.ZodType<string> {
  return createCell(
    'a username of this company (see import-users)',
    username => accounts.get(normalizeSignInName(username))?.user.id,
  );
}
