import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { useIsOverMaxDuration } from '../../hooks/useIsOverMaxDuration';
import { useRunAction } from '../../hooks/useRunAction';
import { requestShiftEnd, toggleBreak } from '../../redux/clock/clock-thunks';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface ClockButtonsProps {
  entry: TimeEntry;
  /** `card` is the dark running card, `bar` a screen's footer. */
  placement: 'card' | 'bar';
}

/** Break and End of the running entry. After 14 hours, only the correction is left. */
export function ClockButtons({
  entry,
  placement,
}: ClockButtonsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isForgotten = useIsOverMaxDuration(entry);
  const isOnBreak = findOpenBreak(entry) !== undefined;
  const isOnCard = placement === 'card';
  const mainVariant = isOnCard ? 'accent' : 'primary';
  const otherVariant = isOnCard ? 'onInverse' : 'secondary';
  const size = isOnCard ? 'large' : 'medium';

  function openCorrection(): void {
    navigation.navigate('ManualEntry', { replacesEntryId: entry.id });
  }

  if (isForgotten) {
    return (
      <Button
        label={t('today.correctEnd')}
        icon={Pencil}
        variant={mainVariant}
        size={size}
        onPress={openCorrection}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          label={t(isOnBreak ? 'today.resume' : 'today.break')}
          icon={isOnBreak ? Play : Coffee}
          variant={isOnBreak ? mainVariant : otherVariant}
          size={size}
          onPress={() => runAction(toggleBreak())}
        />
        <Button
          label={t('today.end')}
          icon={CircleStop}
          variant={isOnBreak ? otherVariant : mainVariant}
          size={size}
          onPress={() => runAction(requestShiftEnd())}
        />
      </ButtonRow>
      {isOnCard && (
        <Button
          label={t('today.correctEnd')}
          variant="onInverseText"
          onPress={openCorrection}
        />
      )}
    </>
  );
}
