import { randomUUID } from 'node:crypto';
import { type Change, planChange } from './changes';

/** Plans the audit event for `change` to the document `stored`. */
export function planAuditEvent(
  action: string,
  stored: object,
  { collection, document, changedFields }: Change,
): Change<'auditEvents'> {
  // The office can read audit events; a push token is not for them to see.
  const isAudited = ([field]: [string, unknown]): boolean =>
    field in changedFields && field !== 'pushToken';
  return planChange('auditEvents', undefined, {
    id: randomUUID(),
    companyId: document.companyId,
    action,
    actorId: null,
    occurredAt: Date.now(),
    collection,
    recordId: document.id,
    before: Object.fromEntries(Object.entries(stored).filter(isAudited)),
    after: Object.fromEntries(Object.entries(document).filter(isAudited)),
  });
}
