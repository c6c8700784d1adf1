import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeEntryRecord } from '../../domain/schemas/time-entry';
import { getBerlinDate } from '../../domain/time/berlin-time';
import {
  getCorrectionValues,
  type ManualEntryValues,
} from '../../domain/working-time/manual-entry-form';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDocument } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { translateReason } from '../../i18n/entry-reasons';
import type { QueryStatus } from '../../redux/cache/cache-selectors';
import { selectQueuedEntry } from '../../redux/timesheet/timesheet-selectors';
import type { StackParamList } from '../routes';

export type ManualEntryParams = NonNullable<StackParamList['ManualEntry']>;

export interface InitialValues {
  values: ManualEntryValues;
  /** The entry that `values` were taken from. */
  sourceEntry: TimeEntryRecord | undefined;
}

/** Computes the values once, so that a later change of the entry or the plan cannot reset the form. */
export function useInitialValues(params: ManualEntryParams): {
  initialValues: InitialValues | null;
  status: QueryStatus;
} {
  const { replacesEntryId, failedEntryId } = params;
  const { t } = useTranslation();
  const { clock } = useServices();
  const [initialValues, setInitialValues] = useState<InitialValues | null>(
    null,
  );
  const failedEntry = useAppSelector(state =>
    failedEntryId ? selectQueuedEntry(state, failedEntryId) : undefined,
  );
  const { document: replacedEntry, status: entryStatus } = useDocument(
    'timeEntries',
    replacesEntryId,
  );
  const sourceEntry = failedEntry ?? replacedEntry;
  const { document: shift, status: shiftStatus } = useDocument(
    'shifts',
    params.shiftId ?? sourceEntry?.shiftId,
  );

  if (initialValues) {
    return { initialValues, status: 'loaded' };
  }
  // A correction does not wait for its shift, which may since have become another person's.
  const status = params.shiftId ? shiftStatus : entryStatus;
  if (status !== 'loaded') {
    return { initialValues: null, status };
  }
  if ((replacesEntryId ?? failedEntryId) && !sourceEntry) {
    return { initialValues: null, status: 'error' };
  }

  const now = clock.getNow();
  const values: ManualEntryValues = {
    date: shift?.date ?? params.date ?? getBerlinDate(now),
    shiftChoice: shift?.id ?? null,
    start: shift?.start ?? '',
    end: shift?.end ?? '',
    breakMinutes: '0',
    reason: translateReason(failedEntry?.reason ?? '', t),
    ...(sourceEntry && getCorrectionValues(sourceEntry, shift, now)),
  };
  setInitialValues({ values, sourceEntry });
  return { initialValues: null, status: 'loading' };
}
