import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import {
  getEntryState,
  isTooOldToCorrect,
} from '../../domain/working-time/entry-state';
import { MAX_MANUAL_ENTRY_AGE_DAYS } from '../../domain/working-time/manual-entry';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSyncState } from '../../redux/queue/queue-selectors';

interface CorrectButtonProps {
  entry: TimeEntry;
  now: number;
}

export function CorrectButton({
  entry,
  now,
}: CorrectButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount().userId === entry.userId;
  const hasFailed = useAppSelector(
    state => selectSyncState(state, 'timeEntries', entry.id) === 'failed',
  );

  if (isOwn && isTooOldToCorrect(entry, now)) {
    return (
      <AppText variant="secondary" color="textMuted">
        {t('timesheet.errors.date_too_old', {
          maxAgeDays: MAX_MANUAL_ENTRY_AGE_DAYS,
        })}
      </AppText>
    );
  }
  const isRequired = getEntryState(entry, now) === 'needs_correction';
  return (
    <Button
      label={t(
        entry.clockOut === null ? 'timesheet.correctEnd' : 'timesheet.correct',
      )}
      icon={Pencil}
      size="medium"
      variant={isRequired ? 'primary' : 'secondary'}
      onPress={() =>
        navigation.navigate(
          'ManualEntry',
          hasFailed
            ? { failedEntryId: entry.id }
            : { replacesEntryId: entry.id, userId: entry.userId },
        )
      }
    />
  );
}
