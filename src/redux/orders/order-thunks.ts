import { v4 as createUuid } from 'uuid';
import { splitLines } from '../../domain/order-draft';
import { type RecordDraft, saveRecords } from '../queue/queue-thunks';
import { requireAccount } from '../session/session-selectors';
import type { AppThunk } from '../types';
import { draftCleared } from './order-draft-slice';

/** Queues the draft, a long one as several orders, and clears it. A second tap finds it empty and does nothing. */
export function sendOrderDraft(siteId: string | null): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { userId } = requireAccount(getState());
    const createdAt = clock.getNow();
    const [firstOrder, ...otherOrders] = splitLines(
      getState().orderDraft.lines,
    ).map((lines): RecordDraft => ({
      collection: 'orders',
      record: {
        id: createUuid(),
        userId,
        siteId,
        lines,
        status: 'sent',
        createdAt,
      },
    }));
    if (firstOrder) {
      dispatch(saveRecords([firstOrder, ...otherOrders]));
      dispatch(draftCleared());
    }
  };
}
