import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { SECOND_MS } from '../../domain/time/units';
import { getWorkedMs } from '../../domain/working-time/net-time';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormats } from '../../hooks/useFormats';
import { typography } from '../../themes/typography';
import { AppText, type AppTextProps } from '../AppText';

/** Shorter than a second, so that the display never skips one. */
const CHECK_INTERVAL_MS = 250;

interface WorkTimerProps extends Pick<AppTextProps, 'variant' | 'color'> {
  entry: TimeEntry;
}

/** The time worked. It is the only component that renders on a tick. */
export function WorkTimer({
  entry,
  variant,
  color,
}: WorkTimerProps): ReactNode {
  const { formatTimerParts } = useFormats();
  const workedSeconds = useClockValue(
    now => Math.floor(getWorkedMs(entry, now) / SECOND_MS),
    CHECK_INTERVAL_MS,
  );
  const { hoursAndMinutes, seconds } = formatTimerParts(
    workedSeconds * SECOND_MS,
  );

  return (
    <AppText
      role="timer"
      variant={variant}
      weight="bold"
      color={color}
      style={styles.digits}
    >
      {hoursAndMinutes}
      {variant === 'timer' ? (
        <AppText
          variant="display"
          color="onInverseSurfaceMuted"
          style={[styles.digits, styles.seconds]}
        >
          {seconds}
        </AppText>
      ) : (
        seconds
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  // On Android, a nested text's line height applies to the whole line and would clip the large digits.
  seconds: { lineHeight: typography.timer.lineHeight },
});
