import type { PersistedState } from 'redux-persist';
import { z } from 'zod';
import {
  type CollectionName,
  collectionNameSchema,
  documentSchemas,
  type DocumentTypes,
} from '../../domain/collections';

export const CACHE_FORMAT_VERSION = 1;

export type DocumentsById<Name extends CollectionName> = Record<
  string,
  DocumentTypes[Name]
>;
export type CachedDocuments = { [Name in CollectionName]: DocumentsById<Name> };

const loadedQuerySchema = z.object({
  collection: collectionNameSchema,
  /** The last result. Pruning keeps a document while a query lists it. */
  ids: z.array(z.string()),
  loadedAt: z.number(),
});
export type LoadedQuery = z.infer<typeof loadedQuerySchema>;

export interface CacheState {
  /** `<userId>/<role>` of the account that the cache belongs to. */
  ownerKey: string | null;
  documents: CachedDocuments;
  /** By query key. A query is listed once the server has answered it, so that "not loaded" and "empty" differ. */
  queries: Record<string, LoadedQuery>;
}

export function createEmptyCache(ownerKey: string | null): CacheState {
  return {
    ownerKey,
    documents: {
      absences: {},
      auditEvents: {},
      chatThreads: {},
      companies: {},
      coverRequests: {},
      documents: {},
      messages: {},
      orders: {},
      products: {},
      readReceipts: {},
      reports: {},
      shifts: {},
      sites: {},
      taskChecks: {},
      timeEntries: {},
      users: {},
    },
    queries: {},
  };
}

const entriesSchema = z.record(z.string(), z.unknown()).catch({});
const storedCacheSchema = z.object({
  ownerKey: z.string().nullable().catch(null),
  documents: entriesSchema,
  queries: entriesSchema,
});

function restoreCollection<Name extends CollectionName>(
  target: CachedDocuments,
  collection: Name,
  stored: unknown,
): void {
  const documents: DocumentsById<Name> = target[collection];
  for (const value of Object.values(entriesSchema.parse(stored))) {
    const { data: document } = documentSchemas[collection].safeParse(value);
    if (document) {
      documents[document.id] = document;
    }
  }
}

/**
 * Keeps every stored document that parses, which also fills in the defaults of newer fields. A query
 * that has lost a document counts as not loaded until the server answers it again.
 */
export function restoreCache(state: PersistedState): PersistedState {
  if (!state) {
    return state;
  }
  const stored = storedCacheSchema.parse(state);
  const cache = createEmptyCache(stored.ownerKey);
  for (const collection of collectionNameSchema.options) {
    restoreCollection(
      cache.documents,
      collection,
      stored.documents[collection],
    );
  }
  for (const [key, value] of Object.entries(stored.queries)) {
    const { data: query } = loadedQuerySchema.safeParse(value);
    if (query?.ids.every(id => id in cache.documents[query.collection])) {
      cache.queries[key] = query;
    }
  }
  return { ...state, ...cache };
}
