import { useNavigation } from '@react-navigation/native';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/AppPressable';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { listShiftsToCover } from '../../domain/dispatch/day-overview';
import type { Absence } from '../../domain/schemas/absence';
import type { Shift } from '../../domain/schemas/shift';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useDocument, useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { combineStatuses } from '../../redux/cache/cache-selectors';
import { getShiftsQuery } from '../../redux/cache/employee-queries';
import { OfflineNotice } from '../cover/OfflineNotice';
import type { StackScreenProps } from '../routes';
import { CoverActions } from './CoverActions';
import { ShiftHeading } from './ShiftHeading';

function AbsenceSummary({ absence }: { absence: Absence }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormats();
  const { document: user } = useDocument('users', absence.userId);
  const name = user?.displayName ?? '';
  return (
    <ListGroup>
      <ListRow
        leading={
          <Avatar
            name={name}
            tone={absence.type === 'sick' ? 'danger' : 'info'}
          />
        }
        title={name}
        titleWeight="bold"
        subtitle={`${t(`absence.types.${absence.type}`)} · ${formatDateRange(absence)}`}
      />
    </ListGroup>
  );
}

function UncoveredShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openShift(): void {
    navigation.navigate('OfficeShift', { shiftId: shift.id });
  }

  return (
    <Card>
      <AppPressable onPress={openShift}>
        <ShiftHeading shift={shift} />
      </AppPressable>
      {shift.status === 'open_for_cover' ? (
        <Notice
          icon={Repeat2}
          title={t('dispatch.cover.requested')}
          onPress={openShift}
        />
      ) : (
        <CoverActions shift={shift} isUncovered />
      )}
    </Card>
  );
}

export function AbsenceShiftsScreen({
  navigation,
  route,
}: StackScreenProps<'AbsenceShifts'>): ReactNode {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const now = useNow();
  const { document: absence, status: absenceStatus } = useDocument(
    'absences',
    route.params.absenceId,
  );
  const { documents: shifts, status: shiftStatus } = useQuery(
    absence ? getShiftsQuery(absence, absence) : null,
  );

  return (
    <Screen
      title={t('dispatch.absence.title')}
      scrollable={false}
      padded={false}
    >
      <CardList
        // The cache may hold only some of the shifts, which would read as the full list.
        data={
          absence && shiftStatus === 'loaded'
            ? listShiftsToCover(absence, shifts, now)
            : []
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <UncoveredShiftCard shift={item} />}
        ListHeaderComponent={
          absence && (
            <>
              <OfflineNotice message={t('dispatch.offline')} />
              <AbsenceSummary absence={absence} />
            </>
          )
        }
        ListEmptyComponent={
          <LoadState
            status={combineStatuses([absenceStatus, shiftStatus])}
            onRetry={onRefresh}
          >
            <EmptyState
              illustration="inbox"
              title={t('dispatch.absence.emptyTitle')}
              message={t('dispatch.absence.emptyMessage')}
              action={{ label: t('common.done'), onPress: navigation.goBack }}
            />
          </LoadState>
        }
      />
    </Screen>
  );
}
