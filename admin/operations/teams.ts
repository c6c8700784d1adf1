import { groupItems } from '../../src/domain/dispatch/group-items';
import type { ChatThread } from '../../src/domain/schemas/chat';
import type { Company } from '../../src/domain/schemas/company';
import { buildThreadsQuery } from './admin-queries';
import {
  type Change,
  listPlannedDocuments,
  planChange,
  writeChanges,
} from './changes';
import type { AdminContext } from './context';
import { deriveId, indexById } from './keys';
import { readDocuments } from './read-documents';

/** The key is `name`. Inputs with the same name add up to one team. */
export interface TeamInput {
  name: string;
  memberIds: string[];
}

/** Replaces the members of each team that `inputs` name. Messages stay. */
export async function planTeams(
  context: AdminContext,
  company: Company,
  inputs: readonly TeamInput[],
): Promise<Change<'chatThreads'>[]> {
  const storedThreads = indexById(
    await readDocuments(context, buildThreadsQuery(company.id)),
  );
  const inputsByThreadId = groupItems(
    inputs,
    ({ name }) => `team_${deriveId(company.id, 'team', name)}`,
  );
  return [...inputsByThreadId].map(([id, teamInputs]) =>
    planChange('chatThreads', storedThreads.get(id), {
      id,
      companyId: company.id,
      kind: 'team',
      title: teamInputs[0]?.name,
      memberIds: [
        ...new Set(teamInputs.flatMap(team => team.memberIds)),
      ].sort(),
    }),
  );
}

export async function upsertTeams(
  context: AdminContext,
  company: Company,
  inputs: readonly TeamInput[],
): Promise<ChatThread[]> {
  const changes = await planTeams(context, company, inputs);
  await writeChanges(context, changes);
  return listPlannedDocuments(changes);
}
