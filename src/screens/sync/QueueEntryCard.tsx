import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SYNC_APPEARANCES } from '../../components/work/SyncBadge';
import type { RecordWrite } from '../../domain/collections';
import { useFormats } from '../../hooks/useFormats';
import { useRunAction } from '../../hooks/useRunAction';
import type { Formats } from '../../i18n/formats';
import type { QueueEntry } from '../../redux/queue/queue-selectors';
import { retryRecord } from '../../redux/queue/queue-thunks';
import { spacing } from '../../themes/tokens';

const ICONS = {
  timeEntries: Clock,
  taskChecks: ListChecks,
  reports: Camera,
  absences: CalendarDays,
  orders: Package,
  messages: MessageCircle,
  readReceipts: Eye,
  photo: Camera,
};

function describeRecord(write: RecordWrite, formats: Formats): string {
  if (write.collection === 'timeEntries') {
    const { date, clockIn, clockOut } = write.record;
    const times =
      clockOut === null
        ? formats.formatTime(clockIn)
        : formats.formatTimeRange({ start: clockIn, end: clockOut });
    return `${formats.formatShortDate(date)} · ${times}`;
  }
  return write.collection === 'absences'
    ? formats.formatDateRange(write.record)
    : formats.formatDateTime(write.record.recordedAt);
}

export function QueueEntryCard({
  entry,
  onDiscard,
}: {
  entry: QueueEntry;
  onDiscard(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const runAction = useRunAction();
  const write = entry.items.find(item => item.type === 'record')?.write;
  const photoCount = entry.items.filter(item => item.type === 'photo').length;
  const failure = entry.items.find(item => item.failure !== null)?.failure;
  const kind = write?.collection ?? 'photo';
  const details = [
    write && describeRecord(write, formats),
    photoCount > 0 && t('sync.photoCount', { count: photoCount }),
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={ICONS[kind]}
        title={t(`sync.kinds.${kind}`)}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={{
          ...SYNC_APPEARANCES[entry.syncState],
          label: t(`sync.states.${entry.syncState}`),
        }}
      />
      {failure && (
        <>
          <AppText variant="secondary" color="danger">
            {t(`sync.failures.${failure}`)}
          </AppText>
          {write?.collection === 'timeEntries' && (
            <Button
              label={t('sync.sendAsManual')}
              size="medium"
              onPress={() =>
                navigation.navigate('ManualEntry', {
                  failedEntryId: write.record.id,
                })
              }
            />
          )}
          <Button
            label={t('common.retry')}
            variant="secondary"
            size="medium"
            onPress={() => runAction(retryRecord(entry.recordKey))}
          />
          <Button
            label={t('sync.discard.action')}
            variant="dangerText"
            onPress={onDiscard}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.xs,
    gap: spacing.sm,
  },
});
