import type {
  TimeEntry,
  TimeEntryRecord,
} from '../../domain/schemas/time-entry';
import { selectDocument, selectDocumentsById } from '../cache/cache-selectors';
import { getRecordKey } from '../queue/queue-format';
import { selectQueuedRecord } from '../queue/queue-selectors';
import type { RootState } from '../types';

/** What a manual entry takes the place of. */
export interface ReplacementTarget {
  replacesEntryId?: string;
  /** A queued entry that the server refused. */
  failedEntryId?: string;
}

export function selectQueuedEntry(
  state: RootState,
  entryId: string,
): TimeEntryRecord | undefined {
  const write = selectQueuedRecord(
    state,
    getRecordKey('timeEntries', entryId),
  )?.write;
  return write?.collection === 'timeEntries' ? write.record : undefined;
}

/** For a refused entry, this is its version on the server, or the entry that it was to correct. */
export function selectReplacedEntry(
  state: RootState,
  { replacesEntryId, failedEntryId }: ReplacementTarget,
): TimeEntry | undefined {
  if (failedEntryId === undefined) {
    return selectDocument(state, 'timeEntries', replacesEntryId ?? null);
  }
  const originalId = selectQueuedEntry(state, failedEntryId)?.replacesEntryId;
  return state.cache.documents.timeEntries[originalId ?? failedEntryId];
}

export function selectEntriesOfUser(
  state: RootState,
  userId: string,
): TimeEntry[] {
  return Object.values(selectDocumentsById(state, 'timeEntries')).filter(
    entry => entry.userId === userId,
  );
}
