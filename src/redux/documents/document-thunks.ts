import { getReadAt, getReceiptType } from '../../domain/document-receipts';
import type { PublishedDocument } from '../../domain/schemas/published-document';
import { getReadReceiptId } from '../../domain/schemas/read-receipt';
import { selectDocument } from '../cache/cache-selectors';
import { saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';

/** Queues the receipt of `document`, which for a briefing is the confirmation. An earlier receipt keeps its date. */
export function markDocumentRead(document: PublishedDocument): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { userId } = requireAccount(getState());
    const id = getReadReceiptId(userId, document.id);
    if (
      getReadAt(document, selectDocument(getState(), 'readReceipts', id)) !==
      null
    ) {
      return;
    }
    const record = {
      id,
      userId,
      targetId: document.id,
      targetType: getReceiptType(document),
      readAt: clock.getNow(),
    };
    dispatch(saveRecords([{ collection: 'readReceipts', record }]));
  };
}
