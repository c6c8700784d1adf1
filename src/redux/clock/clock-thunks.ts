import { v4 as createUuid } from 'uuid';
import type { Shift } from '../../domain/schemas/shift';
import type {
  TimeEntry,
  TimeEntryRecord,
} from '../../domain/schemas/time-entry';
import { MINUTE_MS } from '../../domain/time/units';
import {
  type ClockEventKind,
  createBreakEnd,
  createBreakStart,
  createClockIn,
  createClockOut,
  createPositionChange,
  findOpenBreak,
} from '../../domain/working-time/clock-events';
import { isOverMaxDuration } from '../../domain/working-time/net-time';
import { POSITION_TIMEOUT_MS } from '../../domain/working-time/position';
import { selectDocument, selectDocumentsById } from '../cache/cache-selectors';
import { saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import { settingsChanged } from '../settings/settings-slice';
import type { AppThunk, RootState } from '../types';
import { selectRunningEntry } from './clock-selectors';
import {
  locatingFinished,
  locatingStarted,
  promptChanged,
} from './clock-slice';

// A clock event is saved before its thunk returns. If that fails, the thunk throws a QueueStorageError.

function changeEntry(
  entry: TimeEntry,
  change: Partial<TimeEntryRecord>,
): AppThunk {
  return saveRecords([
    { collection: 'timeEntries', record: { ...entry, ...change } },
  ]);
}

/** Runs after the event is saved. Without a position the entry stays as it is, marked "no location". */
function attachPosition(
  entryId: string,
  kind: ClockEventKind,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { location, logger }) => {
    dispatch(locatingStarted(entryId));
    try {
      const position = (await location.requestPermission())
        ? await location.getCurrentPosition(POSITION_TIMEOUT_MS)
        : null;
      const entry = selectDocument(getState(), 'timeEntries', entryId);
      const isOwnEntry = entry?.userId === getState().session.account?.userId;
      if (
        position &&
        isOwnEntry &&
        (entry?.status === 'running' || entry?.status === 'done')
      ) {
        dispatch(changeEntry(entry, createPositionChange(kind, position)));
      }
    } catch (error) {
      logger.logError(
        `Could not attach the clock-${kind} position to entry ${entryId}`,
        error,
      );
    } finally {
      dispatch(locatingFinished(entryId));
    }
  };
}

/** Does nothing while an entry is running, so repeated taps make one entry. */
export function startShift(shift: Pick<Shift, 'id' | 'siteId'>): AppThunk {
  return (dispatch, getState, { clock, system }) => {
    if (selectRunningEntry(getState())) {
      return;
    }
    const id = createUuid();
    const { userId } = requireAccount(getState());
    dispatch(
      saveRecords([
        {
          collection: 'timeEntries',
          record: { id, userId, ...createClockIn(shift, clock.getNow()) },
        },
      ]),
    );
    system.vibrate();
    if (getState().settings.hasSeenLocationNotice) {
      void dispatch(attachPosition(id, 'in'));
    } else {
      dispatch(promptChanged({ type: 'locationNotice', entryId: id }));
    }
  };
}

/** A later position would not be that of the clock-in. */
const MAX_NOTICE_DURATION_MS = 5 * MINUTE_MS;

/** Closes the explanation of the first Start, and goes on to the system's prompt. */
export function acknowledgeLocationNotice(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { prompt } = getState().clock;
    if (prompt?.type === 'locationNotice') {
      dispatch(settingsChanged({ hasSeenLocationNotice: true }));
      const entry = selectDocument(getState(), 'timeEntries', prompt.entryId);
      if (entry && clock.getNow() - entry.clockIn <= MAX_NOTICE_DURATION_MS) {
        void dispatch(attachPosition(entry.id, 'in'));
      }
      dispatch(promptChanged(null));
    }
  };
}

/** After 14 hours an entry accepts no clock event, only a correction. */
function selectClockableEntry(
  state: RootState,
  now: number,
): TimeEntry | undefined {
  const entry = selectRunningEntry(state);
  return entry && !isOverMaxDuration(entry, now) ? entry : undefined;
}

/** Starts a break, or ends the open one. */
export function toggleBreak(): AppThunk {
  return (dispatch, getState, { clock, system }) => {
    const now = clock.getNow();
    const entry = selectClockableEntry(getState(), now);
    if (entry) {
      dispatch(
        changeEntry(
          entry,
          findOpenBreak(entry)
            ? createBreakEnd(entry, now)
            : createBreakStart(entry, now),
        ),
      );
      system.vibrate();
    }
  };
}

export function endShift(): AppThunk {
  return (dispatch, getState, { clock, system }) => {
    const now = clock.getNow();
    const entry = selectClockableEntry(getState(), now);
    if (entry) {
      dispatch(changeEntry(entry, createClockOut(entry, now)));
      system.vibrate();
      void dispatch(attachPosition(entry.id, 'out'));
      dispatch(promptChanged({ type: 'summary', entryId: entry.id }));
    }
  };
}

function lacksAfterPhoto(state: RootState, { shiftId }: TimeEntry): boolean {
  const reports = Object.values(selectDocumentsById(state, 'reports'));
  return (
    selectDocument(state, 'shifts', shiftId)?.isSpecialCleaning === true &&
    !reports.some(
      report => report.shiftId === shiftId && report.kind === 'after',
    )
  );
}

/** Ends the shift, but warns first if a special cleaning has no "after" photo. */
export function requestShiftEnd(): AppThunk {
  return (dispatch, getState) => {
    const entry = selectRunningEntry(getState());
    if (entry && lacksAfterPhoto(getState(), entry)) {
      dispatch(promptChanged({ type: 'afterPhotoWarning', entryId: entry.id }));
    } else {
      dispatch(endShift());
    }
  };
}
