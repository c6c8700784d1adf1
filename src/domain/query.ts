import type { CollectionName, DocumentTypes } from './collections';

type Scalar = string | number | boolean | null;
type FieldName<Name extends CollectionName> = keyof DocumentTypes[Name] &
  string;

export type Filter<Field extends string = string> =
  | readonly [Field, '==' | '<' | '<=' | '>' | '>=' | 'array-contains', Scalar]
  | readonly [Field, 'in', readonly Scalar[]];

/** Selects one document by id. */
export interface DocumentQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
}

export interface ListQuery<
  Name extends CollectionName = CollectionName,
  Field extends string = string,
> {
  collection: Name;
  /** Required for `messages`. */
  threadId?: string;
  /** All must match. The rules require a filter on `companyId`. */
  where: readonly Filter<Field>[];
  /** At least one must match. */
  whereAny?: readonly Filter<Field>[];
  orderBy?: readonly [Field, 'asc' | 'desc'];
  limit?: number;
}

/** The return type of a query builder: the compiler checks its field names. */
export type ListQueryOf<Name extends CollectionName> = ListQuery<
  Name,
  FieldName<Name>
>;

/** Plain data, so that the server, the cache and the index test all evaluate the same query. */
export type Query<Name extends CollectionName = CollectionName> =
  DocumentQuery<Name> | ListQuery<Name>;

export function getQueryKey(query: Query): string {
  return JSON.stringify(query);
}

function compareValues(left: unknown, right: unknown): number {
  if (left === right) {
    return 0;
  }
  if (typeof left === 'number' && typeof right === 'number') {
    return left - right;
  }
  if (left === null || right === null) {
    return left === null ? -1 : 1;
  }
  return String(left) < String(right) ? -1 : 1;
}

function matchesFilter(document: object, filter: Filter): boolean {
  const [field, operator, operand] = filter;
  const value: unknown = Reflect.get(document, field);
  switch (operator) {
    case '==':
      return value === operand;
    case 'in':
      return operand.some(candidate => candidate === value);
    case 'array-contains':
      return Array.isArray(value) && value.includes(operand);
    case '<':
      return value !== null && compareValues(value, operand) < 0;
    case '<=':
      return value !== null && compareValues(value, operand) <= 0;
    case '>':
      return value !== null && compareValues(value, operand) > 0;
    case '>=':
      return value !== null && compareValues(value, operand) >= 0;
  }
}

export function matchesQuery(document: { id: string }, query: Query): boolean {
  if ('id' in query) {
    return document.id === query.id;
  }
  return (
    (query.threadId === undefined ||
      matchesFilter(document, ['threadId', '==', query.threadId])) &&
    query.where.every(filter => matchesFilter(document, filter)) &&
    (query.whereAny?.some(filter => matchesFilter(document, filter)) ?? true)
  );
}

/** A record without `receivedAt` sorts after all that have one, in the order of saving. */
function compareByField(left: object, right: object, field: string): number {
  const leftValue: unknown = Reflect.get(left, field);
  const rightValue: unknown = Reflect.get(right, field);
  if (field === 'receivedAt' && leftValue === rightValue) {
    return compareByField(left, right, 'recordedAt');
  }
  if (field === 'receivedAt') {
    return compareValues(leftValue ?? Infinity, rightValue ?? Infinity);
  }
  return compareValues(leftValue, rightValue);
}

/** Evaluates `query` on the device, as Firestore would on the server. */
export function applyQuery<Document extends { id: string }>(
  documents: readonly Document[],
  query: Query,
): Document[] {
  const matches = documents.filter(document => matchesQuery(document, query));
  if ('id' in query) {
    return matches;
  }
  // Firestore orders equal values by id, which decides the documents within `limit`.
  const [field, direction] = query.orderBy ?? ['id', 'asc'];
  const sign = direction === 'asc' ? 1 : -1;
  matches.sort(
    (left, right) =>
      sign *
      (compareByField(left, right, field) || compareValues(left.id, right.id)),
  );
  return matches.slice(0, query.limit);
}
