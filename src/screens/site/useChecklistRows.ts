import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { shallowEqual } from 'react-redux';
import type { Shift } from '../../domain/schemas/shift';
import type { Room } from '../../domain/schemas/site';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectFinishedRoomIds } from '../../redux/site/site-selectors';
import { MOTION_DURATION_MS } from '../../themes/tokens';
import { type ChecklistRow, listChecklistRows } from './checklist-rows';

interface ChecklistRows {
  rows: ChecklistRow[];
  toggleRoom(roomId: string): void;
}

/**
 * A finished room collapses once its last tick has been visible for a moment. A tap on a room overrides
 * that until the room is finished again. `onRoomFinished` is called just before the room collapses.
 */
export function useChecklistRows(
  shift: Shift,
  rooms: readonly Room[],
  onRoomFinished: (roomId: string) => void,
): ChecklistRows {
  const finishedRoomIds = useAppSelector(
    state => selectFinishedRoomIds(state, shift, rooms),
    shallowEqual,
  );
  const [collapsedRoomIds, setCollapsedRoomIds] = useState<ReadonlySet<string>>(
    () => new Set(finishedRoomIds),
  );
  const [previousFinishedRoomIds, setPreviousFinishedRoomIds] =
    useState(finishedRoomIds);

  const collapseFinishedRooms = useEffectEvent(() => {
    const newRoomIds = finishedRoomIds.filter(
      roomId => !previousFinishedRoomIds.includes(roomId),
    );
    const reopenedRoomIds = previousFinishedRoomIds.filter(
      roomId => !finishedRoomIds.includes(roomId),
    );
    newRoomIds.forEach(roomId => onRoomFinished(roomId));
    setPreviousFinishedRoomIds(finishedRoomIds);
    setCollapsedRoomIds(
      roomIds =>
        new Set(
          [...roomIds, ...newRoomIds].filter(
            roomId => !reopenedRoomIds.includes(roomId),
          ),
        ),
    );
  });

  useEffect(() => {
    if (finishedRoomIds === previousFinishedRoomIds) {
      return undefined;
    }
    const timer = setTimeout(() => collapseFinishedRooms(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [finishedRoomIds, previousFinishedRoomIds]);

  const toggleRoom = useCallback((roomId: string) => {
    setCollapsedRoomIds(previousRoomIds => {
      const roomIds = new Set(previousRoomIds);
      return roomIds.delete(roomId) ? roomIds : roomIds.add(roomId);
    });
  }, []);

  const rows = useMemo(
    () => listChecklistRows(rooms, roomId => !collapsedRoomIds.has(roomId)),
    [collapsedRoomIds, rooms],
  );
  return { rows, toggleRoom };
}
