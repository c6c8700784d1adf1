import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Today: undefined;
  Week: undefined;
  Material: undefined;
  Chat: undefined;
  Me: undefined;
  Office: undefined;
};

/** An optional `userId` names the employee whom the office acts for; without it, a screen is the user's own. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SendQueue: undefined;
  Settings: undefined;
  ChangePin: undefined;
  Privacy: undefined;

  SiteDetail: { shiftId: string; isReadOnly?: boolean };
  ReportForm: {
    kind: 'damage' | 'issue' | 'before' | 'after';
    siteId: string;
    shiftId: string | null;
  };
  MyReports: undefined;
  ReportDetail: { reportId: string };

  Timesheet: { userId?: string; month?: string } | undefined;
  TimesheetDay: { date: string; userId?: string };
  ManualEntry:
    | {
        date?: string;
        shiftId?: string;
        replacesEntryId?: string;
        /** A clock event that the server refused, to be sent as a manual entry. */
        failedEntryId?: string;
        userId?: string;
      }
    | undefined;
  Absences: { type: 'vacation' | 'sick' };
  AbsenceForm: { type: 'vacation' | 'sick'; userId?: string };

  Employees: undefined;
  Employee: { userId: string };
  OfficeShifts: { date?: string } | undefined;
  OfficeShift: { shiftId: string };
  AbsenceShifts: { absenceId: string };
  CoverRequestForm: { shiftId: string };
  AssignShift: { shiftId: string };
  CoverRequests: undefined;
  CoverRequest: { coverRequestId: string };

  ChatThread: { threadId: string };
  NewChat: undefined;

  Product: { productId: string };
  OrderReview: undefined;
  MyOrders: undefined;
  HowWeWork: undefined;
  ProductSheet: { mediaKey: string; title: string };
  Documents: undefined;
  Document: { documentId: string };
  BriefingReaders: { documentId: string };
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
