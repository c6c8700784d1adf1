import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { Shift } from '../../domain/schemas/shift';
import { useDocument } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';

export interface LoadedShiftProps {
  shift: Shift;
}

interface ShiftLoaderProps {
  shiftId: string;
  title: string;
  component: ComponentType<LoadedShiftProps>;
}

/** Renders `component` once the shift is on the device, and its load state until then. */
export function ShiftLoader({
  shiftId,
  title,
  component: Component,
}: ShiftLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { document: shift, status } = useDocument('shifts', shiftId);
  if (shift) {
    return <Component key={shift.id} shift={shift} />;
  }
  return (
    <Screen title={title}>
      <LoadState status={status} onRetry={onRefresh}>
        <EmptyState
          illustration="calendar"
          title={t('common.errors.not_found')}
          size="compact"
        />
      </LoadState>
    </Screen>
  );
}
