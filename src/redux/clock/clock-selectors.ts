import { createSelector } from '@reduxjs/toolkit';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { lacksLocation } from '../../domain/working-time/clock-events';
import { selectDocumentsById } from '../cache/cache-selectors';
import type { RootState } from '../types';

function selectUserId(state: RootState): string | undefined {
  return state.session.account?.userId;
}

function listOwnDocuments<Document extends { userId: string | null }>(
  documents: Record<string, Document>,
  userId: string | undefined,
): Document[] {
  return Object.values(documents).filter(
    document => document.userId === userId,
  );
}

// An office user's cache also holds other people's documents.

export const selectOwnEntries = createSelector(
  [
    (state: RootState) => selectDocumentsById(state, 'timeEntries'),
    selectUserId,
  ],
  (entries, userId) =>
    listOwnDocuments(entries, userId).sort(
      (left, right) => left.clockIn - right.clockIn,
    ),
);

export const selectOwnShifts = createSelector(
  [(state: RootState) => selectDocumentsById(state, 'shifts'), selectUserId],
  (shifts, userId) => listOwnDocuments(shifts, userId),
);

export const selectOwnAbsences = createSelector(
  [(state: RootState) => selectDocumentsById(state, 'absences'), selectUserId],
  (absences, userId) => listOwnDocuments(absences, userId),
);

/** If two phones have each started an entry, the later one comes first and the earlier shows once it has ended. */
export function selectRunningEntry(state: RootState): TimeEntry | undefined {
  return selectOwnEntries(state)
    .filter(({ status }) => status === 'running')
    .at(-1);
}

/** "No location" is not shown while the position may still arrive. */
export function selectIsLocationMissing(
  { clock }: RootState,
  entry: TimeEntry,
): boolean {
  const isAwaitingNotice =
    clock.prompt?.type === 'locationNotice' &&
    clock.prompt.entryId === entry.id;
  return (
    lacksLocation(entry) &&
    !isAwaitingNotice &&
    !clock.locatingEntryIds.includes(entry.id)
  );
}
