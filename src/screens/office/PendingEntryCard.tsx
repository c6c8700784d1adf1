import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { useFormats } from '../../hooks/useFormats';
import { useDocument } from '../../hooks/useQuery';
import { translateReason } from '../../i18n/entry-reasons';
import { CardHeader } from './CardHeader';
import type { OpenDecisionSheet } from './decision-request';
import { DecisionButtons } from './DecisionButtons';
import { formatEntryTimes } from '../timesheet/timesheet-texts';
import { EntryFlags } from './EntryFlags';
import { EntrySummary } from './EntrySummary';
import { FactRow } from './FactRow';

export function PendingEntryCard({
  entry,
  onOpenSheet,
}: {
  entry: TimeEntry;
  onOpenSheet: OpenDecisionSheet;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { document: site } = useDocument('sites', entry.siteId);
  const { document: replacedEntry } = useDocument(
    'timeEntries',
    entry.replacesEntryId,
  );

  return (
    <Card>
      <CardHeader
        userId={entry.userId}
        subtitle={site?.name}
        badge={{
          label: t(
            entry.replacesEntryId
              ? 'office.entry.correction'
              : 'office.entry.manual',
          ),
          icon: Pencil,
          tone: 'warning',
        }}
      />
      <EntrySummary entry={entry} />
      {replacedEntry && (
        <FactRow
          icon={ArrowLeftRight}
          text={t('timesheet.form.replaces', {
            times: `${formats.formatShortDate(replacedEntry.date)} · ${formatEntryTimes(replacedEntry, formats, t)}`,
          })}
        />
      )}
      {entry.reason !== null && (
        <FactRow
          icon={MessageSquareQuote}
          text={translateReason(entry.reason, t)}
        />
      )}
      <EntryFlags flags={entry.reviewFlags} distances={[]} />
      <DecisionButtons record={entry} onOpenSheet={onOpenSheet} />
    </Card>
  );
}
