import { listTodayShifts } from '../domain/calendar/shift-plan';
import type { PushMessage } from '../domain/push-message';
import type { DocumentQuery } from '../domain/query';
import { selectDocument } from '../redux/cache/cache-selectors';
import type { RootState } from '../redux/types';
import type { StackParamList } from '../screens/routes';

type PushRoute = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

/** A push carries ids only, so some routes depend on the document that it names. */
export function listTargetQueries({
  type,
  targetId: id,
}: PushMessage): DocumentQuery[] {
  switch (type) {
    case 'important_note':
    case 'shift_assigned':
      return [{ collection: 'shifts', id }];
    case 'time_entry_decision':
      return [{ collection: 'timeEntries', id }];
    case 'absence_decision':
      return [{ collection: 'absences', id }];
    default:
      return [];
  }
}

/** Falls back to the nearest screen if the document of `listTargetQueries` is not on the device. */
export function selectPushRoute(
  state: RootState,
  { type, targetId }: PushMessage,
  now: number,
): PushRoute {
  switch (type) {
    case 'cover_request':
      return { name: 'CoverRequest', params: { coverRequestId: targetId } };
    case 'chat_message':
      return { name: 'ChatThread', params: { threadId: targetId } };
    case 'important_note':
    case 'shift_assigned': {
      const shift = selectDocument(state, 'shifts', targetId);
      const isReadOnly = !shift || listTodayShifts([shift], now).length === 0;
      return { name: 'SiteDetail', params: { shiftId: targetId, isReadOnly } };
    }
    case 'time_entry_decision': {
      const entry = selectDocument(state, 'timeEntries', targetId);
      return entry
        ? { name: 'TimesheetDay', params: { date: entry.date } }
        : { name: 'Timesheet' };
    }
    case 'absence_decision': {
      const isSick =
        selectDocument(state, 'absences', targetId)?.type === 'sick';
      return {
        name: 'Absences',
        params: { type: isSick ? 'sick' : 'vacation' },
      };
    }
    case 'order_decision':
      return { name: 'MyOrders' };
    case 'report_decision':
      return { name: 'ReportDetail', params: { reportId: targetId } };
    case 'sick_note':
      return { name: 'AbsenceShifts', params: { absenceId: targetId } };
  }
}
