import { useTranslation } from 'react-i18next';
import type { Decision } from '../../domain/decision-input';
import type { InboxRecord } from '../../domain/inbox';
import type { AmendedTimes } from '../../domain/schemas/time-entry';
import { useCallFunction } from '../../hooks/useCallFunction';
import { useToast } from '../../hooks/useToast';

interface DecisionInput {
  decision: Decision;
  comment?: string;
  amendedTimes?: AmendedTimes | null;
}

/** `decideRecord` resolves to whether the server accepted the decision. Either result shows a toast. */
export function useDecideRecord(record: InboxRecord): {
  decideRecord: (input: DecisionInput) => Promise<boolean>;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const showToast = useToast();
  const entryFunction = useCallFunction('decideTimeEntry');
  const absenceFunction = useCallFunction('decideAbsence');
  const orderFunction = useCallFunction('decideOrder');
  const reportFunction = useCallFunction('updateReportStatus');

  function sendDecision({
    decision,
    comment,
    amendedTimes,
  }: DecisionInput): Promise<boolean> {
    const { id } = record;
    if ('clockIn' in record) {
      return entryFunction.call({
        entryId: id,
        decision,
        comment,
        amendedTimes,
      });
    }
    if ('from' in record) {
      return absenceFunction.call({ absenceId: id, decision, comment });
    }
    if ('lines' in record) {
      return orderFunction.call({ orderId: id, decision, comment });
    }
    return reportFunction.call({
      reportId: id,
      status: decision === 'approved' ? 'seen' : 'resolved',
      expectedStatus: 'open',
      comment,
    });
  }

  async function decideRecord(input: DecisionInput): Promise<boolean> {
    const hasSucceeded = await sendDecision(input);
    if (hasSucceeded) {
      showToast(t(`timesheet.status.${input.decision}`));
    }
    return hasSucceeded;
  }

  return {
    decideRecord,
    isPending: [
      entryFunction,
      absenceFunction,
      orderFunction,
      reportFunction,
    ].some(({ isPending }) => isPending),
  };
}
