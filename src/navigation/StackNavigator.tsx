import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AbsenceFormScreen } from '../screens/absence/AbsenceFormScreen';
import { AbsencesScreen } from '../screens/absence/AbsencesScreen';
import { ChatThreadScreen } from '../screens/chat/ChatThreadScreen';
import { NewChatScreen } from '../screens/chat/NewChatScreen';
import { CoverRequestScreen } from '../screens/cover/CoverRequestScreen';
import { CoverRequestsScreen } from '../screens/cover/CoverRequestsScreen';
import { AbsenceShiftsScreen } from '../screens/dispatch/AbsenceShiftsScreen';
import { AssignShiftScreen } from '../screens/dispatch/AssignShiftScreen';
import { CoverRequestFormScreen } from '../screens/dispatch/CoverRequestFormScreen';
import { OfficeShiftScreen } from '../screens/dispatch/OfficeShiftScreen';
import { OfficeShiftsScreen } from '../screens/dispatch/OfficeShiftsScreen';
import { BriefingReadersScreen } from '../screens/documents/BriefingReadersScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { ManualEntryScreen } from '../screens/manual-entry/ManualEntryScreen';
import { HowWeWorkScreen } from '../screens/material/HowWeWorkScreen';
import { MyOrdersScreen } from '../screens/material/MyOrdersScreen';
import { OrderReviewScreen } from '../screens/material/OrderReviewScreen';
import { ProductScreen } from '../screens/material/ProductScreen';
import { ProductSheetScreen } from '../screens/material/ProductSheetScreen';
import { EmployeeScreen } from '../screens/office/EmployeeScreen';
import { EmployeesScreen } from '../screens/office/EmployeesScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { MyReportsScreen } from '../screens/reports/MyReportsScreen';
import { ReportDetailScreen } from '../screens/reports/ReportDetailScreen';
import { ReportFormScreen } from '../screens/reports/ReportFormScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SiteDetailScreen } from '../screens/site/SiteDetailScreen';
import { SendQueueScreen } from '../screens/sync/SendQueueScreen';
import { TimesheetScreen } from '../screens/timesheet/TimesheetScreen';
import { TimesheetDayScreen } from '../screens/timesheet/TimesheetDayScreen';
import type { StackParamList } from '../screens/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** With `getComponent`, a screen's module is evaluated when it first opens (see babel.config.js). */
export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SendQueue" getComponent={() => SendQueueScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="SiteDetail" getComponent={() => SiteDetailScreen} />
      <Stack.Screen name="ReportForm" getComponent={() => ReportFormScreen} />
      <Stack.Screen name="MyReports" getComponent={() => MyReportsScreen} />
      <Stack.Screen
        name="ReportDetail"
        getComponent={() => ReportDetailScreen}
      />
      <Stack.Screen name="Timesheet" getComponent={() => TimesheetScreen} />
      <Stack.Screen
        name="TimesheetDay"
        getComponent={() => TimesheetDayScreen}
      />
      <Stack.Screen name="ManualEntry" getComponent={() => ManualEntryScreen} />
      <Stack.Screen name="Absences" getComponent={() => AbsencesScreen} />
      <Stack.Screen name="AbsenceForm" getComponent={() => AbsenceFormScreen} />
      <Stack.Screen name="Employees" getComponent={() => EmployeesScreen} />
      <Stack.Screen name="Employee" getComponent={() => EmployeeScreen} />
      <Stack.Screen
        name="OfficeShifts"
        getComponent={() => OfficeShiftsScreen}
      />
      <Stack.Screen name="OfficeShift" getComponent={() => OfficeShiftScreen} />
      <Stack.Screen
        name="AbsenceShifts"
        getComponent={() => AbsenceShiftsScreen}
      />
      <Stack.Screen
        name="CoverRequestForm"
        getComponent={() => CoverRequestFormScreen}
      />
      <Stack.Screen name="AssignShift" getComponent={() => AssignShiftScreen} />
      <Stack.Screen
        name="CoverRequests"
        getComponent={() => CoverRequestsScreen}
      />
      <Stack.Screen
        name="CoverRequest"
        getComponent={() => CoverRequestScreen}
      />
      <Stack.Screen name="ChatThread" getComponent={() => ChatThreadScreen} />
      <Stack.Screen name="NewChat" getComponent={() => NewChatScreen} />
      <Stack.Screen name="Product" getComponent={() => ProductScreen} />
      <Stack.Screen name="OrderReview" getComponent={() => OrderReviewScreen} />
      <Stack.Screen name="MyOrders" getComponent={() => MyOrdersScreen} />
      <Stack.Screen name="HowWeWork" getComponent={() => HowWeWorkScreen} />
      <Stack.Screen
        name="ProductSheet"
        getComponent={() => ProductSheetScreen}
      />
      <Stack.Screen name="Documents" getComponent={() => DocumentsScreen} />
      <Stack.Screen name="Document" getComponent={() => DocumentScreen} />
      <Stack.Screen
        name="BriefingReaders"
        getComponent={() => BriefingReadersScreen}
      />
    </Stack.Navigator>
  );
}
