import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { CollectionName, DocumentTypes } from '../domain/collections';
import type { Query } from '../domain/query';
import {
  combineStatuses,
  type QueryStatus,
  selectQueryDocuments,
  selectQueryStatus,
} from '../redux/cache/cache-selectors';
import { useAppSelector } from './useAppSelector';
import { useAppStore } from './useAppStore';

export interface QueryResult<Name extends CollectionName> {
  /** What the device knows, queued changes included. It can be partial until `status` is `loaded`. */
  documents: DocumentTypes[Name][];
  status: QueryStatus;
}

/** Callers build their queries anew on each render, so they are compared by content. */
function useStableQueries<Item extends Query>(
  queries: readonly Item[],
): readonly Item[] {
  const key = JSON.stringify(queries);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for `queries`
  return useMemo(() => queries, [key]);
}

/** Keeps the results of `queries` in the cache current, without rendering when they change. */
export function useSubscriptions(queries: readonly Query[]): void {
  const { subscriptions } = useAppStore();
  const stableQueries = useStableQueries(queries);
  useEffect(() => {
    const releaseFunctions = stableQueries.map(query =>
      subscriptions.retain(query),
    );
    return () => releaseFunctions.forEach(release => release());
  }, [stableQueries, subscriptions]);
}

/** Subscribes to `queries` and returns only their combined status. */
export function useQueryStatus(queries: readonly Query[]): QueryStatus {
  const stableQueries = useStableQueries(queries);
  useSubscriptions(stableQueries);
  return useAppSelector(state =>
    combineStatuses(
      stableQueries.map(query => selectQueryStatus(state, query)),
    ),
  );
}

/** Subscribes to `queries` and returns their results one after another, read from the cache. */
export function useQueries<Name extends CollectionName>(
  queries: readonly Query<Name>[],
): QueryResult<Name> {
  const stableQueries = useStableQueries(queries);
  const status = useQueryStatus(stableQueries);
  const documents = useAppSelector(
    state => stableQueries.flatMap(query => selectQueryDocuments(state, query)),
    shallowEqual,
  );
  return { documents, status };
}

/** `null` subscribes to nothing, and counts as loaded and empty. */
export function useQuery<Name extends CollectionName>(
  query: Query<Name> | null,
): QueryResult<Name> {
  return useQueries(query ? [query] : []);
}

/** `document` is `undefined` with the status `loaded` if it does not exist. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): { document: DocumentTypes[Name] | undefined; status: QueryStatus } {
  const { documents, status } = useQuery(id ? { collection, id } : null);
  return { document: documents[0], status };
}
