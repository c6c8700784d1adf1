import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxRecord } from '../../domain/inbox';
import { FactDetail, FactRow } from './FactRow';

export function ApprovalNote({
  record: { decidedByName, officeComment },
}: {
  record: InboxRecord;
}): ReactNode {
  const { t } = useTranslation();
  if (decidedByName === null) {
    return null;
  }
  return (
    <FactRow
      icon={CircleCheck}
      text={t('timesheet.decision.approved', { name: decidedByName })}
    >
      {officeComment ? <FactDetail text={officeComment} /> : null}
    </FactRow>
  );
}
