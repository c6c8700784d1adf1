import {
  getTaskCheckId,
  type TaskCheck,
} from '../../../src/domain/schemas/task-check';
import type { TimeEntry } from '../../../src/domain/schemas/time-entry';
import { getIsoWeekday } from '../../../src/domain/time/calendar-date';
import { SITES } from '../content/sites';
import { findByName, findShift, type MasterData } from '../master-data';
import { createRecordFields } from './record-fields';

const RUNNING_PROGRESS = 0.5;

/** Ticks all of the date's tasks for a finished entry and a part for a running one, evenly over the time worked. */
export function createTaskChecks(
  data: MasterData,
  entry: TimeEntry,
): TaskCheck[] {
  const shift = findShift(data, ({ id }) => id === entry.shiftId);
  const weekday = getIsoWeekday(shift.date);
  const tasks = findByName(data.sites, SITES[shift.siteKey].name)
    .rooms.flatMap(room => room.tasks)
    .filter(
      ({ weekdays }) => weekdays.length === 0 || weekdays.includes(weekday),
    );
  const doneCount =
    entry.clockOut === null
      ? Math.ceil(tasks.length * RUNNING_PROGRESS)
      : tasks.length;
  const workedUntil = entry.clockOut ?? entry.breaks[0]?.start ?? data.now;
  const intervalMs = Math.floor((workedUntil - entry.clockIn) / doneCount);
  return tasks.slice(0, doneCount).map((task, index) => {
    const doneAt = entry.clockIn + (index + 1) * intervalMs;
    return {
      ...createRecordFields(data, doneAt),
      id: getTaskCheckId(entry.userId, shift.id, task.id),
      userId: entry.userId,
      shiftId: shift.id,
      taskId: task.id,
      date: shift.date,
      doneAt,
    };
  });
}
