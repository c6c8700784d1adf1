import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { Notice } from '../../components/Notice';
import { WrapRow } from '../../components/WrapRow';
import { countWorkingDays } from '../../domain/calendar/absence-days';
import type { Absence } from '../../domain/schemas/absence';
import { getYear } from '../../domain/time/calendar-date';
import { useFormats } from '../../hooks/useFormats';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import { BalanceAfterApproval } from './BalanceAfterApproval';
import { CardHeader } from './CardHeader';
import type { OpenDecisionSheet } from './decision-request';
import { DecisionButtons } from './DecisionButtons';
import { FactRow } from './FactRow';
import { OthersAway } from './OthersAway';

export function AbsenceCard({
  absence,
  onOpenSheet,
}: {
  absence: Absence;
  onOpenSheet: OpenDecisionSheet;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange, formatDateTime } = useFormats();
  const { calendar } = useWorkCalendar(absence.userId);
  const isSick = absence.type === 'sick';
  const years = [...new Set([getYear(absence.from), getYear(absence.to)])];

  return (
    <Card>
      <CardHeader
        userId={absence.userId}
        subtitle={formatDateTime(absence.recordedAt)}
        badge={{
          label: t(`absence.types.${absence.type}`),
          icon: isSick ? Thermometer : TreePalm,
          tone: isSick ? 'danger' : 'info',
        }}
      />
      <WrapRow spread>
        <AppText variant="heading">{formatDateRange(absence)}</AppText>
        {calendar && (
          <AppText color="textMuted">
            {t('absence.workingDayCount', {
              count: countWorkingDays(calendar, absence),
            })}
          </AppText>
        )}
      </WrapRow>
      {absence.note ? (
        <FactRow icon={MessageSquareQuote} text={absence.note} />
      ) : null}
      {!isSick &&
        years.map(year => (
          <BalanceAfterApproval key={year} request={absence} year={year} />
        ))}
      <OthersAway absence={absence} />
      {absence.attachmentPath !== null && (
        <PhotoStrip photoKeys={[absence.attachmentPath]} />
      )}
      {isSick && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={t('office.actions.showShifts')}
          onPress={() =>
            navigation.navigate('AbsenceShifts', { absenceId: absence.id })
          }
        />
      )}
      <DecisionButtons record={absence} onOpenSheet={onOpenSheet} />
    </Card>
  );
}
