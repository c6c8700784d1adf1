import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import {
  type AbsenceContext,
  type AbsenceValues,
  createAbsenceSchema,
  getDefaultRange,
} from '../../domain/calendar/absence-form';
import type { AbsenceType } from '../../domain/schemas/absence';
import { getYear } from '../../domain/time/calendar-date';
import { useAppStore } from '../../hooks/useAppStore';
import { useCallFunction } from '../../hooks/useCallFunction';
import type { ScreenEmployee } from '../../hooks/useEmployee';
import { useSubscriptions } from '../../hooks/useQuery';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { requestAbsence } from '../../redux/absences/absence-thunks';
import { selectDocumentsById } from '../../redux/cache/cache-selectors';
import { getAbsencesQuery } from '../../redux/cache/employee-queries';

interface AbsenceRequest {
  absenceId: string;
  form: UseFormReturn<AbsenceValues>;
  /** Takes validated values, and resolves to whether they were saved. */
  saveAbsence(values: AbsenceValues, photoKey?: string): Promise<boolean>;
}

/** An employee's request goes into the queue. The office's record for someone else goes through a callable. */
export function useAbsenceRequest(
  employee: ScreenEmployee,
  initialType: AbsenceType,
): AbsenceRequest {
  const { clock } = useServices();
  const store = useAppStore();
  const runAction = useRunAction();
  const { call: recordAbsence } = useCallFunction('recordAbsence');
  // One id for the life of the form, so that a repeated send makes one absence.
  const [absenceId] = useState(() => createUuid());
  const today = useToday();

  function getContext(): AbsenceContext {
    const absences = selectDocumentsById(store.getState(), 'absences');
    return {
      now: clock.getNow(),
      otherAbsences: Object.values(absences).filter(
        ({ id, userId }) => userId === employee.userId && id !== absenceId,
      ),
      hasStartLimit: employee.isOwn,
    };
  }

  const form = useForm<AbsenceValues>({
    defaultValues: {
      type: initialType,
      ...getDefaultRange(initialType, today),
      note: '',
    },
    resolver: zodResolver(createAbsenceSchema(getContext)),
  });
  // Loads the absences that the new one could overlap.
  useSubscriptions([getAbsencesQuery(employee, getYear(form.watch('from')))]);

  function saveAbsence(
    values: AbsenceValues,
    photoKey?: string,
  ): Promise<boolean> {
    const fields = { ...values, note: values.note || null };
    if (employee.isOwn) {
      return runAction(
        requestAbsence({
          ...fields,
          id: absenceId,
          attachmentPath: photoKey ?? null,
        }),
      );
    }
    return recordAbsence({ ...fields, absenceId, userId: employee.userId });
  }

  return { absenceId, form, saveAbsence };
}
