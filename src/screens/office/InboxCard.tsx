import { memo, type ReactNode } from 'react';
import type { InboxRecord } from '../../domain/inbox';
import { AbsenceCard } from './AbsenceCard';
import type { OpenDecisionSheet } from './decision-request';
import { FlaggedEntryCard } from './FlaggedEntryCard';
import { InboxReportCard } from './InboxReportCard';
import { OrderCard } from './OrderCard';
import { PendingEntryCard } from './PendingEntryCard';

function RecordCard({
  record,
  onOpenSheet,
}: {
  record: InboxRecord;
  onOpenSheet: OpenDecisionSheet;
}): ReactNode {
  if ('clockIn' in record) {
    return record.status === 'pending_approval' ? (
      <PendingEntryCard entry={record} onOpenSheet={onOpenSheet} />
    ) : (
      <FlaggedEntryCard entry={record} />
    );
  }
  if ('from' in record) {
    return <AbsenceCard absence={record} onOpenSheet={onOpenSheet} />;
  }
  if ('lines' in record) {
    return <OrderCard order={record} onOpenSheet={onOpenSheet} />;
  }
  return <InboxReportCard report={record} onOpenSheet={onOpenSheet} />;
}

export const InboxCard = memo(RecordCard);
