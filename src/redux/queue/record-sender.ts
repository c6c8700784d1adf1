import { documentSchemas, type RecordDocument } from '../../domain/collections';
import { resolveReadBack } from '../../domain/read-back';
import { isNetworkError } from '../../services/backend/backend-error';
import { recordsDelivered, storedRecordRead } from '../cache/cache-slice';
import { verifySession } from '../session/verify-session';
import type { QueuedRecord } from './queue-format';
import { selectQueuedRecord } from './queue-selectors';
import { putQueueItems, removeQueueItems } from './queue-thunks';
import {
  expireIfSignedOut,
  isSessionCurrent,
  type SendContext,
} from './send-context';

export const MAX_BATCH_SIZE = 20;

/** False once the user has changed the record again, or the session has ended. */
function isStillQueued(context: SendContext, item: QueuedRecord): boolean {
  const queued = selectQueuedRecord(context.store.getState(), item.recordKey);
  return (
    isSessionCurrent(context) &&
    queued?.write.record.revision === item.write.record.revision
  );
}

/** The cache is stored first, so that a kill in between leaves the record in both places, never in neither. */
async function removeFromQueue(
  context: SendContext,
  items: readonly QueuedRecord[],
): Promise<void> {
  await context.flushState();
  const unchangedItems = items.filter(item => isStillQueued(context, item));
  if (unchangedItems.length > 0) {
    context.store.dispatch(removeQueueItems(unchangedItems));
  }
}

/** Returns `false` if the server refused the batch, and rejects on a network error. */
async function sendBatch(
  context: SendContext,
  items: readonly QueuedRecord[],
): Promise<boolean> {
  const { store, services } = context;
  const writes = items.map(({ write }) => write);
  try {
    await services.backend.writeRecords(writes, services.clock.getNow());
  } catch (error) {
    if (isNetworkError(error)) {
      throw error;
    }
    return false;
  }
  if (isSessionCurrent(context)) {
    const { documents } = store.getState().cache;
    const deliveries = writes.map(({ collection, record }) => ({
      collection,
      document: documentSchemas[collection].parse({
        ...documents[collection][record.id],
        ...record,
      }),
    }));
    store.dispatch(recordsDelivered(deliveries));
    await removeFromQueue(context, items);
  }
  return true;
}

/** A denied read expires the session if the user's own document is denied too. */
async function readStoredDocument(
  { store, services, account }: SendContext,
  item: QueuedRecord,
): Promise<RecordDocument | null> {
  try {
    return await services.backend.readRecord(item.write);
  } catch (error) {
    if (isNetworkError(error)) {
      throw error;
    }
    await store.dispatch(verifySession(account));
    return null;
  }
}

/** The rules also refuse a valid write if one of their own reads fails, so one refusal is not final. */
async function failAfterLastAttempt(
  context: SendContext,
  item: QueuedRecord,
  failure: QueuedRecord['failure'],
): Promise<void> {
  if (await sendBatch(context, [item])) {
    return;
  }
  // A sign-in that finished during the send makes the refusal another user's.
  await expireIfSignedOut(context);
  if (isStillQueued(context, item)) {
    context.services.logger.logError(
      `The server refused ${item.recordKey} of user ${context.account.userId} with cause ${failure}`,
    );
    context.store.dispatch(putQueueItems([{ ...item, failure }]));
  }
}

async function resolveRefusal(
  context: SendContext,
  item: QueuedRecord,
): Promise<void> {
  const { store } = context;
  const stored = await readStoredDocument(context, item);
  if (!isStillQueued(context, item)) {
    return;
  }
  if (stored) {
    store.dispatch(
      storedRecordRead({ collection: item.write.collection, document: stored }),
    );
  }
  const outcome = resolveReadBack(item.write, stored);
  switch (outcome.action) {
    case 'adopt':
      return removeFromQueue(context, [item]);
    case 'resend':
      return store.dispatch(putQueueItems([{ ...item, write: outcome.write }]));
    case 'fail':
      return failAfterLastAttempt(context, item, outcome.cause);
  }
}

/** Rejects on a network error, after which `batch` is sent again. */
export async function sendRecords(
  context: SendContext,
  batch: readonly QueuedRecord[],
): Promise<void> {
  if (batch.length > 1 && (await sendBatch(context, batch))) {
    return;
  }
  // One refused record refuses its whole batch, so each is then sent alone.
  for (const item of batch) {
    if (!isStillQueued(context, item)) {
      // Starts over with the current queue, which keeps the order.
      return;
    }
    if (!(await sendBatch(context, [item]))) {
      await resolveRefusal(context, item);
    }
  }
}
