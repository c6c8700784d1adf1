import type { Company } from '../../src/domain/schemas/company';
import type { Room, Site } from '../../src/domain/schemas/site';
import { buildSitesQuery } from './admin-queries';
import {
  type Change,
  listPlannedDocuments,
  planChange,
  writeChanges,
} from './changes';
import type { AdminContext } from './context';
import { assertNoIssues } from './errors';
import { deriveId, findDuplicateKeys, indexById } from './keys';
import { readDocuments } from './read-documents';

/** The key is `name`. An omitted field keeps its stored value. */
export interface SiteInput {
  name: string;
  address: string;
  lat?: number | null;
  lng?: number | null;
  rooms?: Room[];
}

export function getSiteId(company: Company, siteName: string): string {
  return deriveId(company.id, 'site', siteName);
}

export async function readSitesById(
  context: AdminContext,
  company: Company,
): Promise<Map<string, Site>> {
  return indexById(await readDocuments(context, buildSitesQuery(company.id)));
}

export async function planSites(
  context: AdminContext,
  company: Company,
  inputs: readonly SiteInput[],
): Promise<Change<'sites'>[]> {
  assertNoIssues(
    findDuplicateKeys(
      inputs.map(({ name }) => getSiteId(company, name)),
      'name',
      'An earlier row has the same site name.',
    ),
  );
  const storedSites = await readSitesById(context, company);
  return inputs.map(input => {
    const id = getSiteId(company, input.name);
    return planChange('sites', storedSites.get(id), {
      ...input,
      id,
      companyId: company.id,
    });
  });
}

export async function upsertSites(
  context: AdminContext,
  company: Company,
  inputs: readonly SiteInput[],
): Promise<Site[]> {
  const changes = await planSites(context, company, inputs);
  await writeChanges(context, changes);
  return listPlannedDocuments(changes);
}
