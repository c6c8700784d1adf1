import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { getYear } from '../../domain/time/calendar-date';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';
import { getAbsencesQuery } from '../../redux/cache/employee-queries';
import type { StackScreenProps } from '../routes';
import { AbsenceCard } from './AbsenceCard';
import { BalanceCard } from './BalanceCard';
import { UnsentSickNoteNotice } from './UnsentSickNoteNotice';

export function AbsencesScreen({
  navigation,
  route: {
    params: { type },
  },
}: StackScreenProps<'Absences'>): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useRefresh();
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const { documents, status } = useQuery(getAbsencesQuery(useAccount(), year));
  const isSickList = type === 'sick';
  // Leave includes the holidays that the employer enters, and the current year includes later requests.
  const absences = documents
    .filter(absence => (absence.type === 'sick') === isSickList)
    .filter(({ from }) => year === currentYear || getYear(from) <= year)
    .sort(
      (left, right) =>
        right.from.localeCompare(left.from) ||
        right.recordedAt - left.recordedAt,
    );

  return (
    <Screen
      {...refreshProps}
      title={t(isSickList ? 'absence.sickNotes' : 'absence.titles.vacation')}
      footer={
        <Button
          label={t(`absence.create.${type}`)}
          icon={Plus}
          onPress={() => navigation.navigate('AbsenceForm', { type })}
        />
      }
    >
      {isSickList && <UnsentSickNoteNotice />}
      <PeriodSwitcher
        period="year"
        title={String(year)}
        onPrevious={() => setYear(year - 1)}
        onNext={() => setYear(year + 1)}
      />
      {!isSickList && <BalanceCard year={year} />}
      {absences.map(absence => (
        <AbsenceCard key={absence.id} absence={absence} />
      ))}
      <LoadState
        status={status}
        size={absences.length > 0 ? 'compact' : 'regular'}
        onRetry={refreshProps.onRefresh}
      >
        {absences.length === 0 && (
          <EmptyState
            illustration="calendar"
            title={t(`absence.empty.${type}`)}
            message={t('absence.emptyMessage')}
          />
        )}
      </LoadState>
    </Screen>
  );
}
