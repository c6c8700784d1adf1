import { Refusal } from '../refusal';
import type { CallContext } from './call-context';
import {
  assertCanDecide,
  getDecisionFields,
  isRepeatedDecision,
} from './decisions';
import type { ParsedInput } from './parsed-input';

export async function decideOrder(
  context: CallContext,
  { orderId, decision, comment }: ParsedInput<'decideOrder'>,
): Promise<void> {
  const order = await context.requireDocument('orders', orderId);
  if (isRepeatedDecision(context, order, { status: decision, comment })) {
    return;
  }
  if (decision === 'delivered' && order.status === 'sent') {
    throw new Refusal(
      'invalid_input',
      'The decision `delivered` requires an approved order.',
    );
  }
  await assertCanDecide(context, order, {
    isOpen: order.status === (decision === 'delivered' ? 'approved' : 'sent'),
    isRejection: decision === 'rejected',
    comment,
  });

  context.update('orders', order, {
    status: decision,
    ...getDecisionFields(context, comment, order),
  });
  context.notify({
    type: 'order_decision',
    targetId: order.id,
    recipientId: order.userId,
  });
}
