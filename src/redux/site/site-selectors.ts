import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Shift } from '../../domain/schemas/shift';
import type { Room } from '../../domain/schemas/site';
import type { DocumentsById } from '../cache/cache-format';
import { selectDocumentsById } from '../cache/cache-selectors';
import type { RootState } from '../types';

const collectDoneTaskIds = weakMapMemoize(
  (checks: DocumentsById<'taskChecks'>, shift: Shift): ReadonlySet<string> =>
    new Set(
      Object.values(checks)
        .filter(
          ({ shiftId, userId, doneAt }) =>
            shiftId === shift.id && userId === shift.userId && doneAt !== null,
        )
        .map(check => check.taskId),
    ),
);

/** The tasks that the assignee of `shift` has ticked. Computed once per change, however many rows ask. */
export function selectDoneTaskIds(
  state: RootState,
  shift: Shift,
): ReadonlySet<string> {
  return collectDoneTaskIds(selectDocumentsById(state, 'taskChecks'), shift);
}

export function selectFinishedRoomIds(
  state: RootState,
  shift: Shift,
  rooms: readonly Room[],
): string[] {
  const doneTaskIds = selectDoneTaskIds(state, shift);
  return rooms
    .filter(room => room.tasks.every(task => doneTaskIds.has(task.id)))
    .map(room => room.id);
}
