import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { z } from 'zod';
import {
  callableInputSchemas,
  FUNCTIONS_REGION,
} from '../../src/domain/callables';
import { signInWithCredentials } from './auth/sign-in';
import { runCallable } from './callables/run-callable';
import type { Bucket } from './media/bucket';
import { handleMediaRequest } from './media/handle-media-request';
import { createNotifier } from './push/notify-users';
import type { PushSender } from './push/push-sender';
import { announceSickNote } from './triggers/announce-sick-note';
import { checkTimeEntry } from './triggers/check-time-entry';
import { claimPushToken } from './triggers/claim-push-token';
import { summarizeThread } from './triggers/summarize-thread';

export interface FunctionDependencies {
  bucket: Bucket;
  sendPush: PushSender;
  /** The secrets that `sendPush` reads. */
  pushSecrets: GlobalOptions['secrets'];
  /** Whether a browser page may call `media`. */
  allowsMediaCors: boolean;
}

const region = FUNCTIONS_REGION;
const CALLABLE_NAMES = z.object(callableInputSchemas).keyof().options;

/** Returns every function by its deployed name. */
export function createFunctions({
  bucket,
  sendPush,
  pushSecrets: secrets,
  allowsMediaCors,
}: FunctionDependencies): Record<string, unknown> {
  const notify = createNotifier(getFirestore(), sendPush);
  const callables = CALLABLE_NAMES.map(name => [
    name,
    onCall({ region, secrets }, request => runCallable(name, request, notify)),
  ]);

  return {
    ...Object.fromEntries(callables),
    // An instance holds 16 MiB for each password check and up to 20 MiB for each upload.
    signInWithCredentials: onCall({ region, memory: '512MiB' }, ({ data }) =>
      signInWithCredentials(data),
    ),
    media: onRequest(
      { region, memory: '1GiB', concurrency: 20, cors: allowsMediaCors },
      (request, response) => handleMediaRequest(bucket, request, response),
    ),
    checkTimeEntry: onDocumentWritten(
      { region, document: 'timeEntries/{entryId}', retry: true },
      ({ data }) => data && checkTimeEntry(data.before, data.after),
    ),
    summarizeThread: onDocumentCreated(
      {
        region,
        secrets,
        document: 'chatThreads/{threadId}/messages/{messageId}',
        retry: true,
      },
      ({ data }) => summarizeThread(data, notify),
    ),
    announceSickNote: onDocumentCreated(
      { region, secrets, document: 'absences/{absenceId}', retry: true },
      ({ data }) => announceSickNote(data, notify),
    ),
    claimPushToken: onDocumentUpdated(
      { region, document: 'users/{userId}', retry: true },
      ({ data }) => data && claimPushToken(data.before, data.after),
    ),
  };
}
