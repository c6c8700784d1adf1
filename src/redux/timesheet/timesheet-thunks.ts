import type {
  AmendedTimes,
  TimeEntryRecord,
} from '../../domain/schemas/time-entry';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { getRecordKey } from '../queue/queue-format';
import {
  discardRecord,
  type RecordDraft,
  saveRecords,
} from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';
import {
  type ReplacementTarget,
  selectReplacedEntry,
} from './timesheet-selectors';

type ManualEntryInput = AmendedTimes &
  Pick<TimeEntryRecord, 'id' | 'shiftId' | 'siteId'> & { reason: string };

/** A running entry is set to `replaced` in the same save, so that the next shift can start at once. */
export function saveManualEntry(
  input: ManualEntryInput,
  target: ReplacementTarget,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const replacedEntry = selectReplacedEntry(getState(), target);
    const runningEntry =
      replacedEntry?.status === 'running' ? replacedEntry : undefined;
    const manualDraft: RecordDraft = {
      collection: 'timeEntries',
      record: {
        ...input,
        userId: requireAccount(getState()).userId,
        date: getBerlinDate(input.clockIn),
        source: 'manual',
        status: 'pending_approval',
        replacesEntryId: replacedEntry?.id,
      },
    };

    if (runningEntry) {
      const replacedDraft: RecordDraft = {
        collection: 'timeEntries',
        record: { ...runningEntry, status: 'replaced' },
      };
      dispatch(saveRecords([replacedDraft, manualDraft]));
    } else {
      dispatch(saveRecords([manualDraft]));
    }

    // The change to `replaced` has overwritten a refused write of the same entry, and must stay queued.
    const { failedEntryId } = target;
    if (failedEntryId !== undefined && failedEntryId !== runningEntry?.id) {
      await dispatch(discardRecord(getRecordKey('timeEntries', failedEntryId)));
    }
  };
}
