import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import { isCancelled } from '../../domain/calendar/shift-plan';
import {
  getShiftOverview,
  isShiftOpen,
} from '../../domain/dispatch/day-overview';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { combineStatuses } from '../../redux/cache/cache-selectors';
import { getShiftCoverRequestsQuery } from '../../redux/cover/cover-queries';
import { getShiftEntriesQuery } from '../../redux/dispatch/dispatch-queries';
import { getCompanyAbsencesQuery } from '../../redux/office/office-queries';
import { OfflineNotice } from '../cover/OfflineNotice';
import type { StackScreenProps } from '../routes';
import { CoverActions } from './CoverActions';
import { CoverStatusCard } from './CoverStatusCard';
import { ImportantNoteEditor } from './ImportantNoteEditor';
import { ShiftHeading } from './ShiftHeading';
import { type LoadedShiftProps, ShiftLoader } from './ShiftLoader';
import { ShiftStatusCard } from './ShiftStatusCard';
import { ShiftWork } from './ShiftWork';

function OfficeShift({ shift }: LoadedShiftProps): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const now = useNow();
  const entries = useQuery(getShiftEntriesQuery(shift));
  const absences = useQuery(
    getCompanyAbsencesQuery(shift.companyId, {
      from: shift.date,
      to: shift.date,
    }),
  );
  const { documents: requests } = useQuery(getShiftCoverRequestsQuery(shift));

  const overview = getShiftOverview(
    shift,
    { entries: entries.documents, absences: absences.documents },
    now,
  );
  const isOpen = isShiftOpen(shift, now);
  const openRequest = requests.find(({ status }) => status === 'open');

  return (
    <Screen
      title={t('site.title')}
      footer={
        isOpen && (
          <CoverActions
            shift={shift}
            isUncovered={overview.state === 'uncovered'}
          />
        )
      }
      {...refresh}
    >
      <OfflineNotice message={t('dispatch.offline')} />
      <Card>
        <ShiftHeading shift={shift} />
      </Card>
      <LoadState
        status={combineStatuses([entries.status, absences.status])}
        size="compact"
        onRetry={refresh.onRefresh}
      >
        <ShiftStatusCard overview={overview} entries={entries.documents} />
      </LoadState>
      {isOpen && openRequest && <CoverStatusCard request={openRequest} />}
      {!isCancelled(shift) && <ImportantNoteEditor shift={shift} />}
      <ShiftWork shift={shift} />
    </Screen>
  );
}

export function OfficeShiftScreen({
  route,
}: StackScreenProps<'OfficeShift'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ShiftLoader
      shiftId={route.params.shiftId}
      title={t('site.title')}
      component={OfficeShift}
    />
  );
}
