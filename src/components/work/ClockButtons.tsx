import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { findOpenBreak } from '../../domain/working-time/clock-events';
import { useIsOverMaxDuration } from '../../hooks/useIsOverMaxDuration';
import { useRunAction } from '../../hooks/useRunAction';
import { requestShiftEnd, toggleBreak } from '../../redux/clock/clock-thunks';
import { spacing } from '../../themes/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useIsCoolingDown } from './useIsCoolingDown';

/** Below these window widths, the card omits both icons, and the bar the second action's label. */
const MIN_REGULAR_WIDTHS = { card: 350, bar: 380 };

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
  // These buttons replace Start in the same position, so a double tap would otherwise press them.
  const isCoolingDown = useIsCoolingDown(`${entry.id}/${isOnBreak}`);
  const { width, fontScale } = useWindowDimensions();
  const isOnCard = placement === 'card';
  const isCompact = width / fontScale < MIN_REGULAR_WIDTHS[placement];
  const hasIcons = !(isCompact && isOnCard);
  const mainVariant = isOnCard ? 'accent' : 'primary';
  const otherVariant = isOnCard ? 'onInverse' : 'secondary';
  const size = isOnCard ? 'large' : 'medium';

  function openCorrection(): void {
    navigation.navigate('ManualEntry', { replacesEntryId: entry.id });
  }

  if (isForgotten) {
    return (
      <Button
        label={t('timesheet.correctEnd')}
        icon={Pencil}
        variant={mainVariant}
        size={size}
        onPress={openCorrection}
      />
    );
  }

  const mainProps = { variant: mainVariant, style: styles.growing } as const;
  const otherProps = {
    variant: otherVariant,
    iconOnly: isCompact && !isOnCard,
  } as const;
  const breakIcon = isOnBreak ? Play : Coffee;
  const breakButton = (
    <Button
      {...(isOnBreak ? mainProps : otherProps)}
      label={t(isOnBreak ? 'today.resume' : 'today.break')}
      icon={hasIcons ? breakIcon : undefined}
      size={size}
      inert={isCoolingDown}
      onPress={() => runAction(toggleBreak())}
    />
  );
  const endButton = (
    <Button
      {...(isOnBreak ? otherProps : mainProps)}
      label={t('today.end')}
      icon={hasIcons ? CircleStop : undefined}
      size={size}
      inert={isCoolingDown}
      onPress={() => runAction(requestShiftEnd())}
    />
  );

  if (!isOnCard) {
    return (
      <View style={styles.bar}>
        {breakButton}
        {endButton}
      </View>
    );
  }
  return (
    <>
      <ButtonRow>
        {breakButton}
        {endButton}
      </ButtonRow>
      <Button
        label={t('timesheet.correctEnd')}
        variant="onInverseText"
        inert={isCoolingDown}
        onPress={openCorrection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  growing: { flexGrow: 1, flexShrink: 1 },
});
