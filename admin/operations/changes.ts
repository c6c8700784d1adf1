import isEqual from 'fast-deep-equal';
import type { WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  type CollectionName,
  documentSchemas,
  type DocumentTypes,
} from '../../src/domain/collections';
import type { AdminContext } from './context';

export const BATCH_SIZE = 400;
export const REQUEST_CONCURRENCY = 4;

type Fields = Record<string, unknown>;

/** The difference between a stored document and its planned content. */
export interface Change<Name extends CollectionName = CollectionName> {
  collection: Name;
  kind: 'created' | 'updated' | 'unchanged';
  document: DocumentTypes[Name];
  /** Only these are written, so that a concurrent change to another field survives. */
  changedFields: Fields;
}

export type ChangeCounts = Record<Change['kind'], number>;

/** Lays the defined `fields` over `stored` and validates the result. `undefined` keeps a stored value. */
export function planChange<Name extends CollectionName>(
  collection: Name,
  stored: DocumentTypes[Name] | undefined,
  fields: Partial<DocumentTypes[Name]>,
): Change<Name> {
  const definedFields = Object.entries(fields).filter(
    ([, value]) => value !== undefined,
  );
  const document = documentSchemas[collection].parse({
    ...stored,
    ...Object.fromEntries(definedFields),
  });
  const storedFields: Fields = { ...stored };
  const changedEntries = Object.entries(document).filter(
    ([field, value]) => field !== 'id' && !isEqual(value, storedFields[field]),
  );
  const updateKind = changedEntries.length > 0 ? 'updated' : 'unchanged';
  return {
    collection,
    kind: stored ? updateKind : 'created',
    document,
    changedFields: Object.fromEntries(changedEntries),
  };
}

export function isEffective({ kind }: Change): boolean {
  return kind !== 'unchanged';
}

export function countChanges(changes: readonly Change[]): ChangeCounts {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (const { kind } of changes) {
    counts[kind] += 1;
  }
  return counts;
}

export function listPlannedDocuments<Name extends CollectionName>(
  changes: readonly Change<Name>[],
): DocumentTypes[Name][] {
  return changes.map(change => change.document);
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function addChangeToBatch(
  { firestore }: AdminContext,
  batch: WriteBatch,
  { collection, kind, document, changedFields }: Change,
): void {
  const reference = firestore.collection(collection).doc(document.id);
  if (kind === 'created') {
    batch.create(reference, changedFields);
  } else if (kind === 'updated') {
    batch.update(reference, changedFields);
  }
}

export async function writeChanges(
  context: AdminContext,
  changes: readonly Change[],
): Promise<void> {
  const effectiveChanges = changes.filter(isEffective);
  let writtenCount = 0;
  await pMap(
    splitIntoChunks(effectiveChanges, BATCH_SIZE),
    async chunk => {
      const batch = context.firestore.batch();
      chunk.forEach(change => addChangeToBatch(context, batch, change));
      await batch.commit();
      writtenCount += chunk.length;
      context.onProgress?.(writtenCount, effectiveChanges.length);
    },
    { concurrency: REQUEST_CONCURRENCY },
  );
}
