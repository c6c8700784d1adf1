import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { getEntryState } from '../../domain/working-time/entry-state';
import { calculateWorkingTime } from '../../domain/working-time/net-time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { selectIsLocationMissing } from '../../redux/clock/clock-selectors';
import { EntryBadges } from './EntryBadges';
import { TimeRow } from './TimeRow';
import { formatEntryTimes } from './timesheet-texts';

interface EntryRowProps {
  entry: TimeEntry;
  now: number;
  hasDate?: boolean;
  hasMinutes?: boolean;
}

export function EntryRow({
  entry,
  now,
  hasDate = false,
  hasMinutes = true,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isLocationMissing = useAppSelector(state =>
    selectIsLocationMissing(state, entry),
  );
  const entryState = getEntryState(entry, now);
  const hasNetTime =
    entry.clockOut !== null && entryState !== 'needs_correction';
  const { netMinutes, autoBreakMinutes } = calculateWorkingTime(entry);
  const notes: string[] = [];
  if (hasNetTime && autoBreakMinutes > 0) {
    notes.push(t('timesheet.autoBreak', { minutes: autoBreakMinutes }));
  }
  if (isLocationMissing) {
    notes.push(t('timesheet.noLocation'));
  }

  return (
    <TimeRow
      date={hasDate ? entry.date : undefined}
      times={formatEntryTimes(entry, formats, t)}
      siteId={entry.siteId}
      state={entryState}
      notes={notes}
      minutes={hasMinutes && hasNetTime ? netMinutes : undefined}
      badges={<EntryBadges entryId={entry.id} entryState={entryState} />}
      onPress={() =>
        navigation.navigate('TimesheetDay', {
          date: entry.date,
          userId: entry.userId,
        })
      }
    />
  );
}
