import type { Decision } from '../../domain/decision-input';
import type { InboxRecord } from '../../domain/inbox';

export interface DecisionRequest {
  record: InboxRecord;
  decision: Decision;
}

/** The screen owns the sheet, so that it outlasts a card that a colleague's decision removes. */
export type OpenDecisionSheet = (request: DecisionRequest) => void;
