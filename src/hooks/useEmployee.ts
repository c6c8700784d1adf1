import type { Employee } from '../redux/cache/employee-queries';
import { useAccount } from './useAccount';

/** Resolves a route's optional `userId`. `isOwn` is false where the office acts for someone else. */
export function useEmployee(userId?: string): Employee & { isOwn: boolean } {
  const account = useAccount();
  return {
    companyId: account.companyId,
    userId: userId ?? account.userId,
    isOwn: userId === undefined || userId === account.userId,
  };
}
