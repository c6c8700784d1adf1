import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAbsenceEffective } from '../../domain/calendar/absence-days';
import type { Absence } from '../../domain/schemas/absence';
import { useFormats } from '../../hooks/useFormats';
import { useDocument, useQuery } from '../../hooks/useQuery';
import { getCompanyAbsencesQuery } from '../../redux/office/office-queries';
import { FactDetail, FactRow } from './FactRow';

const MAX_LISTED_COUNT = 4;
/** The card's own absence matches too, and one more result shows that the list is incomplete. */
const QUERY_LIMIT = MAX_LISTED_COUNT + 2;

function ColleagueAbsence({ absence }: { absence: Absence }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormats();
  const { document: user } = useDocument('users', absence.userId);
  const parts = [
    user?.displayName,
    formatDateRange(absence),
    !isAbsenceEffective(absence) && t('absence.status.requested'),
  ];
  return <FactDetail text={parts.filter(Boolean).join(' · ')} />;
}

/** The colleagues with a requested or approved absence on a day of `absence`. */
export function OthersAway({ absence }: { absence: Absence }): ReactNode {
  const { t } = useTranslation();
  const { documents, status } = useQuery(
    getCompanyAbsencesQuery(absence.companyId, absence, QUERY_LIMIT),
  );
  if (status !== 'loaded') {
    return null;
  }
  const others = documents.filter(({ userId }) => userId !== absence.userId);
  const isIncomplete =
    others.length > MAX_LISTED_COUNT || documents.length === QUERY_LIMIT;

  return (
    <FactRow
      icon={Users}
      text={t(
        others.length > 0 || isIncomplete
          ? 'office.absence.othersAway'
          : 'office.absence.nobodyAway',
      )}
    >
      {others.slice(0, MAX_LISTED_COUNT).map(other => (
        <ColleagueAbsence key={other.id} absence={other} />
      ))}
      {isIncomplete && <FactDetail text={t('office.absence.moreAway')} />}
    </FactRow>
  );
}
