import type { Room, Task } from '../../domain/schemas/site';

export type ChecklistRow =
  | { type: 'room'; key: string; room: Room; isExpanded: boolean }
  | { type: 'task'; key: string; room: Room; task: Task };

/** Flattens `rooms`, so that the list virtualises single tasks and a long room costs no more than a short one. */
export function listChecklistRows(
  rooms: readonly Room[],
  isRoomExpanded: (roomId: string) => boolean,
): ChecklistRow[] {
  return rooms.flatMap((room): ChecklistRow[] => {
    const isExpanded = isRoomExpanded(room.id);
    const tasks = isExpanded ? room.tasks : [];
    return [
      { type: 'room', key: `room/${room.id}`, room, isExpanded },
      ...tasks.map((task): ChecklistRow => ({
        type: 'task',
        key: `task/${task.id}`,
        room,
        task,
      })),
    ];
  });
}
