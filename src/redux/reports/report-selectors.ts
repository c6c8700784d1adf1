import { getRecordKey, type QueueItem } from '../queue/queue-format';
import { selectQueueEntries } from '../queue/queue-selectors';
import type { RootState } from '../types';

/** Why the report or one of its photos was refused, or `null` if nothing was. */
export function selectReportFailure(
  state: RootState,
  reportId: string,
): QueueItem['failure'] {
  const recordKey = getRecordKey('reports', reportId);
  const entry = selectQueueEntries(state).find(
    candidate => candidate.recordKey === recordKey,
  );
  return entry?.items.find(item => item.failure !== null)?.failure ?? null;
}
