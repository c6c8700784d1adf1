import type { Shift } from '../../domain/schemas/shift';
import { getTaskCheckId } from '../../domain/schemas/task-check';
import { saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';

export function setTaskDone(
  shift: Shift,
  taskId: string,
  isDone: boolean,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { userId } = requireAccount(getState());
    dispatch(
      saveRecords([
        {
          collection: 'taskChecks',
          record: {
            id: getTaskCheckId(userId, shift.id, taskId),
            userId,
            shiftId: shift.id,
            taskId,
            date: shift.date,
            doneAt: isDone ? clock.getNow() : null,
          },
        },
      ]),
    );
  };
}
