import { createContext, useContext } from 'react';
import type { Account } from '../redux/session/session-format';

/** Provided around the navigator, so that a screen never sees the account disappear at sign-out. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside AccountContext');
  }
  return account;
}
