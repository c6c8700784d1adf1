import { useMemo } from 'react';
import { listUnansweredRequests } from '../domain/dispatch/cover-state';
import type { CoverRequest } from '../domain/schemas/cover-request';
import { getBerlinDate } from '../domain/time/berlin-time';
import { getCurrentCoverRequestsQuery } from '../redux/cover/cover-queries';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useQuery } from './useQuery';

/** The requests that await the user's answer, in order of start. */
export function useOpenCoverRequests(): CoverRequest[] {
  const account = useAccount();
  const now = useNow();
  const { documents } = useQuery(
    getCurrentCoverRequestsQuery(account, getBerlinDate(now)),
  );
  return useMemo(
    () => listUnansweredRequests(documents, account.userId, now),
    [account.userId, documents, now],
  );
}
