import { useTranslation } from 'react-i18next';
import type { PickerOption } from '../../components/form/PickerField';
import { compareShifts, isCancelled } from '../../domain/calendar/shift-plan';
import type { Shift } from '../../domain/schemas/shift';
import type { TimeEntryRecord } from '../../domain/schemas/time-entry';
import type { ManualEntryValues } from '../../domain/working-time/manual-entry-form';
import { findOverlappingShift } from '../../domain/working-time/missing-shifts';
import { useFormats } from '../../hooks/useFormats';
import { useQueries, useQuery } from '../../hooks/useQuery';
import {
  type Employee,
  getShiftsQuery,
} from '../../redux/cache/employee-queries';

/** Cannot be a document id. */
const NO_SHIFT = '(none)';

export type ShiftReference = Pick<TimeEntryRecord, 'shiftId' | 'siteId'>;

interface ShiftChoice {
  shifts: Shift[];
  options: PickerOption<string>[];
  /** `null` while the day has shifts and none is selected. */
  selectedValue: string | null;
  reference: ShiftReference;
}

/** Offers the shifts of `values.date`. Until the user chooses, the shift that the times overlap is selected. */
export function useShiftChoice(
  employee: Employee,
  values: ManualEntryValues,
  sourceEntry: ShiftReference | undefined,
): ShiftChoice {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormats();
  const { documents } = useQuery(
    getShiftsQuery(employee, { from: values.date, to: values.date }),
  );
  const shifts = documents
    .filter(shift => !isCancelled(shift))
    .sort(compareShifts);
  const candidates: (ShiftReference & { times?: string })[] = shifts.map(
    shift => ({
      shiftId: shift.id,
      siteId: shift.siteId,
      times: formatTimeRange(shift),
    }),
  );
  // The shift of a corrected entry may have been cancelled or reassigned since.
  if (
    sourceEntry?.shiftId &&
    !shifts.some(({ id }) => id === sourceEntry.shiftId)
  ) {
    candidates.push(sourceEntry);
  }
  const { documents: sites } = useQueries(
    candidates.flatMap(({ siteId }) =>
      siteId ? [{ collection: 'sites' as const, id: siteId }] : [],
    ),
  );

  const overlappingShift =
    values.start && values.end
      ? findOverlappingShift(values, shifts)
      : undefined;
  const selectedValue =
    values.shiftChoice ??
    overlappingShift?.id ??
    (shifts.length === 0 ? NO_SHIFT : null);
  const selected = candidates.find(({ shiftId }) => shiftId === selectedValue);
  const options = candidates.map(({ shiftId, siteId, times }) => ({
    value: shiftId ?? NO_SHIFT,
    label:
      [sites.find(({ id }) => id === siteId)?.name, times]
        .filter(Boolean)
        .join(' · ') || t('timesheet.form.shift'),
  }));

  return {
    shifts,
    options: [
      ...options,
      { value: NO_SHIFT, label: t('timesheet.form.noShift') },
    ],
    selectedValue,
    reference: {
      shiftId: selected?.shiftId ?? null,
      siteId: selected?.siteId ?? null,
    },
  };
}
