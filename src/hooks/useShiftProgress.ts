import { useMemo } from 'react';
import {
  countDoneTasks,
  listChecklistRooms,
  listTasks,
} from '../domain/checklist';
import type { Shift } from '../domain/schemas/shift';
import { listShiftCheckQueries } from '../redux/site/site-queries';
import { selectDoneTaskIds } from '../redux/site/site-selectors';
import { useAppSelector } from './useAppSelector';
import { useDocument, useSubscriptions } from './useQuery';

/** Counts the tasks of `shift` and those that its assignee has ticked. Both are 0 until the site is loaded. */
export function useShiftProgress(shift: Shift | undefined): {
  doneCount: number;
  taskCount: number;
} {
  const { document: site } = useDocument('sites', shift?.siteId);
  useSubscriptions(shift ? listShiftCheckQueries(shift) : []);
  const tasks = useMemo(
    () =>
      site && shift ? listTasks(listChecklistRooms(site, shift.date)) : [],
    [shift, site],
  );
  const doneCount = useAppSelector(state =>
    shift ? countDoneTasks(tasks, selectDoneTaskIds(state, shift)) : 0,
  );
  return { doneCount, taskCount: tasks.length };
}
