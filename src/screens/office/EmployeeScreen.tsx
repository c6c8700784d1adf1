import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { getOfficeThreadId } from '../../domain/schemas/chat';
import type { User } from '../../domain/schemas/user';
import { getMonth, getYear } from '../../domain/time/calendar-date';
import { useEmployee } from '../../hooks/useEmployee';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { useDocument } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { useTimesheet } from '../../hooks/useTimesheet';
import { useToday } from '../../hooks/useToday';
import { useVacationBalance } from '../../hooks/useVacationBalance';
import { getBalanceTexts } from '../absence/balance-texts';
import type { StackScreenProps } from '../routes';
import { ContractFacts } from './ContractFacts';
import { OwnRecordGuard } from './OwnRecordGuard';

function EmployeeDetails({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatHours, formatMonthName } = useFormats();
  const userId = user.id;
  const employee = useEmployee(userId);
  const month = getMonth(useToday());
  const { timesheet } = useTimesheet(employee, month);
  const balance = useVacationBalance(employee, getYear(month));
  const balanceTexts = balance && getBalanceTexts(balance, t, language);

  return (
    <>
      {!user.isActive && (
        <Notice
          tone="warning"
          icon={UserX}
          message={t('office.employee.inactive')}
        />
      )}
      <ListGroup>
        <ListRow
          icon={Clock}
          tone="primary"
          title={t('timesheet.title')}
          subtitle={formatMonthName(month)}
          value={timesheet ? formatHours(timesheet.netMinutes) : undefined}
          onPress={() => navigation.navigate('Timesheet', { userId })}
        />
        {!employee.isOwn && (
          <ListRow
            icon={MessageCircle}
            tone="primary"
            title={t('office.employee.message')}
            onPress={() =>
              navigation.navigate('ChatThread', {
                threadId: getOfficeThreadId(userId),
              })
            }
          />
        )}
      </ListGroup>
      <SectionTitle title={t('office.employee.recordTitle')} />
      <OwnRecordGuard ownerId={userId}>
        <ListGroup>
          <ListRow
            icon={ClockPlus}
            tone="warning"
            title={t('timesheet.addTime')}
            onPress={() => navigation.navigate('ManualEntry', { userId })}
          />
          <ListRow
            icon={Thermometer}
            tone="danger"
            title={t('absence.titles.sick')}
            onPress={() =>
              navigation.navigate('AbsenceForm', { type: 'sick', userId })
            }
          />
          <ListRow
            icon={TreePalm}
            tone="info"
            title={t('absence.titles.vacation')}
            subtitle={
              balanceTexts
                ? `${balanceTexts.value} ${balanceTexts.caption}`
                : undefined
            }
            onPress={() =>
              navigation.navigate('AbsenceForm', { type: 'vacation', userId })
            }
          />
        </ListGroup>
      </OwnRecordGuard>
      <SectionTitle title={t('office.employee.contract')} />
      <ContractFacts user={user} />
    </>
  );
}

export function EmployeeScreen({
  route,
}: StackScreenProps<'Employee'>): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { document: user, status } = useDocument('users', route.params.userId);

  return (
    <Screen
      title={user?.displayName ?? t('office.employees.title')}
      {...refresh}
    >
      <LoadState status={status} onRetry={refresh.onRefresh}>
        {user ? (
          <EmployeeDetails user={user} />
        ) : (
          <EmptyState
            illustration="search"
            title={t('office.employees.noMatch')}
            message={t('common.errors.not_found')}
          />
        )}
      </LoadState>
    </Screen>
  );
}
