import type { Employee } from '../redux/cache/employee-queries';
import { useAccount } from './useAccount';
import { useDocument } from './useQuery';

export interface ScreenEmployee extends Employee {
  /** `false` where the office acts for someone else. */
  isOwn: boolean;
  /** The header's subtitle: `undefined` on the user's own screens. */
  otherName: string | undefined;
}

/** Resolves a route's optional `userId`. */
export function useEmployee(routeUserId?: string): ScreenEmployee {
  const account = useAccount();
  const userId = routeUserId ?? account.userId;
  const isOwn = userId === account.userId;
  const { document: otherUser } = useDocument('users', isOwn ? null : userId);
  return {
    companyId: account.companyId,
    userId,
    isOwn,
    otherName: otherUser?.displayName,
  };
}
