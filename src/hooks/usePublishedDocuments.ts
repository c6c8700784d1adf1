import { useMemo } from 'react';
import { getReadAt } from '../domain/document-receipts';
import type { PublishedDocument } from '../domain/schemas/published-document';
import {
  combineStatuses,
  type QueryStatus,
} from '../redux/cache/cache-selectors';
import {
  getDocumentReceiptsQuery,
  getDocumentsQuery,
} from '../redux/documents/document-queries';
import { useAccount } from './useAccount';
import { useQuery } from './useQuery';

export interface DocumentItem {
  document: PublishedDocument;
  /** `null` while the document is new. */
  readAt: number | null;
}

/** The user's documents, newest first. `items` is empty until the receipts are loaded too, or all would look new. */
export function usePublishedDocuments(): {
  items: DocumentItem[];
  status: QueryStatus;
} {
  const account = useAccount();
  const { documents, status: documentStatus } = useQuery(
    getDocumentsQuery(account),
  );
  const { documents: receipts, status: receiptStatus } = useQuery(
    getDocumentReceiptsQuery(account),
  );
  const status = combineStatuses([documentStatus, receiptStatus]);
  const items = useMemo(() => {
    const receiptsByTargetId = new Map(
      receipts.map(receipt => [receipt.targetId, receipt]),
    );
    return documents.map(document => ({
      document,
      readAt: getReadAt(document, receiptsByTargetId.get(document.id)),
    }));
  }, [documents, receipts]);
  return { items: status === 'loaded' ? items : [], status };
}
