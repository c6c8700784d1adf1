import type { CallContext } from './call-context';
import {
  assertCanDecide,
  getDecisionFields,
  isRepeatedDecision,
} from './decisions';
import type { ParsedInput } from './parsed-input';

/** `open` to `seen` is Approve, `open` to `resolved` is Reject, and `seen` to `resolved` is Done. */
export async function updateReportStatus(
  context: CallContext,
  {
    reportId,
    status,
    expectedStatus,
    comment,
  }: ParsedInput<'updateReportStatus'>,
): Promise<void> {
  const report = await context.requireDocument('reports', reportId);
  if (isRepeatedDecision(context, report, { status, comment })) {
    return;
  }
  const isCompletion = report.status === 'seen' && status === 'resolved';
  const hasExpectedStatus =
    expectedStatus === null || expectedStatus === report.status;
  await assertCanDecide(context, report, {
    isOpen: hasExpectedStatus && (report.status === 'open' || isCompletion),
    isRejection: report.status === 'open' && status === 'resolved',
    comment,
  });

  context.update('reports', report, {
    status,
    ...getDecisionFields(context, comment, report),
  });
  context.notify({
    type: 'report_decision',
    targetId: report.id,
    recipientId: report.userId,
  });
}
