import type { Room, Site, Task } from './schemas/site';
import { getIsoWeekday } from './time/calendar-date';

function isTaskDue({ weekdays }: Task, weekday: number): boolean {
  return weekdays.length === 0 || weekdays.includes(weekday);
}

/** Lists the rooms that have a task on `date`, the shift's start date. Special requests come first in their room. */
export function listChecklistRooms(
  site: Pick<Site, 'rooms'>,
  date: string,
): Room[] {
  const weekday = getIsoWeekday(date);
  return site.rooms
    .map(room => ({
      ...room,
      tasks: room.tasks
        .filter(task => isTaskDue(task, weekday))
        .sort(
          (left, right) =>
            Number(right.isSpecialRequest) - Number(left.isSpecialRequest),
        ),
    }))
    .filter(room => room.tasks.length > 0)
    .sort((left, right) => left.sort - right.sort);
}

export function listTasks(rooms: readonly Room[]): Task[] {
  return rooms.flatMap(room => room.tasks);
}

export function countDoneTasks(
  tasks: readonly Task[],
  doneTaskIds: ReadonlySet<string>,
): number {
  return tasks.filter(task => doneTaskIds.has(task.id)).length;
}
