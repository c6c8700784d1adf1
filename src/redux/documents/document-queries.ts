import type { ListQueryOf } from '../../domain/query';
import { type Employee, getEmployeeFilters } from '../cache/employee-queries';

const MAX_DOCUMENT_COUNT = 500;
/** Higher than the document count, because a withdrawn document leaves its receipt behind. */
const MAX_RECEIPT_COUNT = 2 * MAX_DOCUMENT_COUNT;
const MAX_READER_COUNT = 5000;

/** The user's own documents and those for the whole company. */
export function getDocumentsQuery({
  companyId,
  userId,
}: Employee): ListQueryOf<'documents'> {
  return {
    collection: 'documents',
    where: [['companyId', '==', companyId]],
    whereAny: [
      ['userId', '==', userId],
      ['userId', '==', null],
    ],
    orderBy: ['publishedAt', 'desc'],
    limit: MAX_DOCUMENT_COUNT,
  };
}

export function getDocumentReceiptsQuery(
  employee: Employee,
): ListQueryOf<'readReceipts'> {
  return {
    collection: 'readReceipts',
    where: [
      ...getEmployeeFilters(employee),
      ['targetType', 'in', ['document', 'briefing']],
    ],
    orderBy: ['readAt', 'desc'],
    limit: MAX_RECEIPT_COUNT,
  };
}

/** Every user's confirmation of one briefing. Office only. */
export function getBriefingReceiptsQuery(
  companyId: string,
  documentId: string,
): ListQueryOf<'readReceipts'> {
  return {
    collection: 'readReceipts',
    where: [
      ['companyId', '==', companyId],
      ['targetType', '==', 'briefing'],
      ['targetId', '==', documentId],
    ],
    limit: MAX_READER_COUNT,
  };
}
