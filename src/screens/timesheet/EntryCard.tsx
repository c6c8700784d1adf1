import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { WrapRow } from '../../components/WrapRow';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import {
  findCorrection,
  getEntryState,
  isCorrectable,
} from '../../domain/working-time/entry-state';
import {
  hasInvalidTimes,
  isOverMaxDuration,
} from '../../domain/working-time/net-time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useDocument } from '../../hooks/useQuery';
import { translateReason } from '../../i18n/entry-reasons';
import { selectIsLocationMissing } from '../../redux/clock/clock-selectors';
import { CorrectButton } from './CorrectButton';
import { DecisionNote } from './DecisionNote';
import { EntryBadges } from './EntryBadges';
import { EntryCalculation } from './EntryCalculation';
import { formatEntryTimes } from './timesheet-texts';

interface EntryCardProps {
  entry: TimeEntry;
  /** The month's entries, among which a correction of `entry` may be. */
  monthEntries: readonly TimeEntry[];
  countedMinutes: number | undefined;
}

export function EntryCard({
  entry,
  monthEntries,
  countedMinutes,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const { document: site } = useDocument('sites', entry.siteId);
  const isLocationMissing = useAppSelector(state =>
    selectIsLocationMissing(state, entry),
  );
  const entryState = getEntryState(entry, now);
  const correction = findCorrection(entry, monthEntries);
  const hasNetTime =
    entry.clockOut !== null &&
    !hasInvalidTimes(entry) &&
    !isOverMaxDuration(entry, now);

  return (
    <Card>
      <View>
        <AppText
          role="heading"
          variant="heading"
          color={entryState === 'replaced' ? 'textMuted' : 'text'}
        >
          {formatEntryTimes(entry, formats, t)}
        </AppText>
        {site && <AppText color="textMuted">{site.name}</AppText>}
      </View>
      <WrapRow>
        <EntryBadges entryId={entry.id} entryState={entryState} hasDoneBadge />
        {isLocationMissing && (
          <Badge icon={MapPinOff} label={t('timesheet.noLocation')} />
        )}
      </WrapRow>
      {hasNetTime && (
        <EntryCalculation entry={entry} countedMinutes={countedMinutes} />
      )}
      {entry.reason !== null && (
        <AppText variant="secondary" color="textMuted">
          {t('timesheet.entry.reason', {
            reason: translateReason(entry.reason, t),
          })}
        </AppText>
      )}
      {entry.amendedTimes && (
        <Notice
          icon={Pencil}
          message={t('timesheet.entry.amended', {
            times: formatEntryTimes(
              { ...entry, amendedTimes: null },
              formats,
              t,
            ),
            minutes: entry.breakMinutes ?? 0,
          })}
        />
      )}
      <DecisionNote record={entry} />
      {entryState === 'needs_correction' && !correction && (
        <AppText variant="secondary" color="textMuted">
          {t('timesheet.entry.needsCorrection')}
        </AppText>
      )}
      {correction?.status === 'pending_approval' && (
        <Notice
          tone="warning"
          icon={Hourglass}
          message={t('timesheet.entry.correctionPending')}
        />
      )}
      {isCorrectable(entry, monthEntries) && (
        <CorrectButton entry={entry} now={now} />
      )}
    </Card>
  );
}
