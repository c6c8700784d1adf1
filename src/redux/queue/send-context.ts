import type { Services } from '../../services/services';
import type { Account } from '../session/session-format';
import { selectActiveAccount } from '../session/session-selectors';
import { expireSession } from '../session/verify-session';
import type { ReduxStore } from '../types';

export interface SendContext {
  store: ReduxStore;
  services: Services;
  /** The owner of the items that are being sent. */
  account: Account;
  flushState(): Promise<void>;
}

/** Checked after every `await`. An item whose session has ended stays queued for its owner's next sign-in. */
export function isSessionCurrent({ store, account }: SendContext): boolean {
  return selectActiveAccount(store.getState()) === account;
}

/** Pauses the queue unless Firebase is signed in as its owner. */
export async function expireIfSignedOut({
  store,
  services,
  account,
}: SendContext): Promise<void> {
  if ((await services.backend.getSignedInUserId()) !== account.userId) {
    store.dispatch(expireSession(account));
  }
}
