import { MediaError } from '../../services/media/media-store';
import { getCachedMediaPath, getUploadPath } from '../media/media-paths';
import { verifySession } from '../session/verify-session';
import type { QueuedPhoto } from './queue-format';
import { putQueueItems, removeQueueItems } from './queue-thunks';
import { isSessionCurrent, type SendContext } from './send-context';

function isStillQueued(context: SendContext, photo: QueuedPhoto): boolean {
  return (
    isSessionCurrent(context) &&
    context.store.getState().queue.photos.includes(photo)
  );
}

/** Rejects on a network error, after which `photo` is sent again. */
export async function sendPhoto(
  context: SendContext,
  photo: QueuedPhoto,
): Promise<void> {
  const { store, services, account } = context;
  const uploadPath = getUploadPath(photo.mediaKey);
  try {
    await services.media.upload(uploadPath, photo.mediaKey);
  } catch (error) {
    if (!(error instanceof MediaError) || error.reason === 'network') {
      throw error;
    }
    if (error.reason === 'session_expired') {
      // Pauses the queue if the sign-in is revoked. Otherwise the token was stale and the retry succeeds.
      await store.dispatch(verifySession(account));
      throw error;
    }
    if (isStillQueued(context, photo)) {
      store.dispatch(putQueueItems([{ ...photo, failure: error.reason }]));
    }
    return;
  }
  if (isStillQueued(context, photo)) {
    // The item goes first: a queued photo without its file would be reported as failed.
    store.dispatch(removeQueueItems([photo]));
    await services.files.moveFile(
      uploadPath,
      getCachedMediaPath(photo.mediaKey),
    );
  }
}
