import { useMemo } from 'react';
import type { Company } from '../domain/schemas/company';
import type { User } from '../domain/schemas/user';
import {
  combineStatuses,
  type QueryStatus,
} from '../redux/cache/cache-selectors';
import { useAccount } from './useAccount';
import { useDocument } from './useQuery';

/** Returns the user with the company, which together are that user's `WorkCalendar`. */
export function useWorkCalendar(userId: string): {
  calendar: { company: Company; user: User } | null;
  status: QueryStatus;
} {
  const { document: company, status: companyStatus } = useDocument(
    'companies',
    useAccount().companyId,
  );
  const { document: user, status: userStatus } = useDocument('users', userId);
  const calendar = useMemo(
    () => (company && user ? { company, user } : null),
    [company, user],
  );
  return { calendar, status: combineStatuses([companyStatus, userStatus]) };
}
