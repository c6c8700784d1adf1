import { useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useQueries, useQuery } from '../../hooks/useQuery';
import { getActiveUsersQuery } from '../../redux/office/office-queries';

/** Maps the ids of all active users, and of the deactivated ones among `userIds`, to their names. */
export function useUserNames(
  userIds: readonly (string | null)[],
): ReadonlyMap<string | null, string> {
  const { documents: activeUsers, status } = useQuery(
    getActiveUsersQuery(useAccount().companyId),
  );
  const activeUserIds = useMemo(
    () => new Set(activeUsers.map(({ id }) => id)),
    [activeUsers],
  );
  const { documents: deactivatedUsers } = useQueries(
    [...new Set(userIds)].flatMap(id =>
      status === 'loaded' && id !== null && !activeUserIds.has(id)
        ? [{ collection: 'users' as const, id }]
        : [],
    ),
  );
  return useMemo(
    () =>
      new Map(
        [...activeUsers, ...deactivatedUsers].map(({ id, displayName }) => [
          id,
          displayName,
        ]),
      ),
    [activeUsers, deactivatedUsers],
  );
}
