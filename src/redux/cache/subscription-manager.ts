import { getQueryKey, type Query } from '../../domain/query';
import { HOUR_MS } from '../../domain/time/units';
import {
  type BackendError,
  isNetworkError,
} from '../../services/backend/backend-error';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { Account } from '../session/session-format';
import { selectActiveAccount } from '../session/session-selectors';
import { verifySession } from '../session/verify-session';
import type { ReduxStore } from '../types';
import { watchState } from '../watch-state';
import { cachePruned, snapshotReceived } from './cache-slice';
import {
  subscriptionFailed,
  subscriptionFailureCleared,
} from './subscription-slice';

const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;
const PRUNE_INTERVAL_MS = HOUR_MS;
/** A new listener reads its whole result again, so an unused one waits for the user to come back. */
export const UNUSED_LISTENER_TIMEOUT_MS = 60_000;

export interface SubscriptionManager {
  /** Keeps the results of `query` in the cache current until the returned function is called. */
  retain(query: Query): Unsubscribe;
  retryFailed(): void;
  /** Listens on behalf of whichever account is active. */
  start(): Unsubscribe;
}

interface Subscription {
  query: Query;
  retainCount: number;
  close?: Unsubscribe;
  unusedTimer?: ReturnType<typeof setTimeout>;
}

/** Shares one Firestore listener among all users of a query. */
export function createSubscriptionManager(
  store: ReduxStore,
  { backend, clock, logger }: Services,
): SubscriptionManager {
  const subscriptions = new Map<string, Subscription>();
  let account: Account | null = null;
  let prunedAtMs = -Infinity;

  function clearFailure(key: string): void {
    if (key in store.getState().subscriptions) {
      store.dispatch(subscriptionFailureCleared(key));
    }
  }

  function pruneWhenDue(): void {
    if (clock.getMonotonicMs() - prunedAtMs >= PRUNE_INTERVAL_MS) {
      prunedAtMs = clock.getMonotonicMs();
      store.dispatch(cachePruned([...subscriptions.keys()]));
    }
  }

  async function handleError(
    query: Query,
    error: BackendError,
    owner: Account,
  ): Promise<void> {
    const key = getQueryKey(query);
    store.dispatch(subscriptionFailed({ key, failure: 'error' }));
    try {
      if (!(await store.dispatch(verifySession(owner))) || owner !== account) {
        return;
      }
      logger.logError(`The subscription ${key} ended`, error);
      if ('id' in query && error.reason === 'forbidden') {
        // A document that the user may no longer read, such as a reassigned shift, counts as missing.
        store.dispatch(
          snapshotReceived({
            query,
            documents: [],
            userId: owner.userId,
            loadedAt: clock.getNow(),
          }),
        );
      }
    } catch (verificationError) {
      if (!isNetworkError(verificationError)) {
        logger.logError(
          `Could not verify the session of user ${owner.userId}`,
          verificationError,
        );
      }
    }
  }

  function openListener(
    key: string,
    query: Query,
    owner: Account,
  ): Unsubscribe {
    const timeout = setTimeout(
      () => store.dispatch(subscriptionFailed({ key, failure: 'unreachable' })),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    const unsubscribe = backend.subscribe(query, {
      onDocuments(documents) {
        clearTimeout(timeout);
        store.dispatch(
          snapshotReceived({
            query,
            documents,
            userId: owner.userId,
            loadedAt: clock.getNow(),
          }),
        );
        clearFailure(key);
        pruneWhenDue();
      },
      onError(error) {
        clearTimeout(timeout);
        void handleError(query, error, owner);
        closeIfUnused(key);
      },
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }

  function restartListener(key: string, subscription: Subscription): void {
    subscription.close?.();
    subscription.close = account
      ? openListener(key, subscription.query, account)
      : undefined;
    clearFailure(key);
  }

  function closeIfUnused(key: string): void {
    const subscription = subscriptions.get(key);
    if (subscription?.retainCount === 0) {
      clearTimeout(subscription.unusedTimer);
      subscription.close?.();
      subscriptions.delete(key);
      clearFailure(key);
    }
  }

  /** A failed listener closes at once, so that opening its screen again retries it. */
  function scheduleClose(key: string): void {
    const subscription = subscriptions.get(key);
    clearTimeout(subscription?.unusedTimer);
    if (!account || key in store.getState().subscriptions) {
      closeIfUnused(key);
    } else if (subscription?.retainCount === 0) {
      subscription.unusedTimer = setTimeout(
        () => closeIfUnused(key),
        UNUSED_LISTENER_TIMEOUT_MS,
      );
    }
  }

  function switchAccount(activeAccount: Account | null): void {
    account = activeAccount;
    [...subscriptions.keys()].forEach(closeIfUnused);
    subscriptions.forEach((subscription, key) =>
      restartListener(key, subscription),
    );
  }

  return {
    retain(query) {
      const key = getQueryKey(query);
      const subscription = subscriptions.get(key) ?? { query, retainCount: 0 };
      subscriptions.set(key, subscription);
      subscription.retainCount += 1;
      clearTimeout(subscription.unusedTimer);
      if (!subscription.close) {
        restartListener(key, subscription);
      }
      return () => {
        subscription.retainCount -= 1;
        // Deferred: React releases a changed list of queries just before it retains most of them again.
        void Promise.resolve().then(() => scheduleClose(key));
      };
    },

    retryFailed() {
      subscriptions.forEach((subscription, key) => {
        if (key in store.getState().subscriptions) {
          restartListener(key, subscription);
        }
      });
    },

    start() {
      const stopWatching = watchState(
        store,
        selectActiveAccount,
        switchAccount,
      );
      return () => {
        stopWatching();
        switchAccount(null);
      };
    },
  };
}
