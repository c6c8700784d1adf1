import {
  Filter as AdminFilter,
  type Firestore,
  type Query as AdminQuery,
} from 'firebase-admin/firestore';
import { getCollectionPath } from '../../../src/domain/collections';
import type { Filter, ListQuery } from '../../../src/domain/query';

function toAdminFilter([field, operator, operand]: Filter): AdminFilter {
  return AdminFilter.where(field, operator, operand);
}

/** Converts a query from a `*-queries.ts` builder to a query of the Admin SDK. */
export function toAdminQuery(
  firestore: Firestore,
  { collection, threadId, where, whereAny, orderBy, limit }: ListQuery,
): AdminQuery {
  let query: AdminQuery = firestore.collection(
    getCollectionPath(collection, threadId),
  );
  for (const filter of where) {
    query = query.where(toAdminFilter(filter));
  }
  if (whereAny) {
    query = query.where(AdminFilter.or(...whereAny.map(toAdminFilter)));
  }
  if (orderBy) {
    query = query.orderBy(...orderBy);
  }
  return limit === undefined ? query : query.limit(limit);
}
