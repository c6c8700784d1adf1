import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { User } from '../../domain/schemas/user';
import {
  getIsoWeekday,
  getWeekRange,
  listDates,
} from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { formatDayNumber } from '../absence/balance-texts';

export function ContractFacts({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatHours, formatShortWeekday } = useFormats();
  const weekdayNames = listDates(getWeekRange(useToday()))
    .filter(date => user.workWeekdays.includes(getIsoWeekday(date)))
    .map(formatShortWeekday);
  const { personnelNumber, weeklyContractMinutes, annualVacationDays } = user;
  const notSetText = t('office.employee.notSet');

  return (
    <ListGroup>
      <ListRow
        title={t('office.employee.personnelNumber')}
        value={personnelNumber ?? notSetText}
      />
      <ListRow
        title={t('office.employee.weeklyHours')}
        value={
          weeklyContractMinutes === null
            ? notSetText
            : formatHours(weeklyContractMinutes)
        }
      />
      <ListRow
        title={t('office.employee.workWeekdays')}
        value={weekdayNames.join(', ') || notSetText}
      />
      <ListRow
        title={t('office.employee.annualVacation')}
        value={
          annualVacationDays === null
            ? notSetText
            : formatDayNumber(annualVacationDays, language)
        }
      />
    </ListGroup>
  );
}
