import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSummary } from '../../components/form/FormSummary';
import {
  type ManualEntryValues,
  toManualTimes,
} from '../../domain/working-time/manual-entry-form';
import { calculateWorkingTime } from '../../domain/working-time/net-time';
import { useFormats } from '../../hooks/useFormats';

interface NetTimeSummaryProps {
  values: ManualEntryValues;
  needsApproval: boolean;
}

export function NetTimeSummary({
  values,
  needsApproval,
}: NetTimeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useFormats();
  const times = toManualTimes(values);
  const workingTime = times && calculateWorkingTime({ ...times, breaks: [] });
  const notes: string[] = [
    t(
      needsApproval ? 'timesheet.form.countsLater' : 'timesheet.form.countsNow',
    ),
  ];
  if (workingTime && workingTime.autoBreakMinutes > 0) {
    notes.push(
      t('timesheet.autoBreak', { minutes: workingTime.autoBreakMinutes }),
    );
  }
  return (
    <FormSummary
      notes={notes}
      value={workingTime ? formatHours(workingTime.netMinutes) : undefined}
    />
  );
}
