import { isNetworkError } from '../../services/backend/backend-error';
import { MediaError } from '../../services/media/media-store';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { selectActiveAccount } from '../session/session-selectors';
import type { ReduxStore, RootState } from '../types';
import { watchState } from '../watch-state';
import { sendPhoto } from './photo-sender';
import type { QueueItem } from './queue-format';
import { MAX_BATCH_SIZE, sendRecords } from './record-sender';
import {
  expireIfSignedOut,
  isSessionCurrent,
  type SendContext,
} from './send-context';
import { createSendLoop, type SendLoop } from './send-loop';

export interface QueueSender {
  flush(): Promise<void>;
  /** Sends whenever the queue or the account changes, and retries after failures. */
  start(): Unsubscribe;
}

const selectRecords = (state: RootState): RootState['queue']['records'] =>
  state.queue.records;
const selectPhotos = (state: RootState): RootState['queue']['photos'] =>
  state.queue.photos;

/** Records and photos have separate loops, so that a slow upload never delays a clock event. */
export function createQueueSender(
  store: ReduxStore,
  services: Services,
  flushState: () => Promise<void>,
): QueueSender {
  function logUnexpectedError(error: unknown): void {
    if (!isNetworkError(error) && !(error instanceof MediaError)) {
      services.logger.logError('Sending the queue failed', error);
    }
  }

  function createLoop<Item extends QueueItem>(
    selectItems: (state: RootState) => Item[],
    send: (context: SendContext, items: [Item, ...Item[]]) => Promise<void>,
  ): SendLoop {
    const listWaitingItems = (): Item[] =>
      selectItems(store.getState()).filter(({ failure }) => failure === null);

    return createSendLoop(async () => {
      const account = selectActiveAccount(store.getState());
      if (!account || listWaitingItems().length === 0) {
        return false;
      }
      const context = { store, services, account, flushState };
      await expireIfSignedOut(context);
      const [firstItem, ...otherItems] = listWaitingItems();
      if (firstItem && isSessionCurrent(context)) {
        await send(context, [firstItem, ...otherItems]);
      }
      return true;
    }, logUnexpectedError);
  }

  const recordLoop = createLoop(selectRecords, (context, items) =>
    sendRecords(context, items.slice(0, MAX_BATCH_SIZE)),
  );
  const photoLoop = createLoop(selectPhotos, (context, [photo]) =>
    sendPhoto(context, photo),
  );

  async function flush(): Promise<void> {
    await Promise.all([recordLoop.flush(), photoLoop.flush()]);
  }

  function setRetryEnabled(isEnabled: boolean): void {
    recordLoop.setRetryEnabled(isEnabled);
    photoLoop.setRetryEnabled(isEnabled);
  }

  return {
    flush,
    start() {
      setRetryEnabled(true);
      const stopFunctions = [
        watchState(store, selectRecords, recordLoop.flush),
        watchState(store, selectPhotos, photoLoop.flush),
        watchState(store, selectActiveAccount, flush),
      ];
      return () => {
        stopFunctions.forEach(stop => stop());
        setRetryEnabled(false);
      };
    },
  };
}
