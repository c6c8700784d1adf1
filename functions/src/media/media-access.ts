import type { User } from '../../../src/domain/schemas/user';
import type { Reader } from '../firestore/reader';
import {
  buildAbsenceWithPhotoQuery,
  buildMessageWithPhotoQuery,
  buildReportWithPhotoQuery,
} from '../firestore/server-queries';
import type { MediaLocation } from './media-location';

async function isThreadParticipant(
  reader: Reader,
  caller: User,
  threadId: string,
): Promise<boolean> {
  const thread = await reader.getDocument('chatThreads', threadId);
  return (
    thread?.companyId === caller.companyId &&
    (thread.memberIds.includes(caller.id) ||
      (thread.kind === 'office' && caller.role === 'office'))
  );
}

export async function canRead(
  reader: Reader,
  caller: User,
  location: MediaLocation,
): Promise<boolean> {
  if (location.companyId !== caller.companyId) {
    return false;
  }
  switch (location.area) {
    case 'public':
      return true;
    case 'documents':
      return location.userId === caller.id;
    case 'photos':
      return location.userId === caller.id || caller.role === 'office';
    case 'thread':
      return isThreadParticipant(reader, caller, location.threadId);
  }
}

/** Users upload and delete their own photos only. The admin tool writes everything else. */
export async function canWrite(
  reader: Reader,
  caller: User,
  location: MediaLocation,
): Promise<boolean> {
  const isPhoto = location.area === 'photos' || location.area === 'thread';
  return (
    isPhoto &&
    location.userId === caller.id &&
    canRead(reader, caller, location)
  );
}

/** `true` if a report, an absence or a message names `key`. */
export async function isPhotoReferenced(
  reader: Reader,
  location: MediaLocation,
  key: string,
): Promise<boolean> {
  const results = await Promise.all(
    location.area === 'thread'
      ? [
          reader.listDocuments(
            buildMessageWithPhotoQuery(location.threadId, key),
          ),
        ]
      : [
          reader.listDocuments(buildReportWithPhotoQuery(key)),
          reader.listDocuments(buildAbsenceWithPhotoQuery(key)),
        ],
  );
  return results.some(records => records.length > 0);
}
