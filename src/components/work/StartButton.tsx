import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shift } from '../../domain/schemas/shift';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunAction } from '../../hooks/useRunAction';
import {
  selectOwnEntries,
  selectRunningEntry,
} from '../../redux/clock/clock-selectors';
import { startShift } from '../../redux/clock/clock-thunks';
import { Button } from '../Button';

export function StartButton({
  shift,
  isMainAction,
}: {
  shift: Shift;
  isMainAction: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isBlocked = useAppSelector(
    state => selectRunningEntry(state) !== undefined,
  );
  const isRestart = useAppSelector(state =>
    selectOwnEntries(state).some(({ shiftId }) => shiftId === shift.id),
  );
  const startLabel = t(isRestart ? 'today.startAgain' : 'today.start');

  return (
    <Button
      label={isBlocked ? t('today.endRunningFirst') : startLabel}
      icon={isBlocked ? Lock : Play}
      variant={isMainAction ? 'primary' : 'secondary'}
      size={isMainAction && !isBlocked ? 'large' : 'medium'}
      disabled={isBlocked}
      onPress={() => runAction(startShift(shift))}
    />
  );
}
