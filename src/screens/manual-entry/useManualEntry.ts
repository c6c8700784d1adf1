import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { addDays } from '../../domain/time/calendar-date';
import { isForgottenEnd } from '../../domain/working-time/entry-state';
import {
  createManualEntrySchema,
  type ManualEntryContext,
  type ManualEntryValues,
  toManualTimes,
} from '../../domain/working-time/manual-entry-form';
import { useAppStore } from '../../hooks/useAppStore';
import { useCallFunction } from '../../hooks/useCallFunction';
import type { ScreenEmployee } from '../../hooks/useEmployee';
import { useSubscriptions } from '../../hooks/useQuery';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { toStoredReason } from '../../i18n/entry-reasons';
import { getEntriesQuery } from '../../redux/cache/employee-queries';
import {
  type ReplacementTarget,
  selectEntriesOfUser,
  selectReplacedEntry,
} from '../../redux/timesheet/timesheet-selectors';
import { saveManualEntry } from '../../redux/timesheet/timesheet-thunks';
import type { ShiftReference } from './useShiftChoice';

interface ManualEntry {
  form: UseFormReturn<ManualEntryValues>;
  /** Takes validated values, and resolves to whether they were saved. */
  saveEntry(values: ManualEntryValues, shift: ShiftReference): Promise<boolean>;
}

/** An employee's entry goes into the queue. The office's entry for someone else goes through a callable. */
export function useManualEntry(
  employee: ScreenEmployee,
  target: ReplacementTarget,
  defaultValues: ManualEntryValues,
): ManualEntry {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useAppStore();
  const runAction = useRunAction();
  const { call: recordTimeEntry } = useCallFunction('recordTimeEntry');
  // One id for the life of the form, so that a repeated send makes one entry.
  const [entryId] = useState(() => createUuid());

  function getContext(): ManualEntryContext {
    const state = store.getState();
    const replacedEntry = selectReplacedEntry(state, target);
    const ignoredIds = [entryId, replacedEntry?.id, target.failedEntryId];
    return {
      now: clock.getNow(),
      otherEntries: selectEntriesOfUser(state, employee.userId).filter(
        ({ id }) => !ignoredIds.includes(id),
      ),
      hasAgeLimit:
        employee.isOwn && !(replacedEntry && isForgottenEnd(replacedEntry)),
    };
  }

  const form = useForm({
    defaultValues,
    resolver: zodResolver(createManualEntrySchema(getContext)),
  });
  const date = form.watch('date');
  // Loads the entries that the new one could overlap.
  useSubscriptions([
    getEntriesQuery(employee, {
      from: addDays(date, -1),
      to: addDays(date, 1),
    }),
  ]);

  function saveEntry(
    values: ManualEntryValues,
    shift: ShiftReference,
  ): Promise<boolean> {
    const times = toManualTimes(values);
    if (!times) {
      throw new Error('saveEntry requires values.start and values.end');
    }
    const reason = toStoredReason(values.reason.trim(), t);
    if (employee.isOwn) {
      return runAction(
        saveManualEntry({ id: entryId, ...shift, ...times, reason }, target),
      );
    }
    return recordTimeEntry({
      entryId,
      userId: employee.userId,
      shiftId: shift.shiftId,
      ...times,
      reason,
      replacesEntryId: target.replacesEntryId ?? null,
    });
  }

  return { form, saveEntry };
}
