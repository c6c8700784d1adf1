import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import {
  isEntryInEffect,
  type ShiftOverview,
} from '../../domain/dispatch/day-overview';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { getEffectiveTimes } from '../../domain/working-time/net-time';
import { useFormats } from '../../hooks/useFormats';
import { SHIFT_STATE_APPEARANCES } from './shift-state-appearance';
import { useUserNames } from './useUserNames';

interface ShiftStatusCardProps {
  overview: ShiftOverview;
  /** The entries of the shift, also those of an earlier assignee. */
  entries: readonly TimeEntry[];
}

export function ShiftStatusCard({
  overview: { shift, state, isAssigneeAbsent },
  entries,
}: ShiftStatusCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatTimeRange } = useFormats();
  const { userId } = shift;
  const userNames = useUserNames([
    userId,
    ...entries.map(entry => entry.userId),
  ]);
  const assigneeName = userNames.get(userId) ?? '';
  const badge = {
    ...SHIFT_STATE_APPEARANCES[state],
    label: t(`dispatch.states.${state}`),
  };

  function describeEntry(entry: TimeEntry): string {
    const { clockIn, clockOut } = getEffectiveTimes(entry);
    if (clockOut !== null) {
      return formatTimeRange({ start: clockIn, end: clockOut });
    }
    const openBreak = findOpenBreak(entry);
    return openBreak
      ? t('today.breakSince', { time: formatTime(openBreak.start) })
      : t('today.runningSince', { time: formatTime(clockIn) });
  }

  return (
    <>
      <ListGroup>
        {userId === null ? (
          <ListRow
            icon={UserX}
            title={t('dispatch.unassigned')}
            titleWeight="bold"
            badge={badge}
          />
        ) : (
          <ListRow
            leading={<Avatar name={assigneeName} />}
            title={assigneeName}
            titleWeight="bold"
            subtitle={isAssigneeAbsent ? t('dispatch.absent') : undefined}
            badge={badge}
            onPress={() => navigation.navigate('Employee', { userId })}
          />
        )}
        {entries
          .filter(isEntryInEffect)
          .sort((left, right) => left.clockIn - right.clockIn)
          .map(entry => (
            <ListRow
              key={entry.id}
              icon={Clock}
              title={describeEntry(entry)}
              subtitle={
                entry.userId === userId
                  ? undefined
                  : userNames.get(entry.userId)
              }
              onPress={() =>
                navigation.navigate('TimesheetDay', {
                  date: entry.date,
                  userId: entry.userId,
                })
              }
            />
          ))}
      </ListGroup>
      {state === 'not_started' && (
        <Notice icon={Info} message={t('dispatch.notStartedHint')} />
      )}
    </>
  );
}
