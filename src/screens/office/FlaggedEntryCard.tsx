import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { needsCorrection } from '../../domain/working-time/counted-time';
import {
  isRunningTooLong,
  listClockDistances,
  listVisibleFlags,
} from '../../domain/working-time/entry-review';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useDocument } from '../../hooks/useQuery';
import { CardHeader } from './CardHeader';
import { CompletionButton } from './CompletionButton';
import { formatDistance } from './entry-texts';
import { EntryFlags } from './EntryFlags';
import { EntrySummary } from './EntrySummary';
import { OwnRecordGuard } from './OwnRecordGuard';

/** A live entry with open flags, or one that has run for more than 14 hours. */
export function FlaggedEntryCard({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  const { document: site } = useDocument('sites', entry.siteId);
  const flags = listVisibleFlags(entry, now);
  const distances = site ? listClockDistances(entry, site) : [];
  const lacksEnd = isRunningTooLong(entry, now);
  const isCorrectionNeeded = lacksEnd || needsCorrection(entry);

  function getBadge(): BadgeProps {
    if (isCorrectionNeeded) {
      const status = lacksEnd ? 'running' : 'needs_correction';
      return {
        label: t(`timesheet.status.${status}`),
        icon: ClockAlert,
        tone: 'danger',
      };
    }
    if (flags.includes('outside_geofence') && distances.length > 0) {
      const maxMeters = Math.max(
        ...distances.map(({ distanceMeters }) => distanceMeters),
      );
      return {
        label: t('office.entry.away', {
          distance: formatDistance(maxMeters, t, language),
        }),
        icon: MapPin,
        tone: 'danger',
      };
    }
    return { label: t('office.entry.review'), icon: Info, tone: 'info' };
  }

  function openCorrection(): void {
    navigation.navigate('ManualEntry', {
      userId: entry.userId,
      date: entry.date,
      replacesEntryId: entry.id,
    });
  }

  return (
    <Card>
      <CardHeader
        userId={entry.userId}
        subtitle={site?.name}
        badge={getBadge()}
      />
      <EntrySummary entry={entry} />
      <EntryFlags flags={flags} distances={distances} />
      <OwnRecordGuard ownerId={entry.userId}>
        <ButtonRow>
          {!lacksEnd && (
            <CompletionButton
              label={t('reports.statuses.seen')}
              functionName="acknowledgeTimeEntryFlags"
              input={{ entryId: entry.id }}
            />
          )}
          {isCorrectionNeeded && (
            <Button
              label={t(lacksEnd ? 'timesheet.correctEnd' : 'timesheet.correct')}
              size="medium"
              onPress={openCorrection}
            />
          )}
        </ButtonRow>
      </OwnRecordGuard>
    </Card>
  );
}
