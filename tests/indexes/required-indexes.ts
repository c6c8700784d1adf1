import type { Filter, ListQuery } from '../../src/domain/query';

type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

function isRangeFilter([, operator]: Filter) {
  return ['<', '<=', '>', '>='].includes(operator);
}

/**
 * Follows Firestore's rules: equality fields first, then the order field, then the other range fields by
 * name. Equality filters alone, and a single field, are served by the automatic indexes.
 */
function getRequiredIndex(
  query: ListQuery,
  filters: readonly Filter[],
): Index[] {
  const [orderField, direction = 'asc'] = query.orderBy ?? [];
  const equalityFields = filters
    .filter(filter => !isRangeFilter(filter))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: ORDERS.asc },
    )
    .sort((left, right) => left.fieldPath.localeCompare(right.fieldPath));
  const rangeFieldPaths = filters
    .filter(isRangeFilter)
    .map(([fieldPath]) => fieldPath)
    .sort();
  const orderedFields = [
    ...new Set([...(orderField ? [orderField] : []), ...rangeFieldPaths]),
  ].map(fieldPath => ({ fieldPath, order: ORDERS[direction] }));
  const fields = [...equalityFields, ...orderedFields];
  return orderedFields.length === 0 || fields.length === 1
    ? []
    : [{ collectionGroup: query.collection, queryScope: 'COLLECTION', fields }];
}

/** Each alternative of `whereAny` is a query of its own. */
export function listRequiredIndexes(query: ListQuery): Index[] {
  const filterLists = query.whereAny?.map(filter => [
    ...query.where,
    filter,
  ]) ?? [query.where];
  return filterLists.flatMap(filters => getRequiredIndex(query, filters));
}
