import { z } from 'zod';
import type { Services } from '../../services/services';
import type { KeyValueStorage } from '../../services/storage/key-value-storage';
import { parseStoredValue } from '../parse-stored-value';
import { getItemKey, type QueueItem, queueItemSchema } from './queue-format';

// Each item has its own key, so that a damaged value cannot take other items with it.
const ITEM_PREFIX = 'queue/';
// Holds items that must be saved together until each is under its own key.
const JOURNAL_PREFIX = 'queue-journal/';

const journalSchema = z.array(queueItemSchema);

/** The action was not saved. On a phone, the cause is a full disk. */
export class QueueStorageError extends Error {
  constructor(itemKeys: readonly string[], cause: unknown) {
    super(
      `Could not store the queue items ${itemKeys.join(', ')}: ${String(cause)}`,
    );
    this.name = 'QueueStorageError';
  }
}

function getStorageKey(userId: string, item: QueueItem): string {
  return `${ITEM_PREFIX}${userId}/${getItemKey(item)}`;
}

function writeItems(
  storage: KeyValueStorage,
  userId: string,
  items: readonly QueueItem[],
): void {
  for (const item of items) {
    storage.setItem(getStorageKey(userId, item), JSON.stringify(item));
  }
}

function readJournal(storage: KeyValueStorage, userId: string): QueueItem[] {
  return (
    parseStoredValue(journalSchema, storage.getItem(JOURNAL_PREFIX + userId)) ??
    []
  );
}

/** Runs before every other change, so that a journal never holds older data than the items' keys. */
function applyJournal(storage: KeyValueStorage, userId: string): void {
  const items = readJournal(storage, userId);
  if (items.length > 0) {
    writeItems(storage, userId, items);
    storage.removeItem(JOURNAL_PREFIX + userId);
  }
}

/** Stores all of `items` or, with a `QueueStorageError`, none. */
export function storeItems(
  { storage, logger }: Services,
  userId: string,
  items: readonly QueueItem[],
): void {
  try {
    applyJournal(storage, userId);
    if (items.length === 1) {
      writeItems(storage, userId, items);
      return;
    }
    storage.setItem(JOURNAL_PREFIX + userId, JSON.stringify(items));
  } catch (error) {
    throw new QueueStorageError(items.map(getItemKey), error);
  }
  try {
    applyJournal(storage, userId);
  } catch (error) {
    logger.logError(
      'The queue items are saved but remain in the journal',
      error,
    );
  }
}

export function deleteItems(
  { storage }: Services,
  userId: string,
  items: readonly QueueItem[],
): void {
  applyJournal(storage, userId);
  for (const item of items) {
    storage.removeItem(getStorageKey(userId, item));
  }
}

export interface StoredQueue {
  items: QueueItem[];
  /** The storage keys of values that do not parse. They stay until the user dismisses them. */
  damagedKeys: string[];
}

export function readQueue(
  storage: KeyValueStorage,
  userId: string,
): StoredQueue {
  const itemsByKey = new Map<string, QueueItem | null>();
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(`${ITEM_PREFIX}${userId}/`)) {
      itemsByKey.set(
        key,
        parseStoredValue(queueItemSchema, storage.getItem(key)),
      );
    }
  }
  for (const item of readJournal(storage, userId)) {
    itemsByKey.set(getStorageKey(userId, item), item);
  }
  return {
    items: [...itemsByKey.values()].filter(item => item !== null),
    damagedKeys: [...itemsByKey.keys()].filter(
      key => itemsByKey.get(key) === null,
    ),
  };
}

/** Lists the media keys of the photos that wait in the queue of any user of this phone. */
export function listQueuedMediaKeys(storage: KeyValueStorage): string[] {
  const userIds = storage
    .getAllKeys()
    .filter(
      key => key.startsWith(ITEM_PREFIX) || key.startsWith(JOURNAL_PREFIX),
    )
    .flatMap(key => key.split('/').slice(1, 2));
  return [...new Set(userIds)]
    .flatMap(userId => readQueue(storage, userId).items)
    .flatMap(item => (item.type === 'photo' ? [item.mediaKey] : []));
}
