import { z } from 'zod';
import type { TeamInput } from '../operations/teams';
import { nameCell } from '../tables/cells';
import type { Columns } from '../tables/columns';
import { USERNAME_HEADERS } from './reference-cells';

export const TEAM_COLUMNS: Columns = {
  name: {
    headers: ['Team', 'Team', 'Teamname'],
    isRequired: true,
    examples: ['Team Innenstadt', 'Team Innenstadt'],
  },
  userId: {
    headers: USERNAME_HEADERS,
    isRequired: true,
    examples: ['a.yilmaz', 'p.krueger'],
  },
};

/** A row names one member. */
export function createTeamRowSchema(
  userIdCell: z.ZodType<string>,
): z.ZodType<TeamInput> {
  return z
    .object({ name: nameCell, userId: userIdCell })
    .transform(({ name, userId }) => ({ name, memberIds: [userId] }));
}
