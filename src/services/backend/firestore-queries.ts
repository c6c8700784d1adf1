import {
  and,
  collection,
  type Firestore,
  limit,
  or,
  orderBy,
  type Query as FirestoreQuery,
  query as createQuery,
  type QueryFieldFilterConstraint,
  where,
} from 'firebase/firestore';
import { getCollectionPath } from '../../domain/collections';
import type { Filter, ListQuery } from '../../domain/query';

function toConstraint([
  field,
  operator,
  operand,
]: Filter): QueryFieldFilterConstraint {
  return where(field, operator, operand);
}

export function toFirestoreQuery(
  firestore: Firestore,
  query: ListQuery,
): FirestoreQuery {
  const alternatives = query.whereAny
    ? [or(...query.whereAny.map(toConstraint))]
    : [];
  return createQuery(
    collection(firestore, getCollectionPath(query.collection, query.threadId)),
    and(...query.where.map(toConstraint), ...alternatives),
    ...(query.orderBy ? [orderBy(...query.orderBy)] : []),
    ...(query.limit === undefined ? [] : [limit(query.limit)]),
  );
}
