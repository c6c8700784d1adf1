import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { WrapRow } from '../../components/WrapRow';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { needsCorrection } from '../../domain/working-time/counted-time';
import { calculateWorkingTime } from '../../domain/working-time/net-time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { selectSyncState } from '../../redux/queue/queue-selectors';
import { NoLocationBadge } from './NoLocationBadge';

export function SummarySheet({
  entry,
  onClose,
}: {
  entry: TimeEntry;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHours, formatTimeRange } = useFormats();
  const isSent = useAppSelector(
    state => selectSyncState(state, 'timeEntries', entry.id) === 'synced',
  );
  const { netMinutes, recordedBreakMinutes, autoBreakMinutes } =
    calculateWorkingTime(entry);
  const times = formatTimeRange({
    start: entry.clockIn,
    end: entry.clockOut ?? entry.clockIn,
  });

  function openCorrection(): void {
    onClose();
    navigation.navigate('ManualEntry', { replacesEntryId: entry.id });
  }

  return (
    <BottomSheet
      visible
      icon={CircleCheck}
      tone="primary"
      title={t('today.summary.title')}
      message={t(isSent ? 'today.summary.sent' : 'today.summary.saved')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Card variant="inverse">
        <View>
          <WrapRow spread>
            <AppText variant="secondary" color="onInverseSurfaceMuted">
              {t('today.workingTime')}
            </AppText>
            <NoLocationBadge entry={entry} />
          </WrapRow>
          <AppText variant="display" color="onInverseSurface">
            {formatHours(netMinutes)}
          </AppText>
        </View>
        <AppText color="onInverseSurfaceMuted">
          {recordedBreakMinutes > 0
            ? t('today.summary.timesWithBreak', {
                times,
                minutes: recordedBreakMinutes,
              })
            : times}
        </AppText>
      </Card>
      {autoBreakMinutes > 0 && (
        <Notice
          icon={Coffee}
          title={t('timesheet.autoBreak', { minutes: autoBreakMinutes })}
          message={t('today.summary.autoBreakReason')}
        />
      )}
      {needsCorrection(entry) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('today.summary.invalidTimes')}
          action={{ label: t('timesheet.correctEnd'), onPress: openCorrection }}
        />
      )}
    </BottomSheet>
  );
}
